import { z } from 'zod';

import { idSchema } from '../schemas';
import type { Counts } from './areaStats';
import { monthSchema, totalsSchema } from './dashboard';
import { countResolved, getAverageRating, getResolutionRate } from './rates';

export const scorecardRequestSchema = z.object({ gpId: idSchema });

const scorecardFiguresSchema = totalsSchema.pick({
  receivedCount: true,
  resolvedCount: true,
  resolvedOnTimeCount: true,
  resolutionRate: true,
  ratingCount: true,
  averageRating: true,
});
export type ScorecardFigures = z.infer<typeof scorecardFiguresSchema>;

/** `month` is the server's current month, which `monthly` covers. */
export const scorecardSchema = z.object({
  month: monthSchema,
  monthly: scorecardFiguresSchema,
  allTime: scorecardFiguresSchema,
});
export type Scorecard = z.infer<typeof scorecardSchema>;

export function getScorecardFigures(counts: Counts): ScorecardFigures {
  return {
    receivedCount: counts.receivedCount,
    resolvedCount: countResolved(counts),
    resolvedOnTimeCount: counts.resolvedOnTimeCount,
    resolutionRate: getResolutionRate(counts),
    ratingCount: counts.ratingCount,
    averageRating: getAverageRating(counts),
  };
}
