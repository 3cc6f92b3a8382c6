import { readinessSchema, type Readiness } from '@/domain/admin/readiness';
import { useCachedList, type CachedListQuery } from '@/lib/cache/useCachedList';

import { createReadinessQuery } from './readinessQuery';

/** More than a state has districts or a district has blocks, so that sums cover them all. */
const AREA_PAGE_SIZE = 1000;

export function useReadiness(type: Readiness['type'], districtId: string | null): CachedListQuery<Readiness> {
  return useCachedList({
    key: `readiness/${type}/${districtId ?? 'state'}`,
    itemSchema: readinessSchema,
    pageSize: AREA_PAGE_SIZE,
    createQuery: (firestore) => createReadinessQuery(firestore, type, districtId),
  });
}
