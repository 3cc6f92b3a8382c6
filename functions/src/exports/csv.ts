import Papa from 'papaparse';

/** Without it Excel reads a CSV in the system's code page, which garbles Hindi. */
const BYTE_ORDER_MARK = '\uFEFF';
const ROWS_PER_CHUNK = 500;

// Papa's default pattern misses a formula that spans several lines.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export type Cell = string | number | null;

interface CsvChunk {
  text: string;
  rowCount: number;
}

function createChunk(rows: Cell[][]): CsvChunk {
  return { text: `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`, rowCount: rows.length };
}

/** Yields a CSV file in chunks, so that the rows are never all in memory. */
export async function* generateCsv(headings: string[], rows: AsyncIterable<Cell[]>): AsyncGenerator<CsvChunk> {
  yield { text: BYTE_ORDER_MARK + createChunk([headings]).text, rowCount: 0 };

  const pendingRows: Cell[][] = [];
  for await (const row of rows) {
    pendingRows.push(row);
    if (pendingRows.length === ROWS_PER_CHUNK) yield createChunk(pendingRows.splice(0));
  }
  if (pendingRows.length > 0) yield createChunk(pendingRows);
}
