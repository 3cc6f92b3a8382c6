import type { AreaName } from '../areas/area';
import { getDistanceM, PRECISE_ACCURACY_M, type Position } from '../position';
import type { Site } from '../sites/site';
import { findAnswer } from './answers';
import type { Checklist } from './checklist';
import type { Answer, InspectionContent, InspectionItem, InspectionSubmission } from './inspection';
import { calculateScore, getScoreBand } from './score';

interface InspectionSubject {
  officer: { id: string; name: string };
  site: Site;
  gp: AreaName;
  checklist: Checklist;
}

/** Builds the record of a complete submission. The server stores it, and the phone shows it while it is queued. */
export function createInspectionContent(
  { items: answers, remarks, position }: Pick<InspectionSubmission, 'items' | 'remarks' | 'position'>,
  { officer, site, gp, checklist }: InspectionSubject,
): InspectionContent {
  const items = createItems(checklist, answers);
  const score = calculateScore(items);

  return {
    officerId: officer.id,
    officerName: officer.name,
    siteId: site.id,
    siteName: site.name,
    districtId: site.districtId,
    blockId: site.blockId,
    gpId: site.gpId,
    gpName: { name: gp.name, nameHi: gp.nameHi },
    checklistVersion: checklist.version,
    items,
    score,
    scoreBand: getScoreBand(score),
    remarks,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    distanceM: position && getDistanceM(site, position),
    positionCheck: checkPosition(site, position),
  };
}

/** Returns `answers` in the order of `checklist`, with its wording. */
function createItems(checklist: Checklist, answers: Answer[]): InspectionItem[] {
  return checklist.sections.flatMap(({ title, questions }) =>
    questions.flatMap(({ id, text }) => {
      const item = findAnswer(answers, id);
      if (!item) return [];
      const photoUrl = item.answer ? null : (item.photoUrl ?? null);
      return { questionId: id, sectionTitle: title, question: text, answer: item.answer, photoUrl };
    }),
  );
}

function checkPosition(site: Site, position: Position | null): InspectionContent['positionCheck'] {
  if (!position) return 'unknown';
  if (position.isMocked) return 'mocked';
  // `offSite` casts doubt on the officer, so it requires the whole circle of uncertainty to lie outside the site.
  if (getDistanceM(site, position) - position.accuracyM > site.radiusM) return 'offSite';
  return position.accuracyM <= Math.max(PRECISE_ACCURACY_M, site.radiusM) ? 'onSite' : 'unknown';
}
