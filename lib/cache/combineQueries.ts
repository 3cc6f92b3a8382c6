import type { CachedQuery } from './useCachedQuery';

const STATUSES_BY_PRECEDENCE = ['error', 'offline', 'loading'] as const;

/** Presents `data`, derived from several queries, as one query that is as stale as the stalest of them. */
export function combineQueries<T>(
  queries: [CachedQuery<unknown>, ...CachedQuery<unknown>[]],
  data: T | undefined,
): CachedQuery<T> {
  const [oldestUpdatedAt] = queries.map((query) => query.updatedAt ?? '').sort();
  return {
    data,
    updatedAt: oldestUpdatedAt || null,
    status: STATUSES_BY_PRECEDENCE.find((status) => queries.some((query) => query.status === status)) ?? 'live',
    error: queries.find((query) => query.error)?.error ?? null,
    // Refreshing one query restarts every listener.
    refresh: queries[0].refresh,
  };
}
