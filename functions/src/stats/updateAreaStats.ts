import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { GpPath } from '@/domain/areas/area';
import { ALL_TIME_PERIOD, getAreaStatsKeys, subtractCounts, type Counts } from '@/domain/stats/areaStats';
import { countResolved } from '@/domain/stats/rates';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

interface CountsChange {
  path: GpPath;
  /** The yyyy-MM month in which the record counts. */
  month: string;
  before: Partial<Counts>;
  after: Partial<Counts>;
}

/** Applies one record's change of counts. It reads no counter, so transactions in one district do not conflict. */
export function updateAreaStats(
  context: ServerContext,
  transaction: Transaction,
  { path, month, before, after }: CountsChange,
): void {
  const differences = subtractCounts(after, before);
  if (Object.values(differences).every((difference) => difference === 0)) return;

  const increments = createIncrements(differences);
  const trendIncrements = {
    receivedCount: FieldValue.increment(differences.receivedCount),
    resolvedCount: FieldValue.increment(countResolved(differences)),
  };
  for (const key of getAreaStatsKeys(path, month)) {
    const trend = key.period === ALL_TIME_PERIOD && { trendByMonth: { [month]: trendIncrements } };
    transaction.set(
      getCollection(context, 'areaStats').doc(key.id),
      { ...key, ...increments, ...trend },
      { merge: true },
    );
  }
}

export function createIncrements(differences: Counts): Record<string, FieldValue> {
  return Object.fromEntries(
    Object.entries(differences).map(([name, difference]) => [name, FieldValue.increment(difference)]),
  );
}
