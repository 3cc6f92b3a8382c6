import { OPEN_STATUSES, type Complaint } from '../complaints/complaint';
import { needsAttention } from '../complaints/deadlines';
import type { Counts } from './areaStats';

/** Returns what `complaint` contributes to the statistics of its areas in its current state. */
export function getComplaintCounts(complaint: Complaint): Partial<Counts> {
  const { status, resolvedAt, dueAt } = complaint;
  const isOpen = OPEN_STATUSES.includes(status);

  return {
    receivedCount: 1,
    [`${complaint.type}Count` satisfies keyof Counts]: 1,
    openCount: Number(isOpen),
    overdueCount: Number(isOpen && complaint.escalationLevel >= 1),
    resolvedOnTimeCount: Number(resolvedAt !== null && resolvedAt <= dueAt),
    resolvedLateCount: Number(resolvedAt !== null && resolvedAt > dueAt),
    rejectedCount: Number(status === 'rejected'),
    // A rejection is final, so updatedAt is the time of the rejection.
    rejectedLateCount: Number(status === 'rejected' && complaint.updatedAt > dueAt),
    withdrawnCount: Number(status === 'withdrawn'),
    reopenedCount: Number(complaint.reopenCount > 0),
    attentionCount: Number(needsAttention(complaint)),
    ratingCount: Number(complaint.rating !== null),
    ratingSum: complaint.rating ?? 0,
  };
}
