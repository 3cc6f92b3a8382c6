import { holidaySchema, type Holiday } from '@/domain/attendance/holiday';
import { useCachedList } from '@/lib/cache/useCachedList';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';

import { createHolidaysQuery, UNPAGED_LIMIT } from './queries';

export function useHolidays(month: string): CachedQuery<Holiday[]> {
  return useCachedList({
    key: `attendance/holidays/${month}`,
    itemSchema: holidaySchema,
    pageSize: UNPAGED_LIMIT,
    createQuery: (firestore) => createHolidaysQuery(firestore, month),
  });
}
