import { strToU8, zipSync } from 'fflate';
import { z } from 'zod';

import { allowEmptyCell, codeCellSchema, hindiNameCellSchema, latitudeCellSchema } from '@/domain/imports/cells';

import { readTable } from './readTable';

const rowSchema = z.object({
  gp_code: codeCellSchema,
  gp_name_hi: hindiNameCellSchema,
  latitude: allowEmptyCell(latitudeCellSchema),
});

const HEADER = 'gp_code,gp_name_hi,latitude';
const CLEAN_CSV = `${HEADER}\n101,मोही,25.05\n102,एमड़ी,\n`;
const CLEAN_SHEET = [HEADER.split(','), [101, 'मोही', 25.05], [102, 'एमड़ी']];
const CLEAN_VALUES = [
  { gp_code: '101', gp_name_hi: 'मोही', latitude: 25.05 },
  { gp_code: '102', gp_name_hi: 'एमड़ी', latitude: null },
];

function createSheetXml(rows) {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((value, columnIndex) => {
      const address = `${'ABCDE'[columnIndex]}${rowIndex + 1}`;
      if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
      return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
    });
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

function createWorkbook(rowsBySheetName) {
  const names = Object.keys(rowsBySheetName);
  const sheetType = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';
  const sheets = names.map((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="${name}"/>`);
  const links = names.map((name) => `<Relationship Id="${name}" Type="${sheetType}" Target="worksheets/${name}.xml"/>`);
  const entries = [
    ['xl/workbook.xml', `<workbook><sheets>${sheets.join('')}</sheets></workbook>`],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${links.join('')}</Relationships>`],
    ...names.map((name) => [`xl/worksheets/${name}.xml`, createSheetXml(rowsBySheetName[name])]),
  ];
  return zipSync(Object.fromEntries(entries.map(([path, xml]) => [path, strToU8(xml)])));
}

function readContent(content) {
  return readTable(Buffer.from(content), rowSchema);
}

describe('readTable', () => {
  it.each([
    ['no oddity', CLEAN_CSV],
    ['a byte-order mark', `\ufeff${CLEAN_CSV}`],
    ['CRLF line endings', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['semicolons and decimal commas', CLEAN_CSV.replaceAll(',', ';').replace('.', ',')],
    ['a header in other case and spacing', CLEAN_CSV.replace(HEADER, ' GP Code ,GP-Name (HI),LATITUDE')],
    ['columns in another order', 'latitude,gp_name_hi,gp_code\n25.05,मोही,101\n,एमड़ी,102'],
    ['an extra column', `S.No.,${HEADER}\n1,101,मोही,25.05\n2,102,एमड़ी,`],
    ['a title with commas above semicolon rows', `GPs, Rajsamand, 2026\n\n${CLEAN_CSV.replaceAll(',', ';')}`],
    ['empty rows', `${HEADER}\n\n101,मोही,25.05\n,,\n102,एमड़ी,\n\n`],
    ['padded cells', CLEAN_CSV.replace('मोही', ' मोही\u00a0')],
    ['XLSX with codes stored as numbers', createWorkbook({ Areas: CLEAN_SHEET })],
    ['XLSX with a cover sheet', createWorkbook({ Cover: [['Read me']], Areas: CLEAN_SHEET })],
  ])('gives the clean result for a file with %s', async (_description, content) => {
    const { rows, problems } = await readContent(content);

    expect({ values: rows.map((row) => row.values), problems }).toEqual({ values: CLEAN_VALUES, problems: [] });
  });

  it.each([
    ['CSV', `Title\n\n${HEADER}\n101,मोही,\n\nx,मोही,`],
    ['XLSX', createWorkbook({ Areas: [[], ['Title'], HEADER.split(','), [101, 'मोही'], [], ['x', 'मोही']] })],
  ])('locates a bad cell of a %s file by the row number that a spreadsheet shows', async (_format, content) => {
    const { problems } = await readContent(content);

    expect(problems).toEqual([{ row: 6, column: 'gp_code', cause: 'invalidCode', value: 'x' }]);
  });

  it('refuses a row with more cells than the header', async () => {
    const { problems } = await readContent(`${HEADER}\n101,मोही,25,05`);

    expect(problems).toMatchObject([{ row: 2, cause: 'extraCell', value: '05' }]);
  });

  it('reads a file at the row limit', async () => {
    const { rows } = await readContent(`${HEADER}\n${'1,क,\n'.repeat(100_000)}`);

    expect(rows.length).toBe(100_000);
  });

  it.each([
    ['UTF-16 text', Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le'), { cause: 'notUtf8' }],
    ['Windows-1252 text', Buffer.from(`${HEADER}\n101,Mohé,`, 'latin1'), { cause: 'notUtf8' }],
    ['an empty file', '', { cause: 'missingHeader' }],
    ['a file of another kind', 'date,name\n2026-01-26,Republic Day', { cause: 'missingHeader' }],
    ['a header without rows', `${HEADER}\n`, { cause: 'noRows' }],
    ['a misspelt column', CLEAN_CSV.replace('latitude', 'lat'), { cause: 'missingColumn', column: 'latitude' }],
    ['a repeated column', `${HEADER},GP code\n1,क,,2`, { cause: 'duplicateColumn', column: 'gp_code' }],
    ['an unclosed quote', CLEAN_CSV.replace('मोही', '"मोही'), { cause: 'invalidQuotes', row: 2 }],
    ['a truncated workbook', createWorkbook({ Areas: CLEAN_SHEET }).slice(0, 200), { cause: 'unreadableWorkbook' }],
    ['rows on two sheets', createWorkbook({ A: CLEAN_SHEET, B: CLEAN_SHEET }), { cause: 'multipleSheets' }],
    ['a file past the size limit', Buffer.alloc(10_000_001), { cause: 'fileTooLarge' }],
    ['a file past the row limit', `${HEADER}\n${'1,क,\n'.repeat(100_001)}`, { cause: 'tooManyRows' }],
  ])('refuses %s and names the cause', async (_description, content, problem) => {
    await expect(readContent(content)).rejects.toMatchObject({ problems: [problem] });
  });
});
