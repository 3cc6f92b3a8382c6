import { collectAreas } from './areaRows';

const MOHI_ROW = {
  district_code: '1',
  district_name: 'Rajsamand',
  district_name_hi: null,
  block_code: '1',
  block_name: 'Rajsamand',
  block_name_hi: null,
  gp_code: '1',
  gp_name: 'Mohi',
  gp_name_hi: null,
  latitude: 25.05,
  longitude: 73.94,
};

function collectRows(...overrides) {
  const rows = overrides.map((values, index) => ({ rowNumber: index + 2, values: { ...MOHI_ROW, ...values } }));
  return collectAreas(rows, new Map());
}

describe('collectAreas', () => {
  it('keeps a district, a block and a GP that share a code apart', () => {
    expect([...collectRows({}).fileAreas.keys()]).toEqual(['district-1', 'block-1', 'gp-1']);
  });

  it('keeps two GPs of one block that share a name', () => {
    expect(collectRows({}, { gp_code: '2' }).fileAreas.get('gp-2')).toMatchObject({ name: 'Mohi' });
  });

  it('reads a repeated row once', () => {
    expect(collectRows({}, {})).toEqual(collectRows({}));
  });

  it("takes a block's Hindi name from the one row that has it", () => {
    const { fileAreas } = collectRows({}, { gp_code: '2', block_name_hi: 'राजसमन्द' }, { gp_code: '3' });

    expect(fileAreas.get('block-1').nameHi).toBe('राजसमन्द');
  });

  it.each([
    ['block_name', 'Amet', 'Rajsamand'],
    ['block_code', '2', '1'],
    ['latitude', 26, '25.05'],
  ])('refuses a row that gives an area a second %s', (column, value, expected) => {
    const { problems } = collectRows({}, { [column]: value });

    expect(problems).toEqual([{ row: 3, column, cause: 'conflictingValue', value: String(value), expected }]);
  });

  it('refuses a latitude without a longitude', () => {
    const { problems } = collectRows({ longitude: null });

    expect(problems).toEqual([{ row: 2, column: 'longitude', cause: 'missingValue', value: null }]);
  });
});
