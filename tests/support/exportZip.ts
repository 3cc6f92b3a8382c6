import { unzipSync } from 'fflate';
import Papa from 'papaparse';

/** Returns the text of each file in a zip by its name, byte order mark included. */
export function unzipTexts(zipBase64: string): Record<string, string> {
  const files = Object.entries(unzipSync(Buffer.from(zipBase64, 'base64')));
  return Object.fromEntries(files.map(([name, bytes]) => [name, Buffer.from(bytes).toString()]));
}

/** Returns the rows of each CSV file in a zip by its name. A row's keys are the headings. */
export function parseExportZip(zipBase64: string): Record<string, Record<string, string>[]> {
  const files = Object.entries(unzipTexts(zipBase64));
  return Object.fromEntries(
    files.map(([name, text]) => [
      name,
      Papa.parse<Record<string, string>>(text, { header: true, delimiter: ',', skipEmptyLines: true }).data,
    ]),
  );
}
