import type { ZodType } from 'zod';

import { useServices } from '@/context/services';
import { getRefusal } from '@/lib/api/errors';
import { useIdentity } from '@/lib/session/useIdentity';

import { useCachedQuery, type CachedQuery } from './useCachedQuery';

interface CallSource<T> {
  name: string;
  request: object;
  schema: ZodType<T>;
}

/** Reads through a callable function, with the same storage and states as a Firestore query. */
export function useCachedCall<T>(source: CallSource<T> | null): CachedQuery<T> {
  const { api } = useServices();
  const { ownerId } = useIdentity();

  return useCachedQuery<T>(
    source && {
      key: `call/${source.name}/${JSON.stringify(source.request)}`,
      schema: source.schema,
      subscribe(_backend, observer) {
        let isSubscribed = true;
        api.callFunction(ownerId, source.name, source.request).then(
          (response) => {
            if (isSubscribed) observer.onData(response);
          },
          (error) => {
            if (!isSubscribed) return;
            if (getRefusal(error)) observer.onError(error);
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
