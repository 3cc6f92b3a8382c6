import { collection, documentId, getDocsFromServer, query, where, type Firestore } from 'firebase/firestore';
import { z } from 'zod';

import { areaSchema, type Area } from '@/domain/areas/area';
import { MAX_FILTER_VALUE_COUNT } from '@/lib/api/firestoreLimits';
import { useCachedDocument } from '@/lib/cache/useCachedDocument';
import { useCachedFetch } from '@/lib/cache/useCachedFetch';
import { useCachedList, type CachedListQuery } from '@/lib/cache/useCachedList';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';

/** More than any area has children, so that search covers them all. */
const CHILD_AREA_PAGE_SIZE = 1000;

export function useArea(areaId: string | null): CachedQuery<Area | null> {
  return useCachedDocument(areaId ? { collectionName: 'areas', id: areaId, schema: areaSchema, isPublic: true } : null);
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

/** The areas that the rows of the list `listKey` name, read together instead of by one listener for each row. */
export function useListedAreas(listKey: string, areaIds: string[]): Area[] {
  const uniqueIds = [...new Set(areaIds)].sort();
  const areas = useCachedFetch(
    uniqueIds.length > 0
      ? {
          key: `listedAreas/${listKey}`,
          schema: z.array(areaSchema),
          revision: uniqueIds.join(),
          fetchData: ({ firestore }) => fetchAreas(firestore, uniqueIds),
        }
      : null,
  );
  return areas.data ?? [];
}

async function fetchAreas(firestore: Firestore, areaIds: string[]): Promise<unknown[]> {
  const snapshots = [];
  for (let index = 0; index < areaIds.length; index += MAX_FILTER_VALUE_COUNT) {
    const filter = where(documentId(), 'in', areaIds.slice(index, index + MAX_FILTER_VALUE_COUNT));
    snapshots.push(getDocsFromServer(query(collection(firestore, 'areas'), filter)));
  }
  return (await Promise.all(snapshots)).flatMap(({ docs }) => docs.map((document) => document.data()));
}
