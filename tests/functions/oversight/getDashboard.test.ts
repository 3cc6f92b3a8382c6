import { countServerReads } from '@/bench/support/countReads';
import { dashboardSchema } from '@/domain/stats/dashboard';
import { getDashboard } from '@/functions/src/oversight/getDashboard';
import { addCounts } from '@/tests/support/areaCounts';
import { createArea, createAreas } from '@/tests/support/areas';
import { createIsolatedContext, sharedContext } from '@/tests/support/context';
import { createOfficial } from '@/tests/support/users';

import { expectRefusal } from '../support/expectRefusal';

const stateContext = createIsolatedContext();

let smd, areas, otherAreas, inactiveGp;

beforeAll(async () => {
  smd = await createOfficial(stateContext, 'smd', null);
  areas = await createAreas(stateContext);
  otherAreas = await createAreas(stateContext);
  inactiveGp = await createArea(stateContext, 'gp', areas.block);
  await addCounts(stateContext, areas.gp, '2025-04', {
    receivedCount: 3,
    resolvedLateCount: 1,
    openCount: 2,
    overdueCount: 2,
    attentionCount: 1,
  });
  await addCounts(stateContext, areas.gp, '2026-03', { receivedCount: 10, resolvedOnTimeCount: 9, openCount: 1 });
  await addCounts(stateContext, otherAreas.gp, '2026-03', { receivedCount: 1, resolvedLateCount: 1 });
});

async function requestDashboard(context, areaId) {
  const data = { areaId, month: '2026-03' };
  return dashboardSchema.parse(await getDashboard(context, { actor: smd, data, now: new Date() }));
}

it.each(['gp', 'block', 'district'])("gives a %s the month's counts and the backlog of every month", async (type) => {
  const { totals } = await requestDashboard(stateContext, areas[type].id);

  expect(totals).toMatchObject({
    receivedCount: 10,
    resolutionRate: 100,
    openCount: 3,
    overdueCount: 2,
    attentionCount: 1,
  });
});

it("computes the state's rate from the districts' summed counts", async () => {
  const { totals } = await requestDashboard(stateContext, undefined);

  // 9 of 10 on time; the mean of the districts' rates would be 50.
  expect(totals).toMatchObject({ receivedCount: 11, resolutionRate: 90 });
});

it('lists a child area without activity', async () => {
  const { childAreas } = await requestDashboard(stateContext, areas.block.id);

  expect(childAreas).toContainEqual(
    expect.objectContaining({ areaId: inactiveGp.id, receivedCount: 0, resolutionRate: null }),
  );
});

it('fills the trend with 0 for months without activity', async () => {
  const { trend } = await requestDashboard(stateContext, areas.block.id);

  expect(trend.map((point) => point.receivedCount)).toEqual([3, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 10]);
});

it("counts each complaint once in the state's trend", async () => {
  const { trend } = await requestDashboard(stateContext, null);

  expect(trend.map((point) => point.resolvedCount)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 10]);
});

it('lists an archived area only while it has a count', async () => {
  const { block, gp } = await createAreas(sharedContext, { isArchived: true });
  await createArea(sharedContext, 'gp', block, { isArchived: true });
  await addCounts(sharedContext, gp, '2025-01', { receivedCount: 1, openCount: 1 });

  expect((await requestDashboard(sharedContext, block.id)).childAreas).toMatchObject([{ areaId: gp.id, openCount: 1 }]);
});

it('answers for a state that has no areas yet', async () => {
  const dashboard = await requestDashboard(createIsolatedContext(), null);

  expect(dashboard).toMatchObject({ totals: { receivedCount: 0 }, childAreas: [] });
});

it('refuses an unknown area', async () => {
  await expectRefusal(requestDashboard(stateContext, 'block-0'), 'unknownArea');
});

it('reads at most 3 documents per child area and 20 more', async () => {
  const readCount = await countServerReads(stateContext, () => requestDashboard(stateContext, areas.block.id));

  expect(readCount).toBeLessThanOrEqual(3 * 2 + 20);
});

it('stays within 30 KB for 62 GPs with 46-character names', async () => {
  const names = { name: 'a'.repeat(46), nameHi: 'क'.repeat(46) };
  const { block } = await createAreas(sharedContext, names);
  await Promise.all(Array.from({ length: 61 }, () => createArea(sharedContext, 'gp', block, names)));

  const dashboard = await requestDashboard(sharedContext, block.id);

  expect(Buffer.byteLength(JSON.stringify(dashboard))).toBeLessThanOrEqual(30_000);
});
