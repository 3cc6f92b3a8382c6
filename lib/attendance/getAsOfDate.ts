import { getCalendarDate } from '@/domain/time';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';

/** Stored records say nothing about the dates since their last update, so those must not show as absent. */
export function getAsOfDate({ status, updatedAt }: Pick<CachedQuery<unknown>, 'status' | 'updatedAt'>): string {
  return getCalendarDate(status === 'live' ? new Date() : (updatedAt ?? new Date(0)));
}
