import { getAuditLog } from '@/functions/src/admin/getAuditLog';
import { saveArea } from '@/functions/src/admin/saveArea';
import { saveChecklist } from '@/functions/src/admin/saveChecklist';
import { saveContractor } from '@/functions/src/admin/saveContractor';
import { saveEvent } from '@/functions/src/admin/saveEvent';
import { saveHoliday } from '@/functions/src/admin/saveHoliday';
import { saveProject } from '@/functions/src/admin/saveProject';
import { saveScheme } from '@/functions/src/admin/saveScheme';
import { createDistrictAdministrator } from '@/tests/support/administrators';
import { sharedContext as context } from '@/tests/support/context';
import { STATE_ADMINISTRATOR } from '@/tests/support/sites';

import { expectRefusal } from '../support/expectRefusal';

const stateHandlers = { saveArea, saveChecklist };
const handlers = { ...stateHandlers, getAuditLog, saveContractor, saveEvent, saveHoliday, saveProject, saveScheme };

it.each(Object.keys(handlers))('refuses %s without isAdmin', async (name) => {
  const actor = { ...STATE_ADMINISTRATOR, isAdmin: false };

  await expectRefusal(handlers[name](context, { actor, data: {}, now: new Date() }), 'notAllowed');
});

it.each(Object.keys(stateHandlers))('refuses %s for a district administrator', async (name) => {
  const actor = createDistrictAdministrator({ id: 'district-1' });

  await expectRefusal(handlers[name](context, { actor, data: {}, now: new Date() }), 'notAllowed');
});
