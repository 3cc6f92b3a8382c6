import { createCallableFunction, createScheduledFunction, type CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';
import { getAuditLog } from './getAuditLog';
import { refreshStateReadiness } from './refreshReadiness';
import { saveArea } from './saveArea';
import { saveChecklist } from './saveChecklist';
import { saveContractor } from './saveContractor';
import { saveEvent } from './saveEvent';
import { saveHoliday } from './saveHoliday';
import { saveProject } from './saveProject';
import { saveScheme } from './saveScheme';

export function createAdminFunctions(context: ServerContext): CloudFunctions {
  return {
    saveArea: createCallableFunction(context, saveArea),
    saveChecklist: createCallableFunction(context, saveChecklist),
    saveContractor: createCallableFunction(context, saveContractor),
    saveEvent: createCallableFunction(context, saveEvent),
    saveHoliday: createCallableFunction(context, saveHoliday),
    saveProject: createCallableFunction(context, saveProject),
    saveScheme: createCallableFunction(context, saveScheme),
    getAuditLog: createCallableFunction(context, getAuditLog),
    refreshStateReadiness: createScheduledFunction(context, refreshStateReadiness, 'every 24 hours'),
  };
}
