import type { RoleAndArea } from '@/domain/accounts/permissions';
import type { ImportProblem, PlannedRecord } from '@/domain/imports/report';

import type { ChangeOrigin } from '../accounts/accountAccess';
import { splitIntoBatches } from '../core/batches';

/** A record has at most two documents, which keeps a step within a batch of 500 writes. */
const STEP_RECORD_COUNT = 250;

export interface ImportOrigin extends ChangeOrigin {
  /** The role and area within which the import may write. */
  scope: RoleAndArea;
}

export interface ImportStep {
  recordCount: number;
  writeRecords(): Promise<unknown>;
}

/** What a file would change. Creating a plan only reads. */
export interface ImportPlan {
  records: PlannedRecord[];
  problems: ImportProblem[];
  /** To run in order. After an interruption, a new plan of the same file holds the rest. */
  steps: ImportStep[];
}

export function createSteps<TRecord>(
  records: TRecord[],
  writeBatch: (batch: TRecord[]) => Promise<unknown>,
  batchSize = STEP_RECORD_COUNT,
): ImportStep[] {
  return splitIntoBatches(records, batchSize).map((batch) => ({
    recordCount: batch.length,
    writeRecords: () => writeBatch(batch),
  }));
}
