import type { Query } from 'firebase-admin/firestore';

import type { AreaPath } from '@/domain/areas/area';

/** Limits `query` to the documents in and under an area. */
export function filterByArea<TDocument>(
  query: Query<TDocument>,
  { districtId, blockId, gpId }: AreaPath,
): Query<TDocument> {
  if (gpId) return query.where('gpId', '==', gpId);
  if (blockId) return query.where('blockId', '==', blockId);
  return districtId ? query.where('districtId', '==', districtId) : query;
}
