import { accountRowSchema } from './accountRows';
import { areaRowSchema } from './areaRows';
import { holidayRowSchema } from './holidayRows';
import { removeRepeatedRows } from './rows';
import { siteRowSchema } from './siteRows';
import { parseTable } from './table';
import { EXAMPLE_ROWS } from './templates';

function parseLines(rowSchema, ...lines) {
  return parseTable(
    lines.map((line) => line.split(',')),
    rowSchema,
  );
}

describe.each([
  ['areas', areaRowSchema],
  ['accounts', accountRowSchema],
  ['sites', siteRowSchema],
  ['holidays', holidayRowSchema],
])('the template of %s', (kind, rowSchema) => {
  const example = EXAMPLE_ROWS[kind];

  it('has every column', () => {
    expect(Object.keys(example)).toEqual(Object.keys(rowSchema.shape));
  });

  it('has valid examples', () => {
    expect(parseTable([Object.keys(example), Object.values(example)], rowSchema).problems).toEqual([]);
  });
});

describe('an optional column', () => {
  it('is empty when the header leaves it out', () => {
    const { rows } = parseLines(holidayRowSchema, 'date,name,remarks', '26/01/2026,Republic Day,national');

    expect(rows[0].values).toEqual({ date: '2026-01-26', name: 'Republic Day', name_hi: null, district_code: null });
  });

  it('is reported when another heading resembles it', () => {
    expect(() => parseLines(holidayRowSchema, 'date,name,District', '26/01/2026,Fair,112')).toThrow('missingColumn');
  });
});

it('does not take a title that names one column for the header', () => {
  const { rows } = parseLines(holidayRowSchema, 'Date,08/01/2026', 'date,name', '26/01/2026,Republic Day');

  expect(rows).toMatchObject([{ rowNumber: 3 }]);
});

it.each([
  ['1,Well,,74,', 'latitude', 'missingValue'],
  ['1,Well,25,74,5', 'radius_m', 'invalidRadius'],
  ['1,Well,25,74,50.5', 'radius_m', 'invalidRadius'],
])('refuses the site row "%s" for its %s', (line, column, cause) => {
  const { problems } = parseLines(siteRowSchema, 'gp_code,name,latitude,longitude,radius_m', line);

  expect(problems).toMatchObject([{ row: 2, column, cause }]);
});

describe('removeRepeatedRows', () => {
  const parseAccounts = (...lines) =>
    removeRepeatedRows(parseLines(accountRowSchema, 'official_id,name,role', ...lines), (row) => row.official_id);

  it('keeps one of two equal rows', () => {
    expect(parseAccounts('smd.one,Asha,smd', 'SMD.One,Asha,SMD')).toMatchObject({
      rows: [{ rowNumber: 2 }],
      problems: [],
    });
  });

  it('refuses a row that gives an ID to a second person', () => {
    expect(parseAccounts('smd.one,Asha,smd', 'smd.one,Usha,smd').problems).toEqual([
      { row: 3, column: 'name', cause: 'conflictingValue', value: 'Usha', expected: 'Asha' },
    ]);
  });
});
