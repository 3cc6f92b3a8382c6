import { codeCellSchema, hindiNameCellSchema, latitudeCellSchema, nameCellSchema } from './cells';

function getCauses(schema, text) {
  return schema.safeParse(text).error?.issues.map((issue) => issue.message);
}

describe('codeCellSchema', () => {
  it.each([
    ['0086', '86'],
    ['86.0', '86'],
    ['293,961', '293961'],
    ['2,93,961.00', '293961'],
  ])('reads "%s" as %s', (text, code) => {
    expect(codeCellSchema.parse(text)).toBe(code);
  });

  it.each(['2.94E+05', '86.5', '86,00', '33.000', '-86', '8/6', '1234567890'])('refuses "%s"', (text) => {
    expect(getCauses(codeCellSchema, text)).toEqual(['invalidCode']);
  });
});

describe('nameCellSchema', () => {
  it.each([
    ['an empty cell', '', 'missingValue'],
    ['101 characters', 'a'.repeat(101), 'valueTooLong'],
    ['a formula error', '#N/A', 'invalidName'],
    ['UTF-8 that was decoded as Windows-1252', 'à¤®à¥‹à¤¹à¥€', 'notDevanagari'],
    ['a control character', 'Mohi\u0000', 'invalidName'],
  ])('refuses %s', (_description, text, cause) => {
    expect(getCauses(nameCellSchema, text)).toEqual([cause]);
  });
});

describe('hindiNameCellSchema', () => {
  it.each([
    ["the question marks of Excel's plain CSV", '????', 'lostCharacters'],
    ['a replacement character', 'मो\ufffdी', 'lostCharacters'],
    ['UTF-8 that was decoded as Windows-1252', 'à¤®à¥‹à¤¹à¥€', 'notDevanagari'],
    ['text in the Kruti Dev font', 'eksgh', 'notDevanagari'],
  ])('refuses %s', (_description, text, cause) => {
    expect(getCauses(hindiNameCellSchema, text)).toEqual([cause]);
  });
});

describe('latitudeCellSchema', () => {
  it.each(['73.94', '0', 'n/a', '25°03′'])('refuses "%s"', (text) => {
    expect(getCauses(latitudeCellSchema, text)).toEqual(['invalidCoordinate']);
  });
});
