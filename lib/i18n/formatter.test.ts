import './i18n';

import { createFormatter } from './formatter';

const english = createFormatter('en');
const hindi = createFormatter('hi');

// 21 January 2027, 09:40 at +05:30.
beforeAll(() => jest.useFakeTimers({ now: new Date('2027-01-21T04:10:00Z') }));

it('groups digits in lakhs', () => {
  expect(english.formatNumber(120_000)).toBe('1,20,000');
});

it('names the part of the day in a Hindi time', () => {
  expect(hindi.formatTime('2027-01-21T04:10:00Z')).toBe('सुबह 9:40');
});

it('dates a late UTC evening on the next day', () => {
  expect(english.formatDate('2027-01-13T19:00:00Z')).toBe('14 January');
});

it('adds the year to a date of another year', () => {
  expect(hindi.formatDate('2026-12-30')).toBe('30 दिसंबर 2026');
});

it.each([
  ['2027-01-21T04:09:30Z', 'Just now'],
  ['2027-01-21T04:09:00Z', '1 minute ago'],
  ['2027-01-21T02:00:00Z', '2 hours ago'],
  ['2027-01-20T18:00:00Z', 'Yesterday'],
  ['2027-01-14T04:10:00Z', '14 January'],
])('gives the age of %s as "%s"', (instant, expected) => {
  expect(english.formatAge(instant)).toBe(expected);
});

it.each([
  [350.4, '350 m'],
  [1240, '1.2 km'],
])('gives %d metres as "%s"', (distanceM, expected) => {
  expect(english.formatDistance(distanceM)).toBe(expected);
});

it('labels an area with its type and its Hindi name', () => {
  expect(hindi.formatAreaLabel('gp', { name: 'Mohi', nameHi: 'मोही' })).toBe('ग्राम पंचायत मोही');
});

it.each([
  ['2027-01-21T14:29:00Z', 'शाम 7:59'],
  ['2027-01-21T14:30:00Z', 'रात 8:00'],
])('names the Hindi day period of %s', (instant, expected) => {
  expect(hindi.formatTime(instant)).toBe(expected);
});
