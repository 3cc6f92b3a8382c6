import type { Counts } from './areaStats';

// A rate is a percentage from 0 to 100. A rate or average is null when its denominator is 0.

export function getPercentage(count: number, totalCount: number): number | null {
  return getAverage(100 * count, totalCount);
}

function getAverage(sum: number, count: number): number | null {
  return count === 0 ? null : sum / count;
}

export function countResolved(counts: Pick<Counts, 'resolvedOnTimeCount' | 'resolvedLateCount'>): number {
  return counts.resolvedOnTimeCount + counts.resolvedLateCount;
}

/**
 * Returns the rate of resolution by `dueAt`. Withdrawn, promptly rejected and not-yet-due complaints are left out.
 * A late rejection stays in the denominator, so rejecting an overdue complaint cannot raise the rate.
 */
export function getResolutionRate(counts: Counts): number | null {
  const missedCount = counts.resolvedLateCount + counts.overdueCount + counts.rejectedLateCount;
  return getPercentage(counts.resolvedOnTimeCount, counts.resolvedOnTimeCount + missedCount);
}

export function getRejectionRate(counts: Counts): number | null {
  return getPercentage(counts.rejectedCount, counts.receivedCount);
}

export function getAverageRating(counts: Counts): number | null {
  return getAverage(counts.ratingSum, counts.ratingCount);
}

export function getAverageInspectionScore(counts: Counts): number | null {
  return getAverage(counts.inspectionScoreSum, counts.inspectionCount);
}
