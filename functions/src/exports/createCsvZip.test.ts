import { hash } from 'node:crypto';
import { Readable } from 'node:stream';

import { unzipSync } from 'fflate';
import Papa from 'papaparse';

import { createCsvZip } from './createCsvZip';

function zipNotes(notes, maxByteCount = Infinity) {
  const rows = Readable.from(notes).map((note) => [note]);
  return createCsvZip([{ name: 'notes.csv', headings: ['Note'], rows }], maxByteCount);
}

async function getCsvText(notes) {
  return Buffer.from(unzipSync(await zipNotes(notes))['notes.csv']).toString();
}

async function getParsedNotes(notes) {
  const { data } = Papa.parse(await getCsvText(notes), { header: true, delimiter: ',', skipEmptyLines: true });
  return data.map((row) => row.Note);
}

describe('createCsvZip', () => {
  it('writes a byte order mark and the headings for a file without rows', async () => {
    expect(await getCsvText([])).toBe('\uFEFFNote\r\n');
  });

  it('keeps Hindi, quotes, commas and line breaks in one cell', async () => {
    const notes = ['नाली "जाम" है,\nस्कूल के पास'];

    expect(await getParsedNotes(notes)).toEqual(notes);
  });

  it.each(['=1+1', '+A1', '-A1', '@SUM(A1)', '=HYPERLINK(A1,\nA2)'])('escapes the formula %j', async (formula) => {
    expect(await getParsedNotes([formula])).toEqual([`'${formula}`]);
  });

  it.each([499, 500, 501, 1500])('keeps all of %d rows in order across chunks', async (rowCount) => {
    const notes = Array.from({ length: rowCount }, (_, index) => `पंक्ति ${index}`);

    expect(await getParsedNotes(notes)).toEqual(notes);
  });

  it('stops reading at maxByteCount and names the number of rows that fitted', async () => {
    function* generateEndlessNotes() {
      for (let index = 0; ; index += 1) yield hash('md5', String(index));
    }

    const { details } = await zipNotes(generateEndlessNotes(), 100_000).catch((error) => error);

    // A digest compresses to about 20 bytes, so about 5,000 rows fit.
    expect(details).toEqual({ reason: 'tooManyRows', limit: 5000 });
  });
});
