import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../limits';
import type { ImportCause } from './report';

// Each schema parses the trimmed text of one cell. The message of each zod issue is an ImportCause.

export function createIssueParams(cause: ImportCause): { error: ImportCause; abort: true } {
  return { error: cause, abort: true };
}

export const requiredCellSchema = z.string().min(1, createIssueParams('missingValue'));

export const nameCellSchema = requiredCellSchema
  .max(MAX_NAME_LENGTH, createIssueParams('valueTooLong'))
  // Excel's plain "CSV" format writes "?" for each character outside the Windows code page.
  .regex(/^[^?\ufffd]*$/, createIssueParams('lostCharacters'))
  // UTF-8 that was decoded as Windows-1252 and saved again, as when Excel opens a CSV file without a byte-order mark.
  .refine((text) => !/[àÂÃ][\u0080-\u00bf]|â€/.test(text), createIssueParams('notDevanagari'))
  // A leading "#" is a formula error such as #N/A, and a leading "=" is the formula itself.
  .regex(/^[^#=]/, createIssueParams('invalidName'))
  .regex(/^[^\x00-\x1f\x7f]*$/, createIssueParams('invalidName'));

// Text in a legacy font such as Kruti Dev holds no Devanagari code point.
export const hindiNameCellSchema = nameCellSchema.regex(/[\u0900-\u097f]/, createIssueParams('notDevanagari'));

/** A whole number, also as number formats show it: "0086", "86.00", "293,961" and "2,93,961". */
export const codeCellSchema = requiredCellSchema
  .regex(/^(\d{1,9}|\d{1,3}(,\d{2,3})?,\d{3})(\.00?)?$/, createIssueParams('invalidCode'))
  .transform((text) => String(Number(text.replace(/,/g, ''))));

/** Decimal degrees. A comma is a decimal separator, because no coordinate reaches 1,000. */
function createDegreesCellSchema(minDegrees: number, maxDegrees: number): z.ZodType<number, string> {
  const issueParams = createIssueParams('invalidCoordinate');
  return requiredCellSchema
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number(issueParams).min(minDegrees, issueParams).max(maxDegrees, issueParams));
}

// The bounds of India, which also refuse swapped columns and 0,0.
export const latitudeCellSchema = createDegreesCellSchema(6, 38);
export const longitudeCellSchema = createDegreesCellSchema(68, 98);

export const yesNoCellSchema = z.stringbool({
  truthy: ['yes', 'y', 'true', '1', 'हाँ', 'हां'],
  falsy: ['no', 'n', 'false', '0', 'नहीं'],
  ...createIssueParams('invalidYesNo'),
});

/** Returns a schema that parses an empty cell as null, and any other with `cellSchema`. */
export function allowEmptyCell<Value>(cellSchema: z.ZodType<Value, string>): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((text) => text || null)
    .pipe(cellSchema.nullable());
}

/** Like `allowEmptyCell`, and the header may leave the column out. */
export function allowMissingColumn<Value>(
  cellSchema: z.ZodType<Value, string>,
): z.ZodType<Value | null, string | undefined> {
  return allowEmptyCell(cellSchema).prefault('');
}
