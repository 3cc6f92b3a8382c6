import { limit, onSnapshot, query, type Firestore, type Query } from 'firebase/firestore';
import { z, type ZodType } from 'zod';
import { useStore } from 'zustand';

import { useServices } from '@/context/services';

import { useCachedQuery, type CachedQuery } from './useCachedQuery';

const DEFAULT_PAGE_SIZE = 20;

export interface ListSource<T> {
  key: string;
  itemSchema: ZodType<T>;
  isPublic?: boolean;
  pageSize?: number;
  createQuery(firestore: Firestore): Query;
}

export interface CachedListQuery<T> extends CachedQuery<T[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
}

export function useCachedList<T>(source: ListSource<T> | null): CachedListQuery<T> {
  const { pageCounts } = useServices().cache;
  const pageCount = useStore(pageCounts, (countByKey) => (source && countByKey[source.key]) ?? 1);
  const itemLimit = pageCount * (source?.pageSize ?? DEFAULT_PAGE_SIZE);

  const result = useCachedQuery<T[]>(
    source && {
      key: source.key,
      schema: z.array(source.itemSchema),
      isPublic: source.isPublic,
      revision: itemLimit,
      subscribe: ({ firestore }, observer) =>
        onSnapshot(
          query(source.createQuery(firestore), limit(itemLimit)),
          { includeMetadataChanges: true },
          (snapshot) => {
            // The SDK's own cache is empty after a restart, so a fromCache snapshot must never replace the stored list.
            if (snapshot.metadata.fromCache) observer.onDisconnect();
            else observer.onData(snapshot.docs.map((document) => document.data()));
          },
          observer.onError,
        ),
    },
  );

  const hasMore = (result.data?.length ?? 0) >= itemLimit;
  return {
    ...result,
    hasMore,
    isLoadingMore: pageCount > 1 && result.status === 'loading',
    loadMore() {
      // A new limit downloads the earlier pages again. Doubling it keeps the total below twice the list's length.
      if (source && hasMore) pageCounts.setState({ [source.key]: pageCount * 2 });
    },
  };
}
