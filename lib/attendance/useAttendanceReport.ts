import { attendanceSchema } from '@/domain/attendance/attendance';
import {
  attendanceReportSchema,
  type AttendanceReport,
  type AttendanceReportRequest,
} from '@/domain/attendance/report';
import { useCachedCall } from '@/lib/cache/useCachedCall';
import { useCachedList } from '@/lib/cache/useCachedList';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';

import { createReportScansQuery, UNPAGED_LIMIT } from './queries';
import { sortNewestFirst, type ScanView } from './scanView';

export function useAttendanceReport(request: AttendanceReportRequest): CachedQuery<AttendanceReport> {
  return useCachedCall({ name: 'getAttendanceReport', request, schema: attendanceReportSchema });
}

/** The scans behind one row of the report, newest first. */
export function useReportScans({ districtId, date }: AttendanceReportRequest, userId: string): CachedQuery<ScanView[]> {
  const scans = useCachedList({
    key: `attendance/reportScans/${districtId}/${userId}/${date}`,
    itemSchema: attendanceSchema,
    pageSize: UNPAGED_LIMIT,
    createQuery: (firestore) => createReportScansQuery(firestore, districtId, userId, date),
  });
  return { ...scans, data: scans.data && sortNewestFirst(scans.data) };
}
