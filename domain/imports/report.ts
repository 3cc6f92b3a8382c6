import { z } from 'zod';

import { AREA_TYPES } from '../areas/area';

export const importKindSchema = z.enum(['areas', 'accounts', 'sites', 'holidays']);
export type ImportKind = z.infer<typeof importKindSchema>;

export const importCauseSchema = z.enum([
  // The whole file
  'fileTooLarge',
  'tooManyRows',
  'notUtf8',
  'unreadableWorkbook',
  'missingHeader',
  'multipleSheets',
  'noRows',
  // The header
  'missingColumn',
  'duplicateColumn',
  // One row
  'invalidQuotes',
  'extraCell',
  // One cell
  'missingValue',
  'valueTooLong',
  'lostCharacters',
  'notDevanagari',
  'invalidName',
  'invalidCode',
  'invalidCoordinate',
  'invalidRadius',
  'invalidDate',
  'invalidOfficialId',
  'invalidRole',
  'invalidYesNo',
  'conflictingValue',
  // One cell against the stored records
  'parentChanged',
  'unknownArea',
  'areaMismatch',
  'unknownContractor',
  'ambiguousSite',
  'notForRole',
  'stateAdministrator',
  // One cell against the administrator's authority
  'outsideArea',
  'roleNotAllowed',
  'accountNotAllowed',
]);
export type ImportCause = z.infer<typeof importCauseSchema>;

const importProblemSchema = z.object({
  /** The row number that a spreadsheet shows, from 1; null for a problem of the whole file. */
  row: z.number().nullable(),
  column: z.string().nullable(),
  cause: importCauseSchema,
  value: z.string().nullable(),
  /** What an earlier row or the stored record has instead of `value`. */
  expected: z.string().nullish(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

export const recordTypeSchema = z.enum([...AREA_TYPES, 'account', 'site', 'holiday']);

/** What an import does to the stored records of one type. */
const importTotalsSchema = z.object({
  recordType: recordTypeSchema,
  createdCount: z.number(),
  changedCount: z.number(),
  unchangedCount: z.number(),
});
export type ImportTotals = z.infer<typeof importTotalsSchema>;

/** What an import does to one record. `changes` is empty unless the outcome is `changed`. */
const plannedRecordSchema = z.object({
  recordType: recordTypeSchema,
  label: z.string(),
  outcome: z.enum(['created', 'changed', 'unchanged']),
  changes: z.array(z.object({ column: z.string(), before: z.string(), after: z.string() })),
});
export type PlannedRecord = z.infer<typeof plannedRecordSchema>;

export const importReportSchema = z.object({
  /** The effect of the rows that have no problem. */
  totals: z.array(importTotalsSchema),
  /** The first changed and then created records; `totals` counts them all. */
  records: z.array(plannedRecordSchema),
  refusedRowCount: z.number(),
  problemCount: z.number(),
  /** The first problems in row order; `problemCount` counts them all. */
  problems: z.array(importProblemSchema),
  /** False after a dry run, and whenever the file has a problem. */
  isApplied: z.boolean(),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export function sumTotals(totals: ImportTotals[]): Omit<ImportTotals, 'recordType'> {
  return {
    createdCount: totals.reduce((sum, { createdCount }) => sum + createdCount, 0),
    changedCount: totals.reduce((sum, { changedCount }) => sum + changedCount, 0),
    unchangedCount: totals.reduce((sum, { unchangedCount }) => sum + unchangedCount, 0),
  };
}

export function createProblem(cause: ImportCause, location: Partial<Omit<ImportProblem, 'cause'>> = {}): ImportProblem {
  return { row: null, column: null, value: null, ...location, cause };
}

/** Thrown when no row of a file can be read. */
export class UnreadableFileError extends Error {
  readonly problems: ImportProblem[];

  constructor(...problems: ImportProblem[]) {
    super(`File is unreadable: ${problems.map((problem) => problem.cause).join(', ')}`);
    this.problems = problems;
  }
}
