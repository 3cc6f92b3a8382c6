import type { Counts } from '../stats/areaStats';
import type { Inspection } from './inspection';

/** Returns what `inspection` contributes to the statistics of its areas, in the month of its `capturedAt`. */
export function getInspectionCounts(inspection: Pick<Inspection, 'score'>): Partial<Counts> {
  return { inspectionCount: 1, inspectionScoreSum: inspection.score };
}
