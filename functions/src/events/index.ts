import { createScheduledFunction, type CloudFunctions } from '../core/cloudFunctions';
import type { ServerContext } from '../core/context';
import { sendEventNotifications } from './sendEventNotifications';

export function createEventFunctions(context: ServerContext): CloudFunctions {
  return { sendEventNotifications: createScheduledFunction(context, sendEventNotifications, 'every 15 minutes') };
}
