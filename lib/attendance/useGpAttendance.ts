import { postingSchema } from '@/domain/accounts/posting';
import { attendanceDaySchema, attendanceSchema } from '@/domain/attendance/attendance';
import { combineQueries } from '@/lib/cache/combineQueries';
import { useCachedList } from '@/lib/cache/useCachedList';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';
import { selectUnconfirmedItems, useQueueItems } from '@/lib/queue/useQueue';
import { useIdentity } from '@/lib/session/useIdentity';

import { getAsOfDate } from './getAsOfDate';
import { createGpDaysQuery, createGpLateScansQuery, createGpPostingsQuery, UNPAGED_LIMIT } from './queries';
import { listSupervisorAttendance, type SupervisorAttendance } from './supervisorAttendance';
import { useHolidays } from './useHolidays';

/** One row for each supervisor who was posted to the VDO's GP in `month`, with queued voidings applied. */
export function useGpAttendance(month: string): CachedQuery<SupervisorAttendance[]> {
  const { gpId } = useIdentity().area;
  const items = useQueueItems();
  const holidays = useHolidays(month);
  const postings = useCachedList({
    key: 'attendance/gpPostings',
    itemSchema: postingSchema,
    pageSize: UNPAGED_LIMIT,
    createQuery: (firestore) => createGpPostingsQuery(firestore, gpId),
  });
  const days = useCachedList({
    key: `attendance/gpDays/${month}`,
    itemSchema: attendanceDaySchema,
    pageSize: UNPAGED_LIMIT,
    createQuery: (firestore) => createGpDaysQuery(firestore, gpId, month),
  });
  const lateScans = useCachedList({
    key: `attendance/gpLateScans/${month}`,
    itemSchema: attendanceSchema,
    pageSize: UNPAGED_LIMIT,
    createQuery: (firestore) => createGpLateScansQuery(firestore, gpId, month),
  });

  const query = combineQueries<SupervisorAttendance[]>([holidays, postings, days, lateScans], undefined);
  if (!holidays.data || !postings.data || !days.data || !lateScans.data) return query;

  const data = listSupervisorAttendance(month, {
    holidays: holidays.data,
    postings: postings.data,
    days: days.data,
    lateScans: lateScans.data,
    voidItems: selectUnconfirmedItems(items, 'voidAttendance', query.updatedAt),
    asOfDate: getAsOfDate(query),
  });
  return { ...query, data };
}
