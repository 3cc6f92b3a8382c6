import { randomUUID } from 'node:crypto';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { processInPages } from '../core/paging';
import { writeTransition } from './writeComplaint';

/** Closes each resolved complaint whose citizen has not responded by its `autoCloseAt`. */
export function closeResolvedComplaints(context: ServerContext, now: Date): Promise<void> {
  const at = now.toISOString();
  const dueComplaints = getCollection(context, 'complaints').where('autoCloseAt', '<=', at).orderBy('autoCloseAt');

  return processInPages(dueComplaints, ({ ref }) =>
    context.firestore.runTransaction(async (transaction) => {
      // The citizen or a concurrent run can have changed the complaint since the query.
      const complaint = (await transaction.get(ref)).data();
      if (!complaint?.autoCloseAt || complaint.autoCloseAt > at) return;

      writeTransition(
        context,
        transaction,
        complaint,
        { complaintId: complaint.id, fromStatus: 'resolved', toStatus: 'closed' },
        { eventId: randomUUID(), actorId: null, actorRole: 'system', assigneeName: null, at },
      );
    }),
  );
}
