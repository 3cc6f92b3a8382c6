import { collection, query, where } from 'firebase/firestore';

import { areaSchema, type Area } from '@/domain/areas/area';
import { useCachedDocument } from '@/lib/cache/useCachedDocument';
import { useCachedList, type CachedListQuery } from '@/lib/cache/useCachedList';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';

/** More than any area has children, so that search covers them all. */
const CHILD_AREA_PAGE_SIZE = 1000;

export function useArea(areaId: string | null): CachedQuery<Area | null> {
  return useCachedDocument(areaId ? { path: `areas/${areaId}`, schema: areaSchema, isPublic: true } : null);
}

/** The areas directly under `parentId`; the districts when it is null. */
export function useChildAreas(parentId: string | null): CachedListQuery<Area> {
  return useCachedList({
    key: `areas/${parentId ?? 'state'}`,
    itemSchema: areaSchema,
    isPublic: true,
    pageSize: CHILD_AREA_PAGE_SIZE,
    createQuery: (firestore) =>
      query(collection(firestore, 'areas'), where('parentId', '==', parentId), where('isArchived', '==', false)),
  });
}
