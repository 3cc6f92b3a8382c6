import { z } from 'zod';

import { areaNameSchema, type Area } from '../areas/area';
import { idSchema } from '../schemas';
import type { Counts } from './areaStats';
import { monthSchema } from './dashboard';
import { getAverageInspectionScore, getRejectionRate, getResolutionRate } from './rates';

/** Each part is from 0 to 100, and scores 0 when it is null. */
export const SCORE_PARTS = [
  { name: 'resolutionRate', weight: 0.5 },
  { name: 'inspectionScore', weight: 0.3 },
  { name: 'attendanceRate', weight: 0.2 },
] as const;
export type ScorePart = (typeof SCORE_PARTS)[number];
type ScorePartValues = Record<ScorePart['name'], number | null>;

/** `areaId` is a district or a block. */
export const rankingsRequestSchema = z.object({ areaId: idSchema, month: monthSchema });

const gpRankingSchema = z.object({
  gpId: idSchema,
  ...areaNameSchema.shape,
  blockId: idSchema.nullable(),
  /** `rank` and `score` are null for an unranked GP. */
  rank: z.number().nullable(),
  score: z.number().nullable(),
  resolutionRate: z.number().nullable(),
  /** Whether `resolutionRate` is the district's, because the GP has none of its own. */
  isDistrictRate: z.boolean(),
  inspectionScore: z.number().nullable(),
  attendanceRate: z.number().nullable(),
  rejectionRate: z.number().nullable(),
});
export type GpRanking = z.infer<typeof gpRankingSchema>;

export const rankingsSchema = z.object({
  rankings: z.array(gpRankingSchema),
  blocks: z.array(areaNameSchema.extend({ id: idSchema })),
});
export type Rankings = z.infer<typeof rankingsSchema>;

interface GpActivity {
  gp: Pick<Area, 'id' | 'name' | 'nameHi' | 'blockId'>;
  counts: Counts;
  /** Null when no supervisor had an expected day. */
  attendanceRate: number | null;
}

export function getPartPoints(values: ScorePartValues, { name, weight }: ScorePart): number {
  return weight * (values[name] ?? 0);
}

/** Rounds to one decimal place, so that GPs whose displayed scores are equal share a rank. */
function getScore(values: ScorePartValues): number {
  const score = SCORE_PARTS.reduce((sum, part) => sum + getPartPoints(values, part), 0);
  return Math.round(score * 10) / 10;
}

function scoreGp({ gp, counts, attendanceRate }: GpActivity, districtRate: number | null): Omit<GpRanking, 'rank'> {
  const ownRate = getResolutionRate(counts);
  const inspectionScore = getAverageInspectionScore(counts);
  const hasData = [ownRate, inspectionScore, attendanceRate].some((value) => value !== null);
  const isDistrictRate = hasData && ownRate === null;
  const values = { resolutionRate: isDistrictRate ? (districtRate ?? 0) : ownRate, inspectionScore, attendanceRate };

  return {
    gpId: gp.id,
    name: gp.name,
    nameHi: gp.nameHi,
    blockId: gp.blockId,
    score: hasData ? getScore(values) : null,
    ...values,
    isDistrictRate,
    rejectionRate: getRejectionRate(counts),
  };
}

/** Returns every GP by descending score and then by name, with unranked GPs last. Ties share a rank: 1, 2, 2, 4. */
export function rankGps(activities: GpActivity[], districtCounts: Counts): GpRanking[] {
  const districtRate = getResolutionRate(districtCounts);
  const scoredGps = activities
    .map((activity) => scoreGp(activity, districtRate))
    .sort((first, second) => (second.score ?? -1) - (first.score ?? -1) || first.name.localeCompare(second.name));
  const scores = scoredGps.map((gp) => gp.score);

  return scoredGps.map((gp) => ({ ...gp, rank: gp.score === null ? null : scores.indexOf(gp.score) + 1 }));
}
