import { createCallableFunction, createScheduledFunction, type CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';
import { closeResolvedComplaints } from './closeResolvedComplaints';
import { flagReopenedComplaints } from './flagReopenedComplaints';
import { submitComplaint } from './submitComplaint';
import { transitionComplaint } from './transitionComplaint';

export function createComplaintFunctions(context: ServerContext): CloudFunctions {
  return {
    submitComplaint: createCallableFunction(context, submitComplaint),
    transitionComplaint: createCallableFunction(context, transitionComplaint),
    closeResolvedComplaints: createScheduledFunction(context, closeResolvedComplaints, 'every 15 minutes'),
    flagReopenedComplaints: createScheduledFunction(context, flagReopenedComplaints, 'every 15 minutes'),
  };
}
