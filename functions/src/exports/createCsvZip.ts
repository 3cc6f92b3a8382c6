import { Zip, ZipDeflate } from 'fflate';

import { createRefusal } from '../core/refusal';
import { generateCsv, type Cell } from './csv';

export interface CsvFile {
  name: string;
  headings: string[];
  rows: AsyncIterable<Cell[]>;
}

/** Compresses rows as they arrive, so only the zip is held in memory. Refuses once it outgrows `maxByteCount`. */
export async function createCsvZip(files: CsvFile[], maxByteCount: number): Promise<Buffer> {
  const zipChunks: Uint8Array[] = [];
  let byteCount = 0;
  let rowCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    zipChunks.push(chunk);
    byteCount += chunk.length;
  });

  for (const { name, headings, rows } of files) {
    const entry = new ZipDeflate(name);
    zip.add(entry);
    for await (const chunk of generateCsv(headings, rows)) {
      entry.push(Buffer.from(chunk.text));
      if (byteCount > maxByteCount) {
        throw createRefusal('tooManyRows', `The zip exceeds ${maxByteCount} bytes after ${rowCount} rows`, {
          limit: rowCount,
        });
      }
      rowCount += chunk.rowCount;
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  return Buffer.concat(zipChunks);
}
