import { doc, getCountFromServer, onSnapshot, type Firestore } from 'firebase/firestore';
import { z } from 'zod';

import type { Unsubscribe } from '@/context/device';
import type { AreaPath } from '@/domain/areas/area';
import { SCORE_BANDS } from '@/domain/inspections/score';
import { ALL_TIME_PERIOD, createAreaStatsId } from '@/domain/stats/areaStats';
import { useCachedQuery, type CachedQuery, type QueryObserver } from '@/lib/cache/useCachedQuery';
import { useIdentity } from '@/lib/session/useIdentity';

import { createInspectionQuery, getFilterKey, type InspectionFilter } from './inspectionQuery';

const bandCountsSchema = z.record(z.enum(SCORE_BANDS), z.number());
type BandCounts = z.infer<typeof bandCountsSchema>;

/** How many of the BDO's inspections fall in each score band. The server counts them, so paging has no effect. */
export function useScoreBandCounts({ gpId, dateRange }: InspectionFilter): CachedQuery<BandCounts> {
  const { area } = useIdentity();
  const filter = { gpId, dateRange };

  return useCachedQuery({
    key: `inspectionCounts/${area.blockId}/${getFilterKey(filter)}`,
    schema: bandCountsSchema,
    subscribe: ({ firestore }, observer) => subscribeToCounts(firestore, area, filter, observer),
  });
}

/** Firestore has no listener for a count, so the counts are fetched whenever the block's `inspectionCount` changes. */
function subscribeToCounts(
  firestore: Firestore,
  area: AreaPath,
  filter: InspectionFilter,
  observer: QueryObserver,
): Unsubscribe {
  const statsRef = doc(firestore, 'areaStats', createAreaStatsId(`${area.blockId}`, ALL_TIME_PERIOD));
  /** The `inspectionCount` for which the latest fetch was made. */
  let fetchedTotal: number | null = null;

  const unsubscribe = onSnapshot(
    statsRef,
    { includeMetadataChanges: true },
    async (snapshot) => {
      const total: number = snapshot.get('inspectionCount') ?? 0;
      if (snapshot.metadata.fromCache || total === fetchedTotal) return;
      fetchedTotal = total;
      try {
        const counts = await fetchCounts(firestore, area, filter);
        if (total === fetchedTotal) observer.onData(counts);
      } catch (error) {
        fetchedTotal = null;
        observer.onError(error);
      }
    },
    observer.onError,
  );

  return () => {
    fetchedTotal = null;
    unsubscribe();
  };
}

async function fetchCounts(firestore: Firestore, area: AreaPath, filter: InspectionFilter): Promise<unknown> {
  const entries = SCORE_BANDS.map(async (scoreBand) => {
    const snapshot = await getCountFromServer(createInspectionQuery(firestore, area, { ...filter, scoreBand }));
    return [scoreBand, snapshot.data().count];
  });
  return Object.fromEntries(await Promise.all(entries));
}
