import { contractorSummarySchema } from '@/domain/contractors/projects';
import { getContractorSummary } from '@/functions/src/contractors/getContractorSummary';
import { createAreas } from '@/tests/support/areas';
import { sharedContext as context } from '@/tests/support/context';
import { createContractor, createProject } from '@/tests/support/contractors';
import { createOfficial } from '@/tests/support/users';

import { expectRefusal } from '../support/expectRefusal';

let areas;
let otherAreas;
let contractor;

beforeAll(async () => {
  [areas, otherAreas] = await Promise.all([createAreas(context), createAreas(context)]);
  contractor = await createContractor(context, areas.district);
  await Promise.all([
    createProject(context, contractor, areas.gp),
    createProject(context, contractor, areas.gp, { dueInDays: -5, status: 'halted' }),
    createProject(context, contractor, areas.gp, { dueInDays: -5, status: 'completed' }),
    createProject(context, contractor, areas.gp, { dueInDays: -5, isArchived: true }),
    createProject(context, await createContractor(context, otherAreas.district), otherAreas.gp),
  ]);
});

async function fetchSummary(role, area) {
  const actor = await createOfficial(context, role, area);
  return getContractorSummary(context, { actor, data: { districtId: areas.district.id }, now: new Date() });
}

it("counts only the district's unfinished projects that are not archived", async () => {
  const summary = contractorSummarySchema.parse(await fetchSummary('ceo', areas.district));

  const counts = { unfinishedCount: 2, haltedCount: 1, overdueCount: 1 };
  expect(summary).toEqual({ totals: counts, contractors: [{ ...contractor, ...counts }] });
});

it('serves any district to the SMD', async () => {
  expect((await fetchSummary('smd', null)).contractors).toMatchObject([{ id: contractor.id }]);
});

it("refuses another district's CEO", () => expectRefusal(fetchSummary('ceo', otherAreas.district), 'outsideArea'));

it('refuses a BDO of the district', () => expectRefusal(fetchSummary('bdo', areas.block), 'notAllowed'));
