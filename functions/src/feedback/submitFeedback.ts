import { ROLES } from '@/domain/accounts/roles';
import { submitFeedbackOperationSchema } from '@/domain/feedback/feedback';
import { queuedRequestSchema } from '@/domain/schemas';

import { getCollection } from '../core/collections';
import { prepareDailyUsage } from '../core/dailyLimit';
import { defineHandler } from '../core/handler';
import { runIdempotentTransaction } from '../core/idempotency';
import { prepareMediaAttachment } from '../media/mediaRecords';

export const submitFeedback = defineHandler(
  { roles: ROLES, schema: submitFeedbackOperationSchema.shape.payload.and(queuedRequestSchema) },
  (context, call) =>
    runIdempotentTransaction(context, 'submitFeedback', call, async (transaction) => {
      const { actor, data, now } = call;
      const feedbackRef = getCollection(context, 'feedback').doc(data.requestId);
      // An unregistered citizen has no area, so their feedback reaches only the state's administrators.
      const user = (await transaction.get(getCollection(context, 'users').doc(actor.uid))).data();
      const countUsage = await prepareDailyUsage(context, transaction, call, 'feedback');
      const attachScreenshot = await prepareMediaAttachment(context, transaction, {
        urls: data.screenshotUrl ? [data.screenshotUrl] : [],
        ownerId: actor.uid,
        parent: { collection: 'feedback', id: feedbackRef.id },
      });

      countUsage();
      attachScreenshot();
      transaction.create(feedbackRef, {
        id: feedbackRef.id,
        userId: actor.uid,
        role: actor.role,
        districtId: user?.districtId ?? null,
        blockId: user?.blockId ?? null,
        gpId: user?.gpId ?? null,
        text: data.text,
        screenshotUrl: data.screenshotUrl ?? null,
        createdAt: now.toISOString(),
      });
      return { result: {} };
    }),
);
