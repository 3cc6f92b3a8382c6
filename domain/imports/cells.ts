import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../limits';
import type { ImportCause } from './report';

// Each schema parses the trimmed text of one cell. The message of each zod issue is an ImportCause.

export function failWith(cause: ImportCause): { error: ImportCause; abort: true } {
  return { error: cause, abort: true };
}

export const requiredCellSchema = z.string().min(1, failWith('missingValue'));

export const nameCellSchema = requiredCellSchema
  .max(MAX_NAME_LENGTH, failWith('valueTooLong'))
  // Excel's plain "CSV" format writes "?" for each character outside the Windows code page.
  .regex(/^[^?\ufffd]*$/, failWith('lostCharacters'))
  // UTF-8 that was decoded as Windows-1252 and saved again, as when Excel opens a CSV file without a byte-order mark.
  .refine((text) => !/[àÂÃ][\u0080-\u00bf]|â€/.test(text), failWith('notDevanagari'))
  // A leading "#" is a formula error such as #N/A, and a leading "=" is the formula itself.
  .regex(/^[^#=]/, failWith('invalidName'))
  .regex(/^[^\x00-\x1f\x7f]*$/, failWith('invalidName'));

// Text in a legacy font such as Kruti Dev holds no Devanagari code point.
export const hindiNameCellSchema = nameCellSchema.regex(/[\u0900-\u097f]/, failWith('notDevanagari'));

/** A whole number, also as number formats show it: "0086", "86.00", "293,961" and "2,93,961". */
export const codeCellSchema = requiredCellSchema
  .regex(/^(\d{1,9}|\d{1,3}(,\d{2,3})?,\d{3})(\.00?)?$/, failWith('invalidCode'))
  .transform((text) => String(Number(text.replace(/,/g, ''))));

/** Decimal degrees. A comma is a decimal separator, because no coordinate reaches 1,000. */
function createDegreesCellSchema(minDegrees: number, maxDegrees: number): z.ZodType<number, string> {
  const failure = failWith('invalidCoordinate');
  return requiredCellSchema
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number(failure).min(minDegrees, failure).max(maxDegrees, failure));
}

// The bounds of India, which also refuse swapped columns and 0,0.
export const latitudeCellSchema = createDegreesCellSchema(6, 38);
export const longitudeCellSchema = createDegreesCellSchema(68, 98);

export const yesNoCellSchema = z.stringbool({
  truthy: ['yes', 'y', 'true', '1', 'हाँ', 'हां'],
  falsy: ['no', 'n', 'false', '0', 'नहीं'],
  ...failWith('invalidYesNo'),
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
