import { listQuestions, listSiteSections } from '@/domain/inspections/checklist';
import { createDefaultChecklist } from '@/domain/inspections/defaultChecklist';
import type { Inspection } from '@/domain/inspections/inspection';
import { createInspectionContent } from '@/domain/inspections/inspectionContent';
import { siteSchema } from '@/domain/sites/site';

import { createPosition } from './requests';

const CAPTURED_AT = '2027-01-20T06:00:00.000Z';

/** The site has a radius of 100 m and lies at the origin of `createPosition`. */
export const INSPECTION_SUBJECT = {
  officer: { id: 'vdo', name: 'Sunita' },
  site: siteSchema.parse({
    ...createPosition(),
    id: 'site-1',
    name: 'Market',
    districtId: 'district-1',
    blockId: 'block-1',
    gpId: 'gp-1',
  }),
  gp: { name: 'Mohi', nameHi: 'मोही' },
  checklist: createDefaultChecklist(new Date(CAPTURED_AT)),
};

/** Builds a record without the emulators. A question with an entry in `photoUrlByQuestionId` is answered no. */
export function buildInspection(
  photoUrlByQuestionId: Record<string, string> = {},
  sectionIds: string[] | null = null,
): Inspection {
  const items = listQuestions(listSiteSections(INSPECTION_SUBJECT.checklist, { sectionIds })).map(({ id }) => ({
    questionId: id,
    answer: !photoUrlByQuestionId[id],
    photoUrl: photoUrlByQuestionId[id],
  }));
  const content = createInspectionContent({ items, remarks: '', position: createPosition() }, INSPECTION_SUBJECT);
  return { id: 'inspection-0a1b2c3d', ...content, capturedAt: CAPTURED_AT, createdAt: CAPTURED_AT };
}
