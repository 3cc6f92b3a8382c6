import { officialUserSchema } from '@/domain/accounts/user';
import { listPhotoUrls } from '@/domain/inspections/answers';
import {
  inspectionSubmissionSchema,
  type Inspection,
  type InspectionSubmission,
} from '@/domain/inspections/inspection';
import { createInspectionContent } from '@/domain/inspections/inspectionContent';
import { getInspectionCounts } from '@/domain/inspections/inspectionCounts';
import { queuedRequestSchema, type QueuedRequest } from '@/domain/schemas';
import { correctCaptureTime, getCalendarMonth } from '@/domain/time';

import { readGp } from '../areas/readArea';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { defineHandler, type Call } from '../core/handler';
import { runIdempotentTransaction } from '../core/idempotency';
import { createRefusal } from '../core/refusal';
import { prepareMediaAttachment } from '../media/mediaRecords';
import { readSite } from '../sites/readSite';
import { updateAreaStats } from '../stats/updateAreaStats';
import { assertValidAnswers } from './assertValidAnswers';

export const submitInspection = defineHandler(
  { roles: ['vdo'], schema: inspectionSubmissionSchema.and(queuedRequestSchema) },
  (context, call) =>
    runIdempotentTransaction(context, 'submitInspection', call, async (transaction) => {
      const inspection = await buildInspection(context, call);
      const attachPhotos = await prepareMediaAttachment(context, transaction, {
        urls: listPhotoUrls(inspection.items),
        ownerId: call.actor.uid,
        parent: { collection: 'inspections', id: inspection.id },
      });

      attachPhotos();
      transaction.create(getCollection(context, 'inspections').doc(inspection.id), inspection);
      updateAreaStats(context, transaction, {
        path: inspection,
        month: getCalendarMonth(inspection.capturedAt),
        before: {},
        after: getInspectionCounts(inspection),
      });
      return { result: { score: inspection.score } };
    }),
);

/** Reads outside the transaction, which would otherwise lock the one checklist that the whole state uses. */
async function buildInspection(
  context: ServerContext,
  { actor, data, now }: Call<InspectionSubmission & QueuedRequest, 'vdo'>,
): Promise<Inspection> {
  const [site, checklistSnapshot, officerSnapshot] = await Promise.all([
    readSite(context, actor, data.siteId),
    getCollection(context, 'checklists').doc(String(data.checklistVersion)).get(),
    getCollection(context, 'users').doc(actor.uid).get(),
  ]);

  const checklist = checklistSnapshot.data();
  if (!checklist) throw createRefusal('notFound', `checklistVersion ${data.checklistVersion} does not exist`);
  assertValidAnswers(checklist, site, data.items);

  const officer = officialUserSchema.parse(officerSnapshot.data());
  const gp = await readGp(context, site.gpId);
  return {
    id: data.requestId,
    ...createInspectionContent(data, { officer, site, gp, checklist }),
    capturedAt: (correctCaptureTime(data, now) ?? now).toISOString(),
    createdAt: now.toISOString(),
  };
}
