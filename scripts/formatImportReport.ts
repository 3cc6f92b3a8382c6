import type { ImportCause, ImportProblem, ImportReport, ImportTotals, PlannedRecord } from '@/domain/imports/report';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT, MAX_NAME_LENGTH } from '@/domain/limits';
import { MAX_SITE_RADIUS_M, MIN_SITE_RADIUS_M } from '@/domain/sites/site';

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
  invalidRadius: `The value is not a whole number of metres from ${MIN_SITE_RADIUS_M} to ${MAX_SITE_RADIUS_M}.`,
  invalidDate: 'The value is not a date such as 26/01/2026 (day first), 26 Jan 2026 or 2026-01-26.',
  invalidOfficialId: 'The ID is not 3 to 40 Latin letters and digits, with single ".", "_" or "-" between them.',
  invalidRole: 'The role is not supervisor, VDO, BDO, CEO or SMD.',
  invalidYesNo: 'The value is not yes or no.',
  conflictingValue: 'An earlier row gives the same record another value.',
  parentChanged: 'An area in this row is stored under another parent, and an import does not move areas.',
  unknownArea: 'No active area has this code. Import the areas first.',
  areaMismatch: "The account's area is not inside this area. Leave the codes below the role's level empty.",
  unknownContractor: "No contractor of the account's district has this registration number.",
  ambiguousSite: 'The GP has several active sites with this name. Rename one in the app.',
  notForRole: 'Only a CEO or SMD can be an administrator, and only a supervisor can have a contractor.',
  stateAdministrator: 'An import does not remove a state administrator. Change the account in the app.',
  outsideArea: "The area is outside the administrator's district.",
  roleNotAllowed: 'Only a state administrator can give this role.',
  accountNotAllowed: "The ID belongs to a CEO, an SMD or an account outside the administrator's district.",
};

function formatProblem({ row, column, cause, value, expected }: ImportProblem): string {
  const location = [row === null ? 'File' : `Row ${row}`, column, value && JSON.stringify(value)];
  const message = `${location.filter(Boolean).join(', ')}: ${CAUSE_MESSAGES[cause]}`;
  return expected ? `${message} Expected ${JSON.stringify(expected)}.` : message;
}

function formatTotals({ recordType, createdCount, changedCount, unchangedCount }: ImportTotals): string {
  return `${recordType}: ${createdCount} created, ${changedCount} changed, ${unchangedCount} unchanged`;
}

function formatChanges({ label, changes }: PlannedRecord): string[] {
  return changes.map(
    ({ column, before, after }) => `${label}, ${column}: ${JSON.stringify(before)} -> ${JSON.stringify(after)}`,
  );
}

export function formatImportReport(report: ImportReport): string {
  const { totals, records, problems, problemCount, refusedRowCount, isApplied } = report;
  if (problemCount === 0) {
    const outcome = isApplied ? 'Import complete.' : 'Dry run: nothing was written.';
    return [...records.flatMap(formatChanges), ...totals.map(formatTotals), outcome].join('\n');
  }
  const summary = `Problems: ${problemCount} (${problems.length} listed). Refused rows: ${refusedRowCount}.`;
  return [...problems.map(formatProblem), `${summary} Nothing was written.`].join('\n');
}
