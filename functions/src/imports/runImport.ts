import { UnreadableFileError, type ImportKind, type ImportReport } from '@/domain/imports/report';

import type { ImportContext, ImportPlan } from './importPlan';
import { planAreaImport } from './planAreaImport';

const MAX_REPORTED_PROBLEM_COUNT = 100;

const PLANNERS: Record<ImportKind, (context: ImportContext, bytes: Buffer) => Promise<ImportPlan>> = {
  areas: planAreaImport,
};

interface ImportRequest {
  kind: ImportKind;
  /** The content of a CSV or XLSX file. */
  bytes: Buffer;
  isDryRun: boolean;
}

function createReport({ totals, problems }: Omit<ImportPlan, 'apply'>, isApplied: boolean): ImportReport {
  const sortedProblems = [...problems].sort((first, second) => (first.row ?? 0) - (second.row ?? 0));
  return {
    totals,
    refusedRowCount: new Set(problems.flatMap((problem) => problem.row ?? [])).size,
    problemCount: problems.length,
    problems: sortedProblems.slice(0, MAX_REPORTED_PROBLEM_COUNT),
    isApplied,
  };
}

/** Plans the import of a file, and applies the plan unless `isDryRun` is set or the file has a problem. */
export async function runImport(
  context: ImportContext,
  { kind, bytes, isDryRun }: ImportRequest,
): Promise<ImportReport> {
  try {
    const plan = await PLANNERS[kind](context, bytes);
    const shouldApply = !isDryRun && plan.problems.length === 0;
    if (shouldApply) await plan.apply();
    return createReport(plan, shouldApply);
  } catch (error) {
    if (error instanceof UnreadableFileError) return createReport({ totals: [], problems: error.problems }, false);
    throw error;
  }
}
