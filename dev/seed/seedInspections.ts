import { addHours } from 'date-fns/addHours';
import { computeDestinationPoint } from 'geolib';

import type { OfficialActor } from '@/domain/accounts/roles';
import { listQuestions, listSiteSections } from '@/domain/inspections/checklist';
import { createDefaultChecklist } from '@/domain/inspections/defaultChecklist';
import type { Answer } from '@/domain/inspections/inspection';
import { addCalendarDays, getCalendarDate, getStartOfDate } from '@/domain/time';
import type { ServerContext } from '@/functions/src/core/context';
import { installDefaultChecklist } from '@/functions/src/inspections/installDefaultChecklist';
import { submitInspection } from '@/functions/src/inspections/submitInspection';
import { readSite } from '@/functions/src/sites/readSite';
import { uploadPhoto } from '@/tests/support/photos';
import { createQueuedFields } from '@/tests/support/requests';

import { renderPicture } from './pictures/renderPicture';
import { SAMPLE_INSPECTIONS, type SampleInspection } from './sampleInspections';
import { readSeededActor } from './seedAccounts';

const VISIT_HOUR = 11;

export async function seedInspections(context: ServerContext, now: Date): Promise<void> {
  await installDefaultChecklist(context, now);
  const vdo = await readSeededActor(context, 'vdo');

  // One user's concurrent uploads contend for their dailyUsage document, so running in sequence is faster.
  for (const sample of SAMPLE_INSPECTIONS) {
    const date = addCalendarDays(getCalendarDate(now), -sample.ageDays);
    await submitSample(context, vdo, sample, addHours(getStartOfDate(date), VISIT_HOUR));
  }
}

async function submitSample(
  context: ServerContext,
  vdo: OfficialActor,
  sample: SampleInspection,
  now: Date,
): Promise<void> {
  const { siteId, sceneByQuestionId, remarks = '', distanceM = 0 } = sample;
  const site = await readSite(context, vdo, siteId);
  const checklist = createDefaultChecklist(now);

  const items: Answer[] = [];
  for (const { id } of listQuestions(listSiteSections(checklist, site))) {
    const scene = sceneByQuestionId[id];
    const content = scene && (await renderPicture(scene, 'dirty', sample.ageDays));
    const photoUrl = content ? await uploadPhoto(context, vdo, { content, now }) : null;
    items.push({ questionId: id, answer: photoUrl === null, photoUrl });
  }

  const { latitude, longitude } = computeDestinationPoint(site, distanceM, 0);
  const position = { lat: latitude, lng: longitude, accuracyM: 8, isMocked: false };
  const submission = { siteId, checklistVersion: checklist.version, items, remarks, position };
  await submitInspection(context, { actor: vdo, data: { ...submission, ...createQueuedFields(now) }, now });
}
