import { getCountFromServer, type Firestore } from 'firebase/firestore';
import { z } from 'zod';

import type { AreaPath } from '@/domain/areas/area';
import { SCORE_BANDS } from '@/domain/inspections/score';
import { ALL_TIME_PERIOD } from '@/domain/stats/areaStats';
import { useAreaCounts } from '@/lib/areas/useAreaCounts';
import { combineQueries } from '@/lib/cache/combineQueries';
import { useCachedFetch } from '@/lib/cache/useCachedFetch';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';
import { useIdentity } from '@/lib/session/useIdentity';

import { createInspectionQuery, getFilterKey, type InspectionFilter } from './inspectionQuery';

const bandCountsSchema = z.record(z.enum(SCORE_BANDS), z.number());
type BandCounts = z.infer<typeof bandCountsSchema>;

/** How many of the BDO's inspections fall in each score band. The server counts them, so paging has no effect. */
export function useScoreBandCounts({ gpId, dateRange }: InspectionFilter): CachedQuery<BandCounts> {
  const { area } = useIdentity();
  const filter = { gpId, dateRange };
  const blockCounts = useAreaCounts(area.blockId, ALL_TIME_PERIOD);

  const bandCounts = useCachedFetch(
    blockCounts.data
      ? {
          key: `inspectionCounts/${area.blockId}/${getFilterKey(filter)}`,
          schema: bandCountsSchema,
          revision: blockCounts.data.inspectionCount,
          fetchData: ({ firestore }) => fetchCounts(firestore, area, filter),
        }
      : null,
  );
  return combineQueries([blockCounts, bandCounts], bandCounts.data);
}

async function fetchCounts(firestore: Firestore, area: AreaPath, filter: InspectionFilter): Promise<unknown> {
  const entries = SCORE_BANDS.map(async (scoreBand) => {
    const snapshot = await getCountFromServer(createInspectionQuery(firestore, area, { ...filter, scoreBand }));
    return [scoreBand, snapshot.data().count];
  });
  return Object.fromEntries(await Promise.all(entries));
}
