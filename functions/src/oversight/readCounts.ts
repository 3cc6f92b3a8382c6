import { createAreaStatsId, ZERO_COUNTS, type AreaStats, type Counts } from '@/domain/stats/areaStats';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { readDocuments } from '../core/readDocuments';

/** Returns zeros for an area that has no activity in `period`, and so no document. */
type CountsLookup = (areaId: string, period: string) => Counts & Pick<AreaStats, 'presentCountByDate' | 'trendByMonth'>;

/** Reads the statistics of each area for each period by key. */
export async function readCounts(context: ServerContext, areaIds: string[], periods: string[]): Promise<CountsLookup> {
  const statsIds = areaIds.flatMap((areaId) => periods.map((period) => createAreaStatsId(areaId, period)));
  const statsById = await readDocuments(getCollection(context, 'areaStats'), statsIds);

  return (areaId, period) => statsById.get(createAreaStatsId(areaId, period)) ?? ZERO_COUNTS;
}
