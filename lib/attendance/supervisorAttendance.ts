import type { Posting } from '@/domain/accounts/posting';
import type { Attendance, AttendanceDay } from '@/domain/attendance/attendance';
import { isPostedOn, listMonthDates } from '@/domain/attendance/calendar';
import { getMonthAttendance, type MonthAttendance } from '@/domain/attendance/dayStatus';
import type { Holiday } from '@/domain/attendance/holiday';
import { isCountedScan } from '@/domain/attendance/scan';
import type { QueueItem } from '@/domain/queue/queueItem';

import { sortNewestFirst, type ScanView } from './scanView';

export interface SupervisorAttendance extends MonthAttendance {
  /** The supervisor's uid. */
  id: string;
  name: string;
  /** Accepted late uploads, voided ones included, newest first. */
  lateScans: ScanView[];
}

interface GpRecords {
  holidays: Holiday[];
  postings: Posting[];
  days: AttendanceDay[];
  lateScans: Attendance[];
  voidItems: QueueItem<'voidAttendance'>[];
  asOfDate: string;
}

export function listSupervisorAttendance(month: string, records: GpRecords): SupervisorAttendance[] {
  const { holidays, days, voidItems, asOfDate } = records;
  const dates = listMonthDates(month);
  const monthPostings = records.postings.filter((posting) => dates.some((date) => isPostedOn(posting, date)));
  const nameByUserId = new Map(monthPostings.map((posting) => [posting.userId, posting.userName]));

  const rows = [...nameByUserId].map(([id, name]) => {
    const postings = monthPostings.filter(({ userId }) => userId === id);
    const lateScans = sortNewestFirst(records.lateScans.filter(({ userId }) => userId === id)).map((scan) =>
      applyQueuedVoid(scan, voidItems),
    );
    const presentDates = days
      .filter((day) => day.userId === id && hasCountedSite(day, lateScans))
      .map((day) => day.date);
    return { id, name, lateScans, ...getMonthAttendance(month, { postings, holidays, presentDates, asOfDate }) };
  });
  return rows.sort((first, second) => first.name.localeCompare(second.name));
}

function applyQueuedVoid(scan: Attendance, voidItems: QueueItem<'voidAttendance'>[]): ScanView {
  const item = voidItems.find(({ operation }) => operation.payload.attendanceId === scan.id);
  if (!item || scan.voidReason !== null) return scan;
  return { ...scan, voidReason: item.operation.payload.reason, isPending: item.delivery.status === 'pending' };
}

/** `day.siteIds` still lists the site of a scan whose voiding is queued. */
function hasCountedSite(day: AttendanceDay, lateScans: ScanView[]): boolean {
  return day.siteIds.some((siteId) => {
    const siteScans = lateScans.filter((scan) => scan.date === day.date && scan.siteId === siteId);
    return siteScans.length === 0 || siteScans.some(isCountedScan);
  });
}
