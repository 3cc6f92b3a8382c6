import { countServerReads } from '@/bench/support/countReads';
import { gpPathSchema } from '@/domain/areas/area';
import { createAreaStatsId } from '@/domain/stats/areaStats';
import { rankingsSchema } from '@/domain/stats/rankings';
import { getCollection } from '@/functions/src/core/collections';
import { getRankings } from '@/functions/src/oversight/getRankings';
import { addCounts } from '@/tests/support/areaCounts';
import { createArea, createAreas } from '@/tests/support/areas';
import { createUniqueId, sharedContext as context } from '@/tests/support/context';
import { createOfficial } from '@/tests/support/users';

import { expectRefusal } from '../support/expectRefusal';

const month = '2022-08';

let smd, district, block, gp;

function addDocument(collectionName, fields) {
  const id = createUniqueId();
  return getCollection(context, collectionName)
    .doc(id)
    .create({ id, ...fields });
}

async function requestRankings(areaId) {
  const response = await getRankings(context, { actor: smd, data: { areaId, month }, now: new Date() });
  return rankingsSchema.parse(response).rankings;
}

beforeAll(async () => {
  smd = await createOfficial(context, 'smd', null);
});

// 3 of 4 complaints on time, one inspection of 90, and a supervisor present on 4 of the 5 days from Monday to Friday.
beforeEach(async () => {
  ({ district, block, gp } = await createAreas(context));
  await addCounts(context, gp, month, {
    resolvedOnTimeCount: 3,
    overdueCount: 1,
    inspectionCount: 1,
    inspectionScoreSum: 90,
  });
  await addDocument('postings', {
    ...gpPathSchema.parse(gp),
    userId: createUniqueId(),
    userName: 'Ramesh',
    contractorId: null,
    startDate: '2022-08-01',
    endDate: '2022-08-05',
  });
  await getCollection(context, 'areaStats')
    .doc(createAreaStatsId(gp.id, month))
    .update({ presentCountByDate: { '2022-08-01': 1, '2022-08-02': 1, '2022-08-03': 1, '2022-08-04': 1 } });
});

it('scores a GP from its stored counts and postings', async () => {
  // 0.5 × 75 + 0.3 × 90 + 0.2 × 80 = 37.5 + 27 + 16
  expect(await requestRankings(district.id)).toMatchObject([{ gpId: gp.id, rank: 1, score: 80.5 }]);
});

it('applies a holiday that is added after the month', async () => {
  const name = { en: 'Fair', hi: 'मेला' };
  await addDocument('holidays', { date: '2022-08-05', name, districtId: district.id, isArchived: false });

  // 37.5 + 27 + 0.2 × (4 ÷ 4 = 100)
  expect(await requestRankings(district.id)).toMatchObject([{ attendanceRate: 100, score: 84.5 }]);
});

it("ranks only a block's own GPs, with the district's rate as the fallback", async () => {
  const otherBlock = await createArea(context, 'block', district);
  const otherGp = await createArea(context, 'gp', otherBlock);
  await addCounts(context, otherGp, month, { inspectionCount: 1, inspectionScoreSum: 50 });

  // 0.5 × 75 + 0.3 × 50 + 0 = 37.5 + 15
  expect(await requestRankings(otherBlock.id)).toMatchObject([{ gpId: otherGp.id, score: 52.5, isDistrictRate: true }]);
});

it('lists a GP whose activity is in another month as unranked', async () => {
  const otherGp = await createArea(context, 'gp', block);
  await addCounts(context, otherGp, '2022-07', { resolvedOnTimeCount: 1 });

  expect(await requestRankings(district.id)).toMatchObject([{ gpId: gp.id }, { gpId: otherGp.id, rank: null }]);
});

it('reads no posting that ended before the month', async () => {
  const countReads = () => countServerReads(context, () => requestRankings(district.id));
  const expectedCount = await countReads();

  await addDocument('postings', { ...gpPathSchema.parse(gp), startDate: '2022-01-01', endDate: '2022-07-31' });

  expect(await countReads()).toBe(expectedCount);
});

it('omits an archived GP', async () => {
  await createArea(context, 'gp', block, { isArchived: true });

  expect(await requestRankings(district.id)).toMatchObject([{ gpId: gp.id }]);
});

it('refuses a GP as the area', async () => {
  await expectRefusal(requestRankings(gp.id), 'unknownArea');
});
