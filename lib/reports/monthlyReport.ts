import type { Inspection } from '@/domain/inspections/inspection';
import { listMostFailedQuestions, type FailedQuestion } from '@/domain/inspections/summary';
import type { Counts } from '@/domain/stats/areaStats';
import { getTotals, type Totals } from '@/domain/stats/dashboard';
import { getAverageInspectionScore } from '@/domain/stats/rates';
import type { SupervisorAttendance } from '@/lib/attendance/supervisorAttendance';

export type StatusGroup = 'resolvedOnTime' | 'resolvedLate' | 'open' | 'overdue' | 'rejected' | 'withdrawn';

interface MonthRecords {
  /** yyyy-MM. */
  month: string;
  counts: Counts;
  /** Newest first. */
  inspections: Inspection[];
  supervisors: SupervisorAttendance[];
}

export interface MonthlyReport extends Omit<MonthRecords, 'counts'> {
  /** Every field covers only the complaints filed in `month`. */
  totals: Totals;
  /** Each of the month's complaints is in exactly one group. */
  statuses: { group: StatusGroup; count: number }[];
  inspectionScore: number | null;
  failedQuestions: FailedQuestion[];
}

export function createMonthlyReport({ counts, ...records }: MonthRecords): MonthlyReport {
  return {
    ...records,
    totals: getTotals({ monthly: counts, allTime: counts }),
    statuses: [
      { group: 'resolvedOnTime', count: counts.resolvedOnTimeCount },
      { group: 'resolvedLate', count: counts.resolvedLateCount },
      { group: 'open', count: counts.openCount - counts.overdueCount },
      { group: 'overdue', count: counts.overdueCount },
      { group: 'rejected', count: counts.rejectedCount },
      { group: 'withdrawn', count: counts.withdrawnCount },
    ],
    inspectionScore: getAverageInspectionScore(counts),
    failedQuestions: listMostFailedQuestions(records.inspections),
  };
}
