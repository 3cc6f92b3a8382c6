export const SCORE_BANDS = ['good', 'fair', 'poor'] as const;
export type ScoreBand = (typeof SCORE_BANDS)[number];

/** Both limits are inclusive. Inspections store their band, so a change here needs a migration. */
export const SCORE_RANGES: Record<ScoreBand, { min: number; max: number }> = {
  good: { min: 80, max: 100 },
  fair: { min: 50, max: 79 },
  poor: { min: 0, max: 49 },
};

export function countYesAnswers(items: { answer: boolean }[]): { yesCount: number; totalCount: number } {
  return { yesCount: items.filter((item) => item.answer).length, totalCount: items.length };
}

/** Returns the percentage of yes answers, rounded to a whole number. `items` is not empty. */
export function calculateScore(items: { answer: boolean }[]): number {
  const { yesCount, totalCount } = countYesAnswers(items);
  return Math.round((100 * yesCount) / totalCount);
}

export function getScoreBand(score: number): ScoreBand {
  return SCORE_BANDS.find((band) => score >= SCORE_RANGES[band].min) ?? 'poor';
}
