import type { z } from 'zod';

import { MAX_IMPORT_ROW_COUNT } from '../limits';
import { createProblem, importCauseSchema, UnreadableFileError, type ImportProblem } from './report';

/** The header is one of this many first rows; the rows above it are a title. */
export const HEADER_SEARCH_ROW_COUNT = 20;

/** The text of each cell of one sheet, by row index and column index. */
export type Sheet = string[][];

export interface TableRow<Values> {
  rowNumber: number;
  values: Values;
}

export interface Table<Values> {
  /** The rows that have no problem. */
  rows: TableRow<Values>[];
  problems: ImportProblem[];
}

function normalizeHeading(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function normalizeCell(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function listRequiredColumns({ shape }: z.ZodObject): string[] {
  return Object.keys(shape).filter((column) => !shape[column].safeParse(undefined).success);
}

/** Returns the index of the first row that names more than half of `requiredColumns`, or -1. */
export function findHeaderIndex(sheet: Sheet, requiredColumns: string[]): number {
  return sheet.slice(0, HEADER_SEARCH_ROW_COUNT).findIndex((cells) => {
    const headings = cells.map(normalizeHeading);
    const namedColumns = requiredColumns.filter((column) => headings.includes(normalizeHeading(column)));
    return namedColumns.length > requiredColumns.length / 2;
  });
}

/** The index of an optional column that the header leaves out is -1. */
function getColumnIndexes(
  header: string[],
  rowNumber: number,
  rowSchema: z.ZodObject,
): [column: string, index: number][] {
  const columns = Object.keys(rowSchema.shape);
  const requiredColumns = listRequiredColumns(rowSchema);
  const headings = header.map(normalizeHeading);
  const extraHeadings = headings.filter((heading) => !columns.map(normalizeHeading).includes(heading));

  const problems = columns.flatMap((column) => {
    const headingCount = headings.filter((heading) => heading === normalizeHeading(column)).length;
    if (headingCount > 1) return createProblem('duplicateColumn', { row: rowNumber, column });

    // Ignoring a "District" column that stands for district_code would make every holiday state-wide.
    const [firstWord = column] = column.split('_');
    const isExpected = requiredColumns.includes(column) || extraHeadings.some((heading) => heading.includes(firstWord));
    return headingCount === 0 && isExpected ? createProblem('missingColumn', { row: rowNumber, column }) : [];
  });
  if (problems.length > 0) throw new UnreadableFileError(...problems);
  return columns.map((column) => [column, headings.indexOf(normalizeHeading(column))]);
}

/** Parses the rows below the header of `sheet` with `rowSchema`, whose keys are the column names. */
export function parseTable<RowSchema extends z.ZodObject>(
  sheet: Sheet,
  rowSchema: RowSchema,
): Table<z.output<RowSchema>> {
  const columns = listRequiredColumns(rowSchema);
  const headerIndex = findHeaderIndex(sheet, columns);
  const header = sheet[headerIndex];
  if (!header) throw new UnreadableFileError(createProblem('missingHeader', { expected: columns.join(', ') }));

  const headerRowNumber = headerIndex + 1;
  const columnIndexes = getColumnIndexes(header, headerRowNumber, rowSchema);
  const body = sheet.slice(headerRowNumber);
  if (body.length > MAX_IMPORT_ROW_COUNT) throw new UnreadableFileError(createProblem('tooManyRows'));

  const filledRows = body
    .map((cells, index) => ({ rowNumber: headerRowNumber + index + 1, cells: cells.map(normalizeCell) }))
    .filter(({ cells }) => cells.some(Boolean));
  if (filledRows.length === 0) throw new UnreadableFileError(createProblem('noRows'));

  const table: Table<z.output<RowSchema>> = { rows: [], problems: [] };
  for (const { rowNumber, cells } of filledRows) {
    // An unquoted delimiter inside a value shifts the later cells into the wrong columns.
    const extraCell = cells.slice(header.length).find(Boolean);
    if (extraCell) {
      table.problems.push(createProblem('extraCell', { row: rowNumber, value: extraCell }));
      continue;
    }

    const textByColumn = Object.fromEntries(columnIndexes.map(([column, index]) => [column, cells[index] ?? '']));
    const result = rowSchema.safeParse(textByColumn);
    if (result.success) table.rows.push({ rowNumber, values: result.data });
    else table.problems.push(...getCellProblems(result.error, rowNumber, textByColumn));
  }
  return table;
}

function getCellProblems(error: z.ZodError, rowNumber: number, textByColumn: Record<string, string>): ImportProblem[] {
  return error.issues.map((issue) => {
    const column = String(issue.path[0]);
    return {
      row: rowNumber,
      column,
      cause: importCauseSchema.parse(issue.message),
      value: textByColumn[column] || null,
    };
  });
}
