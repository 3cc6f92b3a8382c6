import type { GpPath } from '@/domain/areas/area';
import type { AttendanceDay } from '@/domain/attendance/attendance';
import type { Complaint } from '@/domain/complaints/complaint';
import type { Inspection } from '@/domain/inspections/inspection';
import { getInspectionCounts } from '@/domain/inspections/inspectionCounts';
import {
  ALL_TIME_PERIOD,
  COUNTER_NAMES,
  getAreaStatsKeys,
  getPeriodStatsKeys,
  ZERO_COUNTS,
  type AreaStats,
  type Counts,
} from '@/domain/stats/areaStats';
import { getComplaintCounts } from '@/domain/stats/complaintCounts';
import { countResolved } from '@/domain/stats/rates';
import { getCalendarMonth } from '@/domain/time';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { streamDocuments } from '../core/streamDocuments';

/** The `areaStats` documents that a set of records adds up to, by document id. */
export type Recount = Map<string, AreaStats>;

function addCounts(recount: Recount, path: GpPath, month: string, counts: Partial<Counts>): void {
  for (const key of getAreaStatsKeys(path, month)) {
    const stats = recount.get(key.id) ?? { ...key, ...ZERO_COUNTS };
    for (const name of COUNTER_NAMES) stats[name] += counts[name] ?? 0;
    if (key.period === ALL_TIME_PERIOD) addToTrend(stats, month, { ...ZERO_COUNTS, ...counts });
    recount.set(key.id, stats);
  }
}

function addToTrend(allTimeStats: AreaStats, month: string, counts: Counts): void {
  const { receivedCount = 0, resolvedCount = 0 } = allTimeStats.trendByMonth?.[month] ?? {};
  allTimeStats.trendByMonth = {
    ...allTimeStats.trendByMonth,
    [month]: {
      receivedCount: receivedCount + counts.receivedCount,
      resolvedCount: resolvedCount + countResolved(counts),
    },
  };
}

export function addComplaint(recount: Recount, complaint: Complaint): void {
  addCounts(recount, complaint, getCalendarMonth(complaint.createdAt), getComplaintCounts(complaint));
}

function addInspection(recount: Recount, inspection: Inspection): void {
  addCounts(recount, inspection, getCalendarMonth(inspection.capturedAt), getInspectionCounts(inspection));
}

function addAttendanceDay(recount: Recount, day: AttendanceDay): void {
  if (day.siteIds.length === 0) return;
  const key = getPeriodStatsKeys(day, getCalendarMonth(day.date)).gp;
  const gpStats = recount.get(key.id) ?? { ...key, ...ZERO_COUNTS };
  gpStats.presentCountByDate ??= {};
  gpStats.presentCountByDate[day.date] = (gpStats.presentCountByDate[day.date] ?? 0) + 1;
  recount.set(key.id, gpStats);
}

/** Reads every complaint, inspection and attendance day once. */
export async function recountRecords(context: Pick<ServerContext, 'firestore'>): Promise<Recount> {
  const recount: Recount = new Map();
  for await (const snapshot of streamDocuments(getCollection(context, 'complaints'))) {
    addComplaint(recount, snapshot.data());
  }
  for await (const snapshot of streamDocuments(getCollection(context, 'inspections'))) {
    addInspection(recount, snapshot.data());
  }
  for await (const snapshot of streamDocuments(getCollection(context, 'attendanceDays'))) {
    addAttendanceDay(recount, snapshot.data());
  }
  return recount;
}
