import type { Actor } from '@/domain/accounts/roles';
import { listQuestions, listSiteSections } from '@/domain/inspections/checklist';
import { createDefaultChecklist } from '@/domain/inspections/defaultChecklist';
import {
  inspectionSchema,
  type Answer,
  type Inspection,
  type InspectionSubmission,
} from '@/domain/inspections/inspection';
import type { QueuedRequest } from '@/domain/schemas';
import type { Site } from '@/domain/sites/site';
import { getCollection } from '@/functions/src/core/collections';
import type { ServerContext } from '@/functions/src/core/context';
import { installDefaultChecklist } from '@/functions/src/inspections/installDefaultChecklist';
import { submitInspection } from '@/functions/src/inspections/submitInspection';

import { uploadPhoto } from './photos';
import { createQueuedFields } from './requests';

type InspectionRequest = InspectionSubmission & QueuedRequest;

interface Inspector {
  context: ServerContext;
  vdo: Actor;
}

interface InspectionOptions extends Partial<InspectionRequest> {
  /** How many questions, from the first, are answered no. A site with every section has 18. */
  failedCount?: number;
  now?: Date;
}

/** Returns a valid submitInspection request for the default checklist, with an uploaded photo for each no. */
export async function createInspectionRequest(
  { context, vdo }: Inspector,
  site: Site,
  { failedCount = 0, now = new Date(), ...overrides }: InspectionOptions = {},
): Promise<InspectionRequest> {
  await installDefaultChecklist(context, now);
  const questions = listQuestions(listSiteSections(createDefaultChecklist(now), site));
  const items: Answer[] = [];
  // One user's concurrent uploads contend for their dailyUsage document, and each retry takes seconds.
  for (const [index, { id }] of questions.entries()) {
    const photoUrl = index < failedCount ? await uploadPhoto(context, vdo, { now }) : null;
    items.push({ questionId: id, answer: photoUrl === null, photoUrl });
  }
  const position = { lat: site.lat, lng: site.lng, accuracyM: 10, isMocked: false };
  return {
    ...createQueuedFields(now),
    siteId: site.id,
    checklistVersion: 1,
    items,
    remarks: '',
    position,
    ...overrides,
  };
}

/** Submits an inspection of `site` as the fixture's VDO and returns the stored record. */
export async function inspectSite(
  inspector: Inspector,
  site: Site,
  options: InspectionOptions = {},
): Promise<Inspection> {
  const { context, vdo } = inspector;
  const { now = new Date() } = options;
  const data = await createInspectionRequest(inspector, site, { ...options, now });
  await submitInspection(context, { actor: vdo, data, now });
  return inspectionSchema.parse((await getCollection(context, 'inspections').doc(data.requestId).get()).data());
}

export async function readGpInspections(context: ServerContext, gpId: string): Promise<Inspection[]> {
  const { docs } = await getCollection(context, 'inspections').where('gpId', '==', gpId).get();
  return docs.map((snapshot) => inspectionSchema.parse(snapshot.data()));
}
