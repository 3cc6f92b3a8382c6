import type { GpPath } from '@/domain/areas/area';
import type { Complaint } from '@/domain/complaints/complaint';
import { COUNTER_NAMES, getAreaStatsKeys, subtractCounts, type AreaStats, type Counts } from '@/domain/stats/areaStats';
import { getComplaintCounts } from '@/domain/stats/complaintCounts';
import { getCalendarMonth } from '@/domain/time';

/** The `areaStats` documents that a set of records adds up to, by document id. */
export type Recount = Map<string, AreaStats>;

function addCounts(recount: Recount, path: GpPath, month: string, counts: Partial<Counts>): void {
  for (const key of getAreaStatsKeys(path, month)) {
    const stats = recount.get(key.id) ?? { ...key, ...subtractCounts({}, {}) };
    for (const name of COUNTER_NAMES) stats[name] += counts[name] ?? 0;
    recount.set(key.id, stats);
  }
}

export function addComplaint(recount: Recount, complaint: Complaint): void {
  addCounts(recount, complaint, getCalendarMonth(complaint.createdAt), getComplaintCounts(complaint));
}
