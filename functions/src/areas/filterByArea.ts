import type { Query } from 'firebase-admin/firestore';

import { getAreaId, type AreaPath } from '@/domain/areas/area';

/** Returns the field that holds the id of a district, block or GP in the documents in and under it. */
export function getAreaField({ blockId, gpId }: AreaPath): keyof AreaPath {
  if (gpId) return 'gpId';
  return blockId ? 'blockId' : 'districtId';
}

/** Limits `query` to the documents in and under an area. */
export function filterByArea<TDocument>(query: Query<TDocument>, area: AreaPath): Query<TDocument> {
  const areaId = getAreaId(area);
  return areaId ? query.where(getAreaField(area), '==', areaId) : query;
}
