import type { Posting } from '../accounts/posting';
import { isPostedOn, isWorkingDate, listMonthDates } from './calendar';
import type { DayCounts } from './dayCounts';
import type { Holiday } from './holiday';

/** `notMarked` is a working day that cannot be called absent yet. */
export type DayStatus = 'present' | 'absent' | 'pending' | 'dayOff' | 'notMarked' | 'notPosted';

/** One supervisor's records. Dates are yyyy-MM-dd. */
interface SupervisorRecords {
  postings: Pick<Posting, 'districtId' | 'startDate' | 'endDate'>[];
  holidays: Holiday[];
  presentDates: string[];
  /** Dates with a scan that is still in the upload queue. */
  pendingDates?: string[];
  /** Only earlier dates can be absent: today, or for stored records the date of their last update. */
  asOfDate: string;
}

export interface MonthAttendance extends DayCounts {
  absentDayCount: number;
  pendingDayCount: number;
  statusByDate: Record<string, DayStatus>;
}

function getDayStatus(date: string, records: SupervisorRecords): DayStatus {
  const { postings, holidays, presentDates, pendingDates = [], asOfDate } = records;
  const isPending = pendingDates.includes(date);
  const posting = postings.find((candidate) => isPostedOn(candidate, date));

  if (!posting) return isPending ? 'pending' : 'notPosted';
  if (!isWorkingDate(holidays, posting.districtId, date)) return 'dayOff';
  if (presentDates.includes(date)) return 'present';
  if (isPending) return 'pending';
  return date < asOfDate ? 'absent' : 'notMarked';
}

export function getMonthAttendance(month: string, records: SupervisorRecords): MonthAttendance {
  const statusByDate = Object.fromEntries(listMonthDates(month).map((date) => [date, getDayStatus(date, records)]));
  const countDays = (status: DayStatus): number => Object.values(statusByDate).filter((day) => day === status).length;

  return {
    statusByDate,
    presentDayCount: countDays('present'),
    absentDayCount: countDays('absent'),
    pendingDayCount: countDays('pending'),
    expectedDayCount: countDays('present') + countDays('absent'),
  };
}
