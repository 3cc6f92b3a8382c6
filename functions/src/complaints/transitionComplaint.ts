import type { Transaction } from 'firebase-admin/firestore';

import type { Actor } from '@/domain/accounts/roles';
import type { OfficialUser } from '@/domain/accounts/user';
import type { Complaint } from '@/domain/complaints/complaint';
import { complaintTransitionSchema, type ComplaintTransition } from '@/domain/complaints/requests';
import { getAllowedStatuses } from '@/domain/complaints/stateMachine';
import { queuedRequestSchema } from '@/domain/schemas';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { defineHandler } from '../core/handler';
import { runIdempotentTransaction } from '../core/idempotency';
import { createRefusal } from '../core/refusal';
import { assertPhotoIsNew } from '../media/assertPhotoIsNew';
import { prepareMediaAttachment } from '../media/mediaRecords';
import { assertCanReadComplaint } from './complaintAccess';
import { notifyStatusChange } from './complaintNotifications';
import { removeFromRecent } from './recentComplaints';
import { writeTransition } from './writeComplaint';

export const transitionComplaint = defineHandler(
  { roles: ['citizen', 'supervisor', 'vdo', 'bdo'], schema: complaintTransitionSchema.and(queuedRequestSchema) },
  (context, call) =>
    runIdempotentTransaction(context, 'transitionComplaint', call, async (transaction) => {
      const { actor, data, now } = call;
      const complaint = (await transaction.get(getCollection(context, 'complaints').doc(data.complaintId))).data();
      if (!complaint) throw createRefusal('notFound', `complaintId "${data.complaintId}" does not exist`);
      assertCanTransition(actor, complaint, data);

      const assignee =
        data.toStatus === 'assigned' ? await readAssignee(context, transaction, data.assigneeId, complaint.gpId) : null;
      const attachPhoto = await prepareMediaAttachment(context, transaction, {
        urls: data.toStatus === 'resolved' ? [data.photoUrl] : [],
        ownerId: actor.uid,
        parent: { collection: 'complaints', id: complaint.id },
      });
      if (data.toStatus === 'resolved') await assertPhotoIsNew(context, transaction, data.photoUrl);

      attachPhoto();
      if (data.toStatus === 'withdrawn') removeFromRecent(context, transaction, complaint);
      const changedComplaint = writeTransition(context, transaction, complaint, data, {
        eventId: data.requestId,
        actorId: actor.uid,
        actorRole: actor.role,
        assigneeName: assignee?.name ?? null,
        at: now.toISOString(),
      });

      return {
        result: { status: changedComplaint.status },
        afterCommit: () => notifyStatusChange(context, complaint, changedComplaint),
      };
    }),
);

function assertCanTransition(actor: Actor, complaint: Complaint, { fromStatus, toStatus }: ComplaintTransition): void {
  assertCanReadComplaint(actor, complaint);

  const { status } = complaint;
  if (fromStatus !== status) {
    throw createRefusal('staleStatus', `fromStatus "${fromStatus}" differs from the current status "${status}"`, {
      currentStatus: status,
    });
  }
  if (!getAllowedStatuses(complaint, actor.role).includes(toStatus)) {
    throw createRefusal(
      'invalidTransition',
      `toStatus "${toStatus}" is not allowed from status "${status}" for role "${actor.role}"`,
    );
  }
}

async function readAssignee(
  context: ServerContext,
  transaction: Transaction,
  assigneeId: string,
  gpId: string,
): Promise<OfficialUser> {
  const user = (await transaction.get(getCollection(context, 'users').doc(assigneeId))).data();
  if (user?.role !== 'supervisor' || !user.isActive || user.gpId !== gpId) {
    throw createRefusal('invalidAssignee', `assigneeId "${assigneeId}" is not an active supervisor of "${gpId}"`);
  }
  return user;
}
