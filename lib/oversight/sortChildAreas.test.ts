import { sortChildAreas } from './sortChildAreas';

const rows = [
  { name: 'Mohi', nameHi: 'मोही', overdueCount: 2, resolutionRate: 80 },
  { name: 'Boraj', nameHi: 'बोरज', overdueCount: 2, resolutionRate: null },
  { name: 'Kelwa', nameHi: 'केलवा', overdueCount: 10, resolutionRate: 0 },
];

function getSortedNames(column, isDescending, language = 'en') {
  return sortChildAreas(rows, { column, isDescending }, language).map((row) => row.name);
}

it('sorts counts numerically, with ties in name order', () => {
  expect(getSortedNames('overdueCount', true)).toEqual(['Kelwa', 'Boraj', 'Mohi']);
});

it.each([
  [false, ['Kelwa', 'Mohi', 'Boraj']],
  [true, ['Mohi', 'Kelwa', 'Boraj']],
])('puts a null rate last when isDescending is %s', (isDescending, expectedNames) => {
  expect(getSortedNames('resolutionRate', isDescending)).toEqual(expectedNames);
});

it('sorts names in the alphabet of the language', () => {
  expect(getSortedNames('name', false, 'hi')).toEqual(['Kelwa', 'Boraj', 'Mohi']);
});
