import { z } from 'zod';

import { COUNTER_NAMES, createAreaStatsId, ZERO_COUNTS, type Counts } from '@/domain/stats/areaStats';
import { useCachedDocument } from '@/lib/cache/useCachedDocument';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';

const countsSchema = z.object(Object.fromEntries(COUNTER_NAMES.map((name) => [name, z.number()])));

/** An area's live counters. `period` is a yyyy-MM month or `ALL_TIME_PERIOD`. A null `areaId` stays in `loading`. */
export function useAreaCounts(areaId: string | null, period: string): CachedQuery<Counts> {
  const stats = useCachedDocument(
    areaId ? { collectionName: 'areaStats', id: createAreaStatsId(areaId, period), schema: countsSchema } : null,
  );
  // A period without activity has no document.
  return { ...stats, data: stats.data === undefined ? undefined : { ...ZERO_COUNTS, ...stats.data } };
}
