import { FieldValue } from 'firebase-admin/firestore';

import { OPEN_STATUSES } from '@/domain/complaints/complaint';
import { supportComplaintOperationSchema } from '@/domain/complaints/support';
import { queuedRequestSchema } from '@/domain/schemas';

import { getCollection } from '../core/collections';
import { prepareDailyUsage } from '../core/dailyLimit';
import { defineHandler } from '../core/handler';
import { runIdempotentTransaction } from '../core/idempotency';
import { createRefusal } from '../core/refusal';

export const supportComplaint = defineHandler(
  { roles: ['citizen'], schema: supportComplaintOperationSchema.shape.payload.and(queuedRequestSchema) },
  (context, call) =>
    runIdempotentTransaction(context, 'supportComplaint', call, async (transaction) => {
      const { actor, data, now } = call;
      const { complaintId } = data;
      const supportRef = getCollection(context, 'supports').doc(`${actor.uid}_${complaintId}`);
      if ((await transaction.get(supportRef)).exists) return { result: {} };

      // Read outside the transaction and changed by increment, so that simultaneous supporters do not conflict.
      const complaintRef = getCollection(context, 'complaints').doc(complaintId);
      const complaint = (await complaintRef.get()).data();
      if (!complaint) throw createRefusal('notFound', `complaintId "${complaintId}" does not exist`);
      if (complaint.citizenId === actor.uid)
        throw createRefusal('notAllowed', 'An author cannot support their own complaint');
      if (!OPEN_STATUSES.includes(complaint.status)) {
        throw createRefusal('complaintNotOpen', `complaintId "${complaintId}" has status "${complaint.status}"`);
      }

      const countUsage = await prepareDailyUsage(context, transaction, call, 'complaints');
      const increment = { supporterCount: FieldValue.increment(1) };
      countUsage();
      transaction.create(supportRef, {
        id: supportRef.id,
        citizenId: actor.uid,
        complaintId,
        createdAt: now.toISOString(),
      });
      transaction.update(complaintRef, increment);
      transaction.update(getCollection(context, 'complaintSummaries').doc(complaintId), increment);
      return { result: {} };
    }),
);
