import { where, type QueryFieldFilterConstraint } from 'firebase/firestore';

import type { AreaPath } from '@/domain/areas/area';

/** Limits a query to `area`. The rules refuse an official's query unless it names their own area this way. */
export function createAreaFilters({ districtId, blockId, gpId }: AreaPath): QueryFieldFilterConstraint[] {
  if (gpId) return [where('gpId', '==', gpId)];
  if (blockId) return [where('blockId', '==', blockId)];
  return districtId ? [where('districtId', '==', districtId)] : [];
}
