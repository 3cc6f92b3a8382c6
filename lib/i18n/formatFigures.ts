export const NO_VALUE = '–';

export function formatRate(rate: number | null): string {
  return rate === null ? NO_VALUE : `${Math.round(rate)}%`;
}

export function formatScore(score: number | null, decimalCount = 0): string {
  return score === null ? NO_VALUE : score.toFixed(decimalCount);
}
