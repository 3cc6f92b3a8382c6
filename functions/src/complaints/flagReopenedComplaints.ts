import { FLAG_REOPEN_COUNT } from '@/domain/complaints/deadlines';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { processInPages } from '../core/paging';
import { notifyOfficers } from '../notifications/notify';
import { createComplaintMessage } from './complaintMessages';
import { writeComplaint } from './writeComplaint';

/** Flags each complaint that has been reopened `FLAG_REOPEN_COUNT` times and notifies the BDO of its block. */
export function flagReopenedComplaints(context: ServerContext, now: Date): Promise<void> {
  const unflaggedComplaints = getCollection(context, 'complaints')
    .where('isFlagged', '==', false)
    .where('reopenCount', '>=', FLAG_REOPEN_COUNT)
    .orderBy('reopenCount');

  return processInPages(unflaggedComplaints, async ({ ref }) => {
    const complaint = await context.firestore.runTransaction(async (transaction) => {
      const before = (await transaction.get(ref)).data();
      if (!before || before.isFlagged) return null;

      const after = { ...before, isFlagged: true, updatedAt: now.toISOString() };
      writeComplaint(context, transaction, { before, after });
      return after;
    });
    if (!complaint) return;

    await notifyOfficers(context, 'bdo', complaint, createComplaintMessage('complaintFlagged', complaint));
  });
}
