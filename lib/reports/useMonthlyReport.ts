import { z } from 'zod';

import { COUNTER_NAMES, createAreaStatsId, ZERO_COUNTS } from '@/domain/stats/areaStats';
import { addCalendarDays, addCalendarMonths } from '@/domain/time';
import { useGpAttendance } from '@/lib/attendance/useGpAttendance';
import { combineQueries } from '@/lib/cache/combineQueries';
import { useCachedDocument } from '@/lib/cache/useCachedDocument';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';
import { useInspections } from '@/lib/inspections/useInspections';
import { useIdentity } from '@/lib/session/useIdentity';

import { createMonthlyReport, type MonthlyReport } from './monthlyReport';

/** More than one GP can make in a month, so that the report needs no paging. */
const MAX_INSPECTION_COUNT = 1000;

const countsSchema = z.object(Object.fromEntries(COUNTER_NAMES.map((name) => [name, z.number()])));

/** The VDO's GP in one yyyy-MM month, as the server has recorded it. */
export function useMonthlyReport(month: string): CachedQuery<MonthlyReport> {
  const { gpId } = useIdentity().area;
  const dateRange = { fromDate: `${month}-01`, toDate: addCalendarDays(`${addCalendarMonths(month, 1)}-01`, -1) };

  const stats = useCachedDocument(
    gpId ? { path: `areaStats/${createAreaStatsId(gpId, month)}`, schema: countsSchema } : null,
  );
  const inspections = useInspections({ dateRange }, MAX_INSPECTION_COUNT);
  const supervisors = useGpAttendance(month);

  const query = combineQueries<MonthlyReport>([stats, inspections, supervisors], undefined);
  if (stats.data === undefined || !inspections.data || !supervisors.data) return query;

  // A month without activity has no document.
  const counts = { ...ZERO_COUNTS, ...stats.data };
  return {
    ...query,
    data: createMonthlyReport({ month, counts, inspections: inspections.data, supervisors: supervisors.data }),
  };
}
