import { z } from 'zod';

export const importKindSchema = z.enum(['areas']);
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
  'conflictingValue',
  'parentChanged',
]);
export type ImportCause = z.infer<typeof importCauseSchema>;

export interface ImportProblem {
  /** The row number that a spreadsheet shows, from 1; null for a problem of the whole file. */
  row: number | null;
  column: string | null;
  cause: ImportCause;
  value: string | null;
  /** What an earlier row or the stored record has instead of `value`. */
  expected?: string;
}

/** What an import does to the stored records of one type. */
export interface ImportTotals {
  recordType: string;
  createdCount: number;
  changedCount: number;
  unchangedCount: number;
}

export interface ImportReport {
  /** The effect of the rows that have no problem. */
  totals: ImportTotals[];
  refusedRowCount: number;
  problemCount: number;
  /** The first problems in row order; `problemCount` counts them all. */
  problems: ImportProblem[];
  /** False after a dry run, and whenever the file has a problem. */
  isApplied: boolean;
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
