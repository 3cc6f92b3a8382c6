import { dateCellSchema } from './dateCell';

it.each([
  '2026-03-02',
  '2026/3/2',
  '02/03/2026',
  '2-3-2026',
  '02.03.26',
  '2-Mar-26',
  '2 MARCH 2026',
  'March 2, 2026',
  '02/03/2026 00:00:00',
])('reads "%s" as 2 March 2026', (text) => {
  expect(dateCellSchema.parse(text)).toBe('2026-03-02');
});

it.each([
  ['a month-first date', '03/26/2026'],
  ['a day that the month lacks', '29/02/2026'],
  ['a date without its year', '2 March'],
  ['a spreadsheet serial number', '46083'],
  ['a mistyped year', '02/03/226'],
])('refuses %s', (_title, text) => {
  expect(dateCellSchema.safeParse(text).error.issues).toMatchObject([{ message: 'invalidDate' }]);
});
