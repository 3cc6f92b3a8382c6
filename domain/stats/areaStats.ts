import type { AreaPath, AreaType, GpPath } from '../areas/area';

export const ALL_TIME_PERIOD = 'allTime';

/** Every document holds every counter. */
export const COUNTER_NAMES = [
  'receivedCount',
  'openCount',
  'overdueCount',
  'resolvedOnTimeCount',
  'resolvedLateCount',
  'rejectedCount',
  'rejectedLateCount',
  'withdrawnCount',
  'reopenedCount',
  'doorToDoorCount',
  'sweepingCount',
  'drainageCount',
  'cscCount',
  'rrcDumpCount',
  'attentionCount',
  'ratingCount',
  'ratingSum',
  'inspectionCount',
  'inspectionScoreSum',
] as const;
export type Counts = Record<(typeof COUNTER_NAMES)[number], number>;

function createCounts(getCount: (name: keyof Counts) => number): Counts {
  return Object.fromEntries(COUNTER_NAMES.map((name) => [name, getCount(name)])) as Counts;
}

export const ZERO_COUNTS = createCounts(() => 0);

interface AreaStatsKey extends AreaPath {
  id: string;
  areaId: string;
  areaType: AreaType;
  /** Null for a district. */
  parentId: string | null;
  /** A yyyy-MM month, or "allTime". */
  period: string;
}

/** Document `areaStats/{areaId}_{period}`. */
export interface AreaStats extends AreaStatsKey, Counts {
  /** Supervisors present on each yyyy-MM-dd date, holidays included. Only a GP's monthly documents have it. */
  presentCountByDate?: Record<string, number>;
  /** By yyyy-MM month. Only the `allTime` documents have it, so that a trend costs a dashboard no further read. */
  trendByMonth?: Record<string, { receivedCount: number; resolvedCount: number }>;
}

export function createAreaStatsId(areaId: string, period: string): string {
  return `${areaId}_${period}`;
}

/** Returns the documents of a GP, its block and its district for one period. */
export function getPeriodStatsKeys(
  { districtId, blockId, gpId }: GpPath,
  period: string,
): Record<AreaType, AreaStatsKey> {
  const identifyArea = (areaId: string): Pick<AreaStatsKey, 'id' | 'areaId' | 'period' | 'districtId'> => ({
    id: createAreaStatsId(areaId, period),
    areaId,
    period,
    districtId,
  });

  return {
    gp: { ...identifyArea(gpId), areaType: 'gp', parentId: blockId, blockId, gpId },
    block: { ...identifyArea(blockId), areaType: 'block', parentId: districtId, blockId, gpId: null },
    district: { ...identifyArea(districtId), areaType: 'district', parentId: null, blockId: null, gpId: null },
  };
}

/** Returns the six documents in which a record counts: its GP, block and district, for `month` and for all time. */
export function getAreaStatsKeys(path: GpPath, month: string): AreaStatsKey[] {
  return [month, ALL_TIME_PERIOD].flatMap((period) => Object.values(getPeriodStatsKeys(path, period)));
}

/** Returns `after` minus `before` for every counter. An omitted counter is 0. */
export function subtractCounts(after: Partial<Counts>, before: Partial<Counts>): Counts {
  return createCounts((name) => (after[name] ?? 0) - (before[name] ?? 0));
}

/** Returns the sum of every counter. An omitted counter is 0. */
export function sumCounts(addends: Partial<Counts>[]): Counts {
  return createCounts((name) => addends.reduce((sum, counts) => sum + (counts[name] ?? 0), 0));
}
