import { AggregateField } from 'firebase-admin/firestore';

import type { Counts } from '@/domain/stats/areaStats';
import { listTrendMonths, type TrendPoint } from '@/domain/stats/dashboard';
import { countResolved } from '@/domain/stats/rates';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { readCounts } from './readCounts';

type TrendCounts = Pick<Counts, 'receivedCount' | 'resolvedOnTimeCount' | 'resolvedLateCount'>;

/** Returns the 12 months up to `lastMonth` at one read each. `areaId` is null for the state. */
export async function readTrend(
  context: ServerContext,
  areaId: string | null,
  lastMonth: string,
): Promise<TrendPoint[]> {
  const months = listTrendMonths(lastMonth);
  if (areaId === null) {
    return Promise.all(months.map(async (month) => createTrendPoint(month, await sumDistrictCounts(context, month))));
  }
  const getCounts = await readCounts(context, [areaId], months);
  return months.map((month) => createTrendPoint(month, getCounts(areaId, month)));
}

async function sumDistrictCounts(context: ServerContext, month: string): Promise<TrendCounts> {
  const snapshot = await getCollection(context, 'areaStats')
    .where('parentId', '==', null)
    .where('period', '==', month)
    .aggregate({
      receivedCount: AggregateField.sum('receivedCount'),
      resolvedLateCount: AggregateField.sum('resolvedLateCount'),
      resolvedOnTimeCount: AggregateField.sum('resolvedOnTimeCount'),
    })
    .get();
  return snapshot.data();
}

function createTrendPoint(month: string, counts: TrendCounts): TrendPoint {
  return { month, receivedCount: counts.receivedCount, resolvedCount: countResolved(counts) };
}
