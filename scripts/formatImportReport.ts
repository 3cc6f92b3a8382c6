import type { ImportCause, ImportProblem, ImportReport, ImportTotals } from '@/domain/imports/report';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT, MAX_NAME_LENGTH } from '@/domain/limits';

const SAVE_AS_ADVICE = 'Save the original workbook as "CSV UTF-8" or as XLSX.';

const CAUSE_MESSAGES: Record<ImportCause, string> = {
  fileTooLarge: `The file is over the limit of ${MAX_IMPORT_BYTES / 1e6} MB, or unpacks to ten times that. Split it.`,
  tooManyRows: `The file is over the limit of ${MAX_IMPORT_ROW_COUNT} rows, empty rows included. Split it.`,
  notUtf8: `The file is neither UTF-8 text nor an XLSX workbook without a password. ${SAVE_AS_ADVICE}`,
  unreadableWorkbook: `The file is damaged or is not an XLSX workbook. ${SAVE_AS_ADVICE}`,
  missingHeader: 'No row near the top is the header. A CSV file needs commas, semicolons or tabs between columns.',
  multipleSheets: 'Each of these sheets has the header. Put the rows on one sheet.',
  noRows: 'The file has no row below its header.',
  missingColumn: 'The header lacks this column.',
  duplicateColumn: 'The header has this column more than once.',
  invalidQuotes: 'A quoted value is not closed, or has text after its closing quote.',
  extraCell: 'The row has more cells than the header. Quote each value that contains the delimiter.',
  missingValue: 'The cell is empty.',
  valueTooLong: `The value is over the limit of ${MAX_NAME_LENGTH} characters.`,
  lostCharacters: `Characters were lost when the file was saved in an encoding other than UTF-8. ${SAVE_AS_ADVICE}`,
  notDevanagari: 'The value is not Unicode Hindi: it is in a legacy font such as Kruti Dev, or was wrongly decoded.',
  invalidName: 'The value is a spreadsheet formula or error, or contains a control character.',
  invalidCode: 'The code is not a whole number of at most 9 digits.',
  invalidCoordinate: 'The value is not decimal degrees within India. Check that the two columns are not swapped.',
  conflictingValue: 'An earlier row gives the same area another value.',
  parentChanged: 'An area in this row is stored under another parent, and an import does not move areas.',
};

function formatProblem({ row, column, cause, value, expected }: ImportProblem): string {
  const location = [row === null ? 'File' : `Row ${row}`, column, value && JSON.stringify(value)];
  const message = `${location.filter(Boolean).join(', ')}: ${CAUSE_MESSAGES[cause]}`;
  return expected ? `${message} Expected ${JSON.stringify(expected)}.` : message;
}

function formatTotals({ recordType, createdCount, changedCount, unchangedCount }: ImportTotals): string {
  return `${recordType}: ${createdCount} created, ${changedCount} changed, ${unchangedCount} unchanged`;
}

export function formatImportReport(report: ImportReport): string {
  const { totals, problems, problemCount, refusedRowCount, isApplied } = report;
  if (problemCount === 0) {
    return [...totals.map(formatTotals), isApplied ? 'Import complete.' : 'Dry run: nothing was written.'].join('\n');
  }
  const summary = `Problems: ${problemCount} (${problems.length} listed). Refused rows: ${refusedRowCount}.`;
  return [...problems.map(formatProblem), `${summary} Nothing was written.`].join('\n');
}
