import { randomUUID } from 'node:crypto';

import type { ComplaintType } from '@/domain/complaints/complaint';
import { listSiteSections } from '@/domain/inspections/checklist';
import { createDefaultChecklist } from '@/domain/inspections/defaultChecklist';
import type { Inspection } from '@/domain/inspections/inspection';
import { createInspectionContent } from '@/domain/inspections/inspectionContent';

import { MOHI_GP_ID } from '../sampleAreas';
import type { HistoryGp } from './historyGp';
import { listRecentMonths, pickInstant } from './instants';
import type { PhotoUrls } from './photos';
import { pickPositionNear } from './planComplaint';
import type { Random } from './random';
import { INSPECTION_REMARKS } from './sampleNotes';

const MONTH_COUNT = 12;

const SCENE_BY_SECTION_ID: Record<string, ComplaintType> = {
  collection: 'doorToDoor',
  sweeping: 'sweeping',
  drains: 'drainage',
  toilets: 'csc',
};

/** Returns one inspection for each month. */
export function generateInspections(
  random: Random,
  historyGp: HistoryGp,
  photoUrls: PhotoUrls,
  now: Date,
): Inspection[] {
  const { gp, vdo, sites, quality } = historyGp;
  const checklist = createDefaultChecklist(now);
  const yesProbability = 0.15 + 0.8 * quality;

  const inspections = listRecentMonths(MONTH_COUNT, now).map((month) => {
    const site = random.pickItem(sites);
    const items = listSiteSections(checklist, site).flatMap((section) => {
      const photoUrl = photoUrls[`${SCENE_BY_SECTION_ID[section.id] ?? 'rrcDump'}-dirty`];
      return section.questions.map(({ id }) => ({
        questionId: id,
        answer: random.getBoolean(yesProbability),
        photoUrl,
      }));
    });
    const remarks = items.every((item) => item.answer) ? '' : random.pickItem(INSPECTION_REMARKS);
    const submission = { items, remarks, position: pickPositionNear(random, site, site.radiusM / 2) };
    const capturedAt = pickInstant(random, month, now);

    return {
      id: randomUUID(),
      ...createInspectionContent(submission, { officer: vdo, site, gp, checklist }),
      capturedAt,
      createdAt: capturedAt,
    };
  });
  // seedInspections provides Mohi's latest inspections.
  return gp.id === MOHI_GP_ID ? inspections.slice(0, -1) : inspections;
}
