import { collection, orderBy, query, where, type Firestore, type Query } from 'firebase/firestore';

import type { AreaPath } from '@/domain/areas/area';
import type { DateRange } from '@/domain/exports/dateRange';
import type { ScoreBand } from '@/domain/inspections/score';
import { addCalendarDays, getStartOfDate } from '@/domain/time';
import { createAreaFilters } from '@/lib/areas/areaFilters';

/** An omitted field does not filter. */
export interface InspectionFilter {
  gpId?: string;
  dateRange?: DateRange;
  scoreBand?: ScoreBand;
}

export function getFilterKey({ gpId, dateRange, scoreBand }: InspectionFilter): string {
  return [gpId, dateRange?.fromDate, dateRange?.toDate, scoreBand].join();
}

/** Returns the query for the inspections in the officer's own `area` that match the filter, newest first. */
export function createInspectionQuery(
  firestore: Firestore,
  area: AreaPath,
  { gpId, dateRange, scoreBand }: InspectionFilter,
): Query {
  const filters = createAreaFilters(area);
  if (gpId) filters.push(where('gpId', '==', gpId));
  if (scoreBand) filters.push(where('scoreBand', '==', scoreBand));
  if (dateRange) {
    filters.push(
      where('capturedAt', '>=', getStartOfDate(dateRange.fromDate)),
      where('capturedAt', '<', getStartOfDate(addCalendarDays(dateRange.toDate, 1))),
    );
  }
  return query(collection(firestore, 'inspections'), ...filters, orderBy('capturedAt', 'desc'));
}
