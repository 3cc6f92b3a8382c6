import { postingSchema } from '@/domain/accounts/posting';
import { findHoliday, isPostedOn } from '@/domain/attendance/calendar';
import { getMonthAttendance, type MonthAttendance } from '@/domain/attendance/dayStatus';
import type { Holiday } from '@/domain/attendance/holiday';
import { isCountedScan } from '@/domain/attendance/scan';
import { combineQueries } from '@/lib/cache/combineQueries';
import { useCachedList } from '@/lib/cache/useCachedList';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';
import { useOfficial } from '@/lib/session/useIdentity';

import { getAsOfDate } from './getAsOfDate';
import { createOwnPostingsQuery, UNPAGED_LIMIT } from './queries';
import { isUndecidedScan, type ScanView } from './scanView';
import { useHolidays } from './useHolidays';
import { useOwnScans } from './useOwnScans';

interface OwnAttendance extends MonthAttendance {
  scans: CachedQuery<ScanView[]>;
  /** The holidays that apply to the supervisor. */
  holidays: Holiday[];
}

/** The supervisor's own month. */
export function useOwnAttendance(month: string): OwnAttendance {
  const { id: userId } = useOfficial();
  const scanQuery = useOwnScans(month);
  const holidayQuery = useHolidays(month);
  const postingQuery = useCachedList({
    key: 'attendance/ownPostings',
    itemSchema: postingSchema,
    pageSize: UNPAGED_LIMIT,
    createQuery: (firestore) => createOwnPostingsQuery(firestore, userId),
  });

  const scans = combineQueries([scanQuery, holidayQuery, postingQuery], scanQuery.data);
  const postings = postingQuery.data ?? [];
  const holidays = (holidayQuery.data ?? []).filter((holiday) =>
    postings.some(
      (posting) => isPostedOn(posting, holiday.date) && findHoliday([holiday], posting.districtId, holiday.date),
    ),
  );
  const attendance = getMonthAttendance(month, {
    postings,
    holidays,
    presentDates: (scans.data ?? []).filter(isCountedScan).map((scan) => scan.date),
    pendingDates: (scans.data ?? []).filter(isUndecidedScan).map((scan) => scan.date),
    asOfDate: getAsOfDate(scans),
  });
  return { ...attendance, scans, holidays };
}
