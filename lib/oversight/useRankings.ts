import { useMemo } from 'react';

import { rankingsSchema } from '@/domain/stats/rankings';
import { useCachedCall } from '@/lib/cache/useCachedCall';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';

import { selectRankingRows, type RankingRow, type RankingTab } from './rankingRows';

/** One response serves every tab and search. */
export function useRankings(
  areaId: string,
  month: string,
  tab: RankingTab,
  searchText: string,
): CachedQuery<RankingRow[]> {
  const query = useCachedCall({ name: 'getRankings', request: { areaId, month }, schema: rankingsSchema });
  const data = useMemo(
    () => query.data && selectRankingRows(query.data, tab, searchText),
    [query.data, tab, searchText],
  );
  return { ...query, data };
}
