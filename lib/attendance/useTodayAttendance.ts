import { isWorkingDate } from '@/domain/attendance/calendar';
import { isCountedScan } from '@/domain/attendance/scan';
import { getCalendarDate, getCalendarMonth } from '@/domain/time';
import { useOfficial } from '@/lib/session/useIdentity';

import { isUndecidedScan, type ScanView } from './scanView';
import { useHolidays } from './useHolidays';
import { useOwnScans } from './useOwnScans';

export type TodayAttendance =
  { status: 'present' | 'pending'; scan: ScanView } | { status: 'loading' | 'notMarked' | 'dayOff'; scan?: undefined };

export function useTodayAttendance(): TodayAttendance {
  const { districtId } = useOfficial();
  const today = getCalendarDate(new Date());
  const scans = useOwnScans(today);
  const holidays = useHolidays(getCalendarMonth(today)).data ?? [];

  const countedScan = scans.data?.find(isCountedScan);
  if (countedScan) return { status: 'present', scan: countedScan };
  const undecidedScan = scans.data?.find(isUndecidedScan);
  if (undecidedScan) return { status: 'pending', scan: undecidedScan };

  if (districtId && !isWorkingDate(holidays, districtId, today)) return { status: 'dayOff' };
  return { status: !scans.data && scans.status === 'loading' ? 'loading' : 'notMarked' };
}
