import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { GpPath } from '@/domain/areas/area';
import { getPeriodStatsKeys, ZERO_COUNTS } from '@/domain/stats/areaStats';
import { getCalendarMonth } from '@/domain/time';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { createIncrements } from './updateAreaStats';

interface PresenceChange {
  path: GpPath;
  /** yyyy-MM-dd. */
  date: string;
  difference: 1 | -1;
}

/** Counts one supervisor as present, or as no longer present, in the GP's statistics for the month of `date`. */
export function updatePresentCount(
  context: ServerContext,
  transaction: Transaction,
  { path, date, difference }: PresenceChange,
): void {
  const key = getPeriodStatsKeys(path, getCalendarMonth(date)).gp;

  // The increments of 0 give a new document every counter.
  transaction.set(
    getCollection(context, 'areaStats').doc(key.id),
    { ...key, ...createIncrements(ZERO_COUNTS), presentCountByDate: { [date]: FieldValue.increment(difference) } },
    { merge: true },
  );
}
