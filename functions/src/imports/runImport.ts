import type { RoleAndArea } from '@/domain/accounts/permissions';
import { areaPathSchema, STATE_PATH } from '@/domain/areas/area';
import { countOutcomes } from '@/domain/imports/plannedRecords';
import type { ImportProgress } from '@/domain/imports/progress';
import {
  importReportSchema,
  sumTotals,
  UnreadableFileError,
  type ImportKind,
  type ImportReport,
} from '@/domain/imports/report';

import type { ChangeOrigin } from '../accounts/accountAccess';
import { refreshReadiness } from '../admin/refreshReadiness';
import { writeAuditEntry } from '../core/auditLog';
import type { ServerContext } from '../core/context';
import type { ImportOrigin, ImportPlan, ImportStep } from './importPlan';
import { planAccountImport } from './planAccountImport';
import { planAreaImport } from './planAreaImport';
import { planHolidayImport } from './planHolidayImport';
import { planSiteImport } from './planSiteImport';

const MAX_LISTED_COUNT = 100;
const STATE_SCOPE: RoleAndArea = { role: 'smd', ...STATE_PATH };

type Planner = (context: ServerContext, bytes: Buffer, origin: ImportOrigin) => Promise<ImportPlan>;

const PLANNERS: Record<ImportKind, Planner> = {
  areas: planAreaImport,
  accounts: planAccountImport,
  sites: planSiteImport,
  holidays: planHolidayImport,
};

interface ImportRequest {
  kind: ImportKind;
  /** The content of a CSV or XLSX file. */
  bytes: Buffer;
  isDryRun: boolean;
  /** For the audit log. */
  fileName?: string;
  onProgress?: (counts: Pick<ImportProgress, 'writtenCount' | 'totalCount'>) => Promise<unknown>;
}

/**
 * Plans the import of a file, and applies the plan unless `isDryRun` is set or the file has a problem.
 * Without an administrator it runs as an operator command, for the whole state.
 */
export async function runImport(
  context: ServerContext,
  request: ImportRequest,
  { administrator, now }: ChangeOrigin = { administrator: null, now: new Date() },
): Promise<ImportReport> {
  const origin = { administrator, now, scope: administrator ?? STATE_SCOPE };
  const plan = await createPlan(context, request, origin);
  const report = createReport(plan, !request.isDryRun && plan.problems.length === 0);

  if (report.isApplied && plan.steps.length > 0) {
    // The entry comes first, so that an interrupted import is on record too.
    await auditImport(context, request, origin, report);
    await runSteps(plan.steps, request.onProgress);
    if (request.kind !== 'holidays') await refreshReadiness(context, origin.scope);
  }
  return report;
}

async function createPlan(
  context: ServerContext,
  { kind, bytes }: ImportRequest,
  origin: ImportOrigin,
): Promise<ImportPlan> {
  try {
    return await PLANNERS[kind](context, bytes, origin);
  } catch (error) {
    if (error instanceof UnreadableFileError) return { records: [], problems: error.problems, steps: [] };
    throw error;
  }
}

function createReport({ records, problems }: ImportPlan, isApplied: boolean): ImportReport {
  const sortedProblems = [...problems].sort((first, second) => (first.row ?? 0) - (second.row ?? 0));
  const modifiedRecords = ['changed', 'created'].flatMap((outcome) =>
    records.filter((record) => record.outcome === outcome),
  );
  // Parsing drops the stored documents that planners keep on their records.
  return importReportSchema.parse({
    totals: countOutcomes(records),
    records: modifiedRecords.slice(0, MAX_LISTED_COUNT),
    refusedRowCount: new Set(problems.flatMap((problem) => problem.row ?? [])).size,
    problemCount: problems.length,
    problems: sortedProblems.slice(0, MAX_LISTED_COUNT),
    isApplied,
  });
}

function auditImport(
  context: ServerContext,
  { kind, fileName }: ImportRequest,
  { administrator, scope, now }: ImportOrigin,
  { totals }: ImportReport,
): Promise<void> {
  return context.firestore.runTransaction(async (transaction) =>
    writeAuditEntry(context, transaction, {
      ...areaPathSchema.parse(scope),
      action: 'importRecords',
      actorId: administrator?.uid ?? null,
      documentPath: kind === 'accounts' ? 'users' : kind,
      changes: { name: fileName ?? null, ...sumTotals(totals) },
      createdAt: now.toISOString(),
    }),
  );
}

async function runSteps(steps: ImportStep[], onProgress: ImportRequest['onProgress']): Promise<void> {
  const totalCount = steps.reduce((sum, step) => sum + step.recordCount, 0);
  let writtenCount = 0;
  for (const step of steps) {
    await step.writeRecords();
    writtenCount += step.recordCount;
    await onProgress?.({ writtenCount, totalCount });
  }
}
