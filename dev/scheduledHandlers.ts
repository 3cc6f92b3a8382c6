import { completeAccountChanges } from '@/functions/src/accounts/completeAccountChanges';
import { closeResolvedComplaints } from '@/functions/src/complaints/closeResolvedComplaints';
import { flagReopenedComplaints } from '@/functions/src/complaints/flagReopenedComplaints';
import type { ServerContext } from '@/functions/src/core/context';
import { sendEventNotifications } from '@/functions/src/events/sendEventNotifications';
import { deleteUnattachedMedia } from '@/functions/src/media/deleteUnattachedMedia';
import { escalateComplaints } from '@/functions/src/oversight/escalateComplaints';

const SCHEDULED_HANDLERS = [
  completeAccountChanges,
  closeResolvedComplaints,
  flagReopenedComplaints,
  escalateComplaints,
  sendEventNotifications,
  deleteUnattachedMedia,
];

/** Runs each scheduled handler once, because the emulator never fires `onSchedule` functions. */
export async function runScheduledHandlers(context: ServerContext): Promise<void> {
  for (const handler of SCHEDULED_HANDLERS) {
    await handler(context, new Date()).catch((error: unknown) => console.error(`${handler.name} failed`, error));
  }
}
