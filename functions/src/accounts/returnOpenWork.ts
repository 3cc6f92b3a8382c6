import { randomUUID } from 'node:crypto';

import type { OfficialUser } from '@/domain/accounts/user';
import { ASSIGNED_STATUSES, type Complaint } from '@/domain/complaints/complaint';
import { getAllowedStatuses } from '@/domain/complaints/stateMachine';

import { createComplaintMessage } from '../complaints/complaintMessages';
import { writeTransition } from '../complaints/writeComplaint';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { notifyOfficers } from '../notifications/notify';
import { parseAccount } from './accountAccess';
import { getPostedGpId } from './postings';

/** Returns each open complaint of `assignee` to the VDO's to-do list, unless they are a supervisor of its GP. */
export async function returnOpenWork(context: ServerContext, assignee: OfficialUser, now: Date): Promise<void> {
  const { docs } = await getCollection(context, 'complaints')
    .where('assigneeId', '==', assignee.id)
    .where('status', 'in', ASSIGNED_STATUSES)
    .orderBy('dueAt')
    .get();

  // One at a time, because every transaction writes the assignee's openComplaintCount.
  for (const { id } of docs) {
    const complaint = await returnComplaint(context, { complaintId: id, assigneeId: assignee.id, now });
    if (complaint) await notifyOfficers(context, 'vdo', complaint, createComplaintMessage('workReturned', complaint));
  }
}

function returnComplaint(
  context: ServerContext,
  { complaintId, assigneeId, now }: { complaintId: string; assigneeId: string; now: Date },
): Promise<Complaint | null> {
  return context.firestore.runTransaction(async (transaction) => {
    // The VDO or an administrator can have changed either document since the query.
    const complaint = (await transaction.get(getCollection(context, 'complaints').doc(complaintId))).data();
    const assignee = parseAccount(await transaction.get(getCollection(context, 'users').doc(assigneeId)));
    if (complaint?.assigneeId !== assigneeId || complaint.gpId === getPostedGpId(assignee)) return null;
    if (!getAllowedStatuses(complaint, 'system').includes('verified')) return null;

    return writeTransition(
      context,
      transaction,
      complaint,
      { complaintId, fromStatus: complaint.status, toStatus: 'verified' },
      { eventId: randomUUID(), actorId: null, actorRole: 'system', assigneeName: null, at: now.toISOString() },
    );
  });
}
