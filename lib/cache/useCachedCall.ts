import type { ZodType } from 'zod';

import { useServices } from '@/context/services';
import { useIdentity } from '@/lib/session/useIdentity';

import { useCachedFetch } from './useCachedFetch';
import type { CachedQuery } from './useCachedQuery';

/** The timeout includes the download, and a large district's rankings take 25 s at 50 kbit/s. */
const READ_TIMEOUT_MS = 60_000;

interface CallSource<T> {
  name: string;
  request: object;
  schema: ZodType<T>;
}

/** Reads through a callable function, with the same storage and states as a Firestore query. */
export function useCachedCall<T>(source: CallSource<T> | null): CachedQuery<T> {
  const { api } = useServices();
  const { ownerId } = useIdentity();

  return useCachedFetch<T>(
    source && {
      key: `call/${source.name}/${JSON.stringify(source.request)}`,
      schema: source.schema,
      fetchData: () => api.callFunction(ownerId, source.name, source.request, READ_TIMEOUT_MS),
    },
  );
}
