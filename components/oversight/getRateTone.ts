const GOOD_RATE_PCT = 75;
const FAIR_RATE_PCT = 50;

export type RateTone = 'success' | 'warning' | 'danger' | 'neutral';

/** Grades a resolution rate as it is displayed, to the nearest percent. */
export function getRateTone(resolutionRate: number | null): RateTone {
  if (resolutionRate === null) return 'neutral';
  const displayedRate = Math.round(resolutionRate);
  if (displayedRate >= GOOD_RATE_PCT) return 'success';
  return displayedRate >= FAIR_RATE_PCT ? 'warning' : 'danger';
}
