import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { GpPath } from '@/domain/areas/area';
import { getAreaStatsKeys, subtractCounts, type Counts } from '@/domain/stats/areaStats';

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
  const differences = Object.entries(subtractCounts(after, before));
  if (differences.every(([, difference]) => difference === 0)) return;

  const increments = Object.fromEntries(
    differences.map(([name, difference]) => [name, FieldValue.increment(difference)]),
  );
  for (const key of getAreaStatsKeys(path, month)) {
    transaction.set(getCollection(context, 'areaStats').doc(key.id), { ...key, ...increments }, { merge: true });
  }
}
