import type { Posting } from '../accounts/posting';
import { getPercentage } from '../stats/rates';
import { isPostedOn, isWorkingDate, listMonthDates } from './calendar';
import type { Holiday } from './holiday';

export interface DayCounts {
  presentDayCount: number;
  expectedDayCount: number;
}

interface GpMonth {
  /** yyyy-MM. */
  month: string;
  /** yyyy-MM-dd. */
  today: string;
  /** The postings of one GP. Those outside `month` are ignored. */
  postings: Pick<Posting, 'userId' | 'districtId' | 'startDate' | 'endDate'>[];
  holidays: Holiday[];
  /** From the GP's `areaStats` document for `month`. */
  presentCountByDate?: Record<string, number>;
}

/** Sums a GP's supervisor-days. Sundays, holidays and future dates are left out, and today counts only once present. */
export function countGpDays({ month, today, postings, holidays, presentCountByDate = {} }: GpMonth): DayCounts {
  const counts = { presentDayCount: 0, expectedDayCount: 0 };

  for (const date of listMonthDates(month).filter((monthDate) => monthDate <= today)) {
    const expectedUserIds = new Set(
      postings
        .filter((posting) => isPostedOn(posting, date) && isWorkingDate(holidays, posting.districtId, date))
        .map((posting) => posting.userId),
    );
    const presentCount = Math.min(presentCountByDate[date] ?? 0, expectedUserIds.size);
    counts.presentDayCount += presentCount;
    counts.expectedDayCount += date === today ? presentCount : expectedUserIds.size;
  }
  return counts;
}

/** Returns a percentage from 0 to 100, unrounded; null when no day is expected. */
export function getAttendanceRatePct({ presentDayCount, expectedDayCount }: DayCounts): number | null {
  return getPercentage(presentDayCount, expectedDayCount);
}
