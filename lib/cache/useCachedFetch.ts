import type { Backend } from '@/context/backend';
import { getRefusal, isServerFault } from '@/lib/api/errors';

import { useCachedQuery, type CachedQuery, type QuerySource } from './useCachedQuery';

export interface FetchSource<T> extends Omit<QuerySource<T>, 'subscribe'> {
  fetchData(backend: Backend): Promise<unknown>;
}

/** For data that has no listener. It is fetched again when the connection restarts or `revision` changes. */
export function useCachedFetch<T>(source: FetchSource<T> | null): CachedQuery<T> {
  return useCachedQuery<T>(
    source && {
      ...source,
      subscribe(backend, observer) {
        let isSubscribed = true;
        source.fetchData(backend).then(
          (data) => {
            if (isSubscribed) observer.onData(data);
          },
          (error) => {
            if (!isSubscribed) return;
            if (getRefusal(error) || isServerFault(error)) observer.onError(error);
            else observer.onDisconnect();
          },
        );
        return () => {
          isSubscribed = false;
        };
      },
    },
  );
}
