import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { GpPath } from '@/domain/areas/area';
import { createAreaStatsId } from '@/domain/stats/areaStats';
import { getCalendarMonth } from '@/domain/time';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { updateAreaStats } from './updateAreaStats';

interface PresenceChange {
  path: GpPath;
  /** Distinct yyyy-MM-dd dates. */
  dates: string[];
  difference: 1 | -1;
}

/** Counts one supervisor as present, or as no longer present, on each of `dates`. */
export function updatePresentCounts(
  context: ServerContext,
  transaction: Transaction,
  { path, dates, difference }: PresenceChange,
): void {
  for (const month of new Set(dates.map(getCalendarMonth))) {
    const monthDates = dates.filter((date) => date.startsWith(month));
    const presentCountByDate = Object.fromEntries(monthDates.map((date) => [date, FieldValue.increment(difference)]));
    const gpStatsRef = getCollection(context, 'areaStats').doc(createAreaStatsId(path.gpId, month));

    updateAreaStats(context, transaction, {
      path,
      month,
      before: {},
      after: { presentDayCount: difference * monthDates.length },
    });
    transaction.set(gpStatsRef, { presentCountByDate }, { merge: true });
  }
}
