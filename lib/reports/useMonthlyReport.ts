import { addCalendarDays, addCalendarMonths } from '@/domain/time';
import { useAreaCounts } from '@/lib/areas/useAreaCounts';
import { useGpAttendance } from '@/lib/attendance/useGpAttendance';
import { combineQueries } from '@/lib/cache/combineQueries';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';
import { useInspections } from '@/lib/inspections/useInspections';
import { useIdentity } from '@/lib/session/useIdentity';

import { createMonthlyReport, type MonthlyReport } from './monthlyReport';

/** More than one GP can make in a month, so that the report needs no paging. */
const MAX_INSPECTION_COUNT = 1000;

/** The VDO's GP in one yyyy-MM month, as the server has recorded it. */
export function useMonthlyReport(month: string): CachedQuery<MonthlyReport> {
  const { gpId } = useIdentity().area;
  const dateRange = { fromDate: `${month}-01`, toDate: addCalendarDays(`${addCalendarMonths(month, 1)}-01`, -1) };

  const counts = useAreaCounts(gpId, month);
  const inspections = useInspections({ dateRange }, MAX_INSPECTION_COUNT);
  const supervisors = useGpAttendance(month);

  const query = combineQueries<MonthlyReport>([counts, inspections, supervisors], undefined);
  if (!counts.data || !inspections.data || !supervisors.data) return query;

  return {
    ...query,
    data: createMonthlyReport({
      month,
      counts: counts.data,
      inspections: inspections.data,
      supervisors: supervisors.data,
    }),
  };
}
