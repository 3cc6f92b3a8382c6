import { getAreaStatsKeys, subtractCounts } from './areaStats';

it('gives each statistics document its parent and no area below its own level', () => {
  const keys = getAreaStatsKeys({ districtId: 'district-1', blockId: 'block-1', gpId: 'gp-1' }, '2026-03');

  expect(keys.filter(({ period }) => period === '2026-03')).toMatchObject([
    { id: 'gp-1_2026-03', parentId: 'block-1', blockId: 'block-1', gpId: 'gp-1' },
    { id: 'block-1_2026-03', parentId: 'district-1', blockId: 'block-1', gpId: null },
    { id: 'district-1_2026-03', parentId: null, blockId: null, gpId: null },
  ]);
});

it('subtracts counts with omitted counters as 0', () => {
  expect(subtractCounts({ withdrawnCount: 1 }, { openCount: 1 })).toMatchObject({
    withdrawnCount: 1,
    openCount: -1,
    receivedCount: 0,
  });
});
