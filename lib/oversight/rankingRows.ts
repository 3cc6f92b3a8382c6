import type { AreaName } from '@/domain/areas/area';
import { matchesSearch } from '@/domain/search';
import type { GpRanking, Rankings } from '@/domain/stats/rankings';

export const RANKING_TABS = ['highest', 'lowest', 'unranked'] as const;
export type RankingTab = (typeof RANKING_TABS)[number];

export interface RankingRow extends GpRanking {
  id: string;
  block: AreaName | undefined;
}

/** A search covers ranked and unranked GPs alike, because the user cannot know which tab holds a GP. */
export function selectRankingRows({ rankings, blocks }: Rankings, tab: RankingTab, searchText: string): RankingRow[] {
  const rows = rankings
    .map((ranking) => ({ ...ranking, id: ranking.gpId, block: blocks.find(({ id }) => id === ranking.blockId) }))
    .filter(({ name, nameHi, block }) =>
      matchesSearch([name, nameHi, block?.name ?? null, block?.nameHi ?? null], searchText),
    );
  const rankedRows = rows.filter((row) => row.rank !== null);
  const unrankedRows = rows.filter((row) => row.rank === null);
  if (tab === 'lowest') rankedRows.reverse();

  if (searchText.trim() !== '') return [...rankedRows, ...unrankedRows];
  return tab === 'unranked' ? unrankedRows : rankedRows;
}
