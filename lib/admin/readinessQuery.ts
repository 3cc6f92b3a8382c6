import { collection, query, where, type Firestore, type Query } from 'firebase/firestore';

import type { Readiness } from '@/domain/admin/readiness';
import { createAreaFilters } from '@/lib/areas/areaFilters';

/** The readiness of each area of `type` in a district, or in the state when `districtId` is null. */
export function createReadinessQuery(firestore: Firestore, type: Readiness['type'], districtId: string | null): Query {
  const areaFilters = createAreaFilters({ districtId, blockId: null, gpId: null });
  return query(collection(firestore, 'readiness'), where('type', '==', type), ...areaFilters);
}
