import { OFFICIAL_ROLES } from '@/domain/accounts/roles';
import { canInspectGp } from '@/domain/accounts/vdoHistory';
import { areaNameSchema } from '@/domain/areas/area';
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

import { parseAccount } from '../accounts/accountAccess';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { defineHandler, type Call } from '../core/handler';
import { runIdempotentTransaction } from '../core/idempotency';
import { createRefusal } from '../core/refusal';
import { prepareMediaAttachment } from '../media/mediaRecords';
import { updateAreaStats } from '../stats/updateAreaStats';
import { assertValidAnswers } from './assertValidAnswers';

/** Open to every official role, so that an inspection that was queued before a transfer or promotion counts. */
export const submitInspection = defineHandler(
  { roles: OFFICIAL_ROLES, schema: inspectionSubmissionSchema.and(queuedRequestSchema) },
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
  { actor, data, now }: Call<InspectionSubmission & QueuedRequest>,
): Promise<Inspection> {
  const [siteSnapshot, checklistSnapshot, officerSnapshot] = await Promise.all([
    getCollection(context, 'sites').doc(data.siteId).get(),
    getCollection(context, 'checklists').doc(String(data.checklistVersion)).get(),
    getCollection(context, 'users').doc(actor.uid).get(),
  ]);
  const site = siteSnapshot.data();
  if (!site) throw createRefusal('notFound', `siteId "${data.siteId}" does not exist`);

  const officer = parseAccount(officerSnapshot);
  const capturedAt = correctCaptureTime(data, now);
  if (!canInspectGp(officer, site.gpId, capturedAt)) {
    const reason = officer.role === 'vdo' ? 'outsideArea' : 'notAllowed';
    throw createRefusal(reason, `uid "${officer.id}" was not the VDO of "${site.gpId}" at capturedAt`);
  }

  const checklist = checklistSnapshot.data();
  if (!checklist) throw createRefusal('notFound', `checklistVersion ${data.checklistVersion} does not exist`);
  assertValidAnswers(checklist, data.items);

  const gp = areaNameSchema.parse((await getCollection(context, 'areas').doc(site.gpId).get()).data());
  return {
    id: data.requestId,
    ...createInspectionContent(data, { officer, site, gp, checklist }),
    capturedAt: (capturedAt ?? now).toISOString(),
    createdAt: now.toISOString(),
  };
}
