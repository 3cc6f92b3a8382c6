import { z } from 'zod';

import { areaNameSchema, areaPathSchema, type Area } from '../areas/area';
import { COMPLAINT_TYPES, complaintTypeSchema } from '../complaints/complaint';
import { idSchema } from '../schemas';
import { addCalendarMonths } from '../time';
import type { AreaStats, Counts } from './areaStats';
import { countResolved, getAverageRating, getPercentage, getRejectionRate, getResolutionRate } from './rates';

const TREND_MONTH_COUNT = 12;

export const monthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Expected a yyyy-MM month from 2000 to 2099');

/** Without `areaId` the request is for the state. */
export const dashboardRequestSchema = z.object({ areaId: idSchema.nullish(), month: monthSchema });

/** `openCount`, `overdueCount` and `attentionCount` cover every month; the other fields cover the requested one. */
export const totalsSchema = z.object({
  openCount: z.number(),
  overdueCount: z.number(),
  attentionCount: z.number(),
  receivedCount: z.number(),
  resolvedCount: z.number(),
  resolvedOnTimeCount: z.number(),
  resolutionRate: z.number().nullable(),
  rejectionRate: z.number().nullable(),
  reopeningRate: z.number().nullable(),
  ratingCount: z.number(),
  averageRating: z.number().nullable(),
  types: z.array(z.object({ type: complaintTypeSchema, receivedCount: z.number() })),
});
export type Totals = z.infer<typeof totalsSchema>;

const childAreaRowSchema = totalsSchema
  .pick({ receivedCount: true, resolutionRate: true, openCount: true, overdueCount: true })
  .extend({ areaId: idSchema, ...areaNameSchema.shape });
export type ChildAreaRow = z.infer<typeof childAreaRowSchema>;

const trendPointSchema = z.object({ month: monthSchema, receivedCount: z.number(), resolvedCount: z.number() });
export type TrendPoint = z.infer<typeof trendPointSchema>;

export const dashboardSchema = z.object({
  area: areaPathSchema,
  totals: totalsSchema,
  childAreas: z.array(childAreaRowSchema),
  trend: z.array(trendPointSchema),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export interface AreaCounts {
  monthly: Counts;
  allTime: Counts;
}

export function getTotals({ monthly, allTime }: AreaCounts): Totals {
  return {
    openCount: allTime.openCount,
    overdueCount: allTime.overdueCount,
    attentionCount: allTime.attentionCount,
    receivedCount: monthly.receivedCount,
    resolvedCount: countResolved(monthly),
    resolvedOnTimeCount: monthly.resolvedOnTimeCount,
    resolutionRate: getResolutionRate(monthly),
    rejectionRate: getRejectionRate(monthly),
    reopeningRate: getPercentage(monthly.reopenedCount, monthly.receivedCount),
    ratingCount: monthly.ratingCount,
    averageRating: getAverageRating(monthly),
    types: COMPLAINT_TYPES.map((type) => ({ type, receivedCount: monthly[`${type}Count`] })),
  };
}

export function createChildAreaRow({ id, name, nameHi }: Area, counts: AreaCounts): ChildAreaRow {
  const { receivedCount, resolutionRate, openCount, overdueCount } = getTotals(counts);
  return { areaId: id, name, nameHi, receivedCount, resolutionRate, openCount, overdueCount };
}

/** Sums the `allTime` documents of some areas into the 12 months that end with `lastMonth`, oldest first. */
export function getTrend(allTimeStats: Pick<AreaStats, 'trendByMonth'>[], lastMonth: string): TrendPoint[] {
  return Array.from({ length: TREND_MONTH_COUNT }, (_, index) => {
    const month = addCalendarMonths(lastMonth, index + 1 - TREND_MONTH_COUNT);
    const addends = allTimeStats.flatMap((stats) => stats.trendByMonth?.[month] ?? []);
    return {
      month,
      receivedCount: addends.reduce((sum, counts) => sum + counts.receivedCount, 0),
      resolvedCount: addends.reduce((sum, counts) => sum + counts.resolvedCount, 0),
    };
  });
}
