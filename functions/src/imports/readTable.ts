import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import readExcelFile, { type CellValue } from 'read-excel-file/node';
import type { z } from 'zod';

import { createProblem, UnreadableFileError } from '@/domain/imports/report';
import {
  findHeaderIndex,
  HEADER_SEARCH_ROW_COUNT,
  listRequiredColumns,
  parseTable,
  type Sheet,
  type Table,
} from '@/domain/imports/table';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@/domain/limits';

const CSV_DELIMITERS = [',', ';', '\t'];
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
// A workbook at the row limit unpacks to about 50 MB of XML.
const MAX_UNPACKED_WORKBOOK_BYTES = 10 * MAX_IMPORT_BYTES;

function decodeUtf8(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UnreadableFileError(createProblem('notUtf8'));
  }
}

function readCsvSheet(bytes: Buffer, columns: string[]): Sheet {
  // Papa Parse takes one line ending per file, and a file that was appended to can have several.
  const text = decodeUtf8(bytes).replace(/\r\n?/g, '\n').trimEnd();
  // Papa Parse's own guess is misled by a title row and by decimal commas; the header is not.
  const delimiter = CSV_DELIMITERS.find((candidate) => {
    const { data } = Papa.parse<string[]>(text, { delimiter: candidate, preview: HEADER_SEARCH_ROW_COUNT });
    return findHeaderIndex(data, columns) >= 0;
  });
  if (!delimiter) return [];

  // One row past the limit is enough for parseTable to refuse the file.
  const preview = HEADER_SEARCH_ROW_COUNT + MAX_IMPORT_ROW_COUNT + 1;
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, preview });
  const [quoteError] = errors;
  if (quoteError) throw new UnreadableFileError(createProblem('invalidQuotes', { row: (quoteError.row ?? 0) + 1 }));
  return data;
}

/** Sums the sizes in the zip directory, without unpacking an entry. */
function getUnpackedByteCount(bytes: Buffer): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: (entry) => {
      byteCount += entry.originalSize;
      return false;
    },
  });
  return byteCount;
}

function formatCell(value: CellValue | null): string {
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
}

async function readWorkbook(bytes: Buffer): Promise<{ name: string; sheet: Sheet }[]> {
  try {
    if (getUnpackedByteCount(bytes) > MAX_UNPACKED_WORKBOOK_BYTES) {
      throw new UnreadableFileError(createProblem('fileTooLarge'));
    }
    const worksheets = await readExcelFile(bytes);
    return worksheets.map(({ sheet, data }) => ({ name: sheet, sheet: data.map((cells) => cells.map(formatCell)) }));
  } catch (error) {
    throw error instanceof UnreadableFileError ? error : new UnreadableFileError(createProblem('unreadableWorkbook'));
  }
}

async function readXlsxSheet(bytes: Buffer, columns: string[]): Promise<Sheet> {
  const worksheets = await readWorkbook(bytes);
  const matches = worksheets.filter(({ sheet }) => findHeaderIndex(sheet, columns) >= 0);
  if (matches.length > 1) {
    const sheetNames = matches.map(({ name }) => name).join(', ');
    throw new UnreadableFileError(createProblem('multipleSheets', { value: sheetNames }));
  }
  return matches[0]?.sheet ?? [];
}

/** Reads a CSV or XLSX file with the columns of `rowSchema`. Throws UnreadableFileError when no row can be read. */
export async function readTable<RowSchema extends z.ZodObject>(
  bytes: Buffer,
  rowSchema: RowSchema,
): Promise<Table<z.output<RowSchema>>> {
  if (bytes.length > MAX_IMPORT_BYTES) throw new UnreadableFileError(createProblem('fileTooLarge'));

  const columns = listRequiredColumns(rowSchema);
  const isWorkbook = bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  const sheet = isWorkbook ? await readXlsxSheet(bytes, columns) : readCsvSheet(bytes, columns);
  return parseTable(sheet, rowSchema);
}
