import {
  addCalendarDays,
  addCalendarMonths,
  addDaysToInstant,
  correctCaptureTime,
  countCalendarDays,
  getCalendarDate,
  getCalendarMonth,
  getStartOfDate,
} from './time';

it.each([
  ['2026-03-31T18:29:59.999Z', '2026-03-31'],
  ['2026-03-31T18:30:00.000Z', '2026-04-01'],
])('dates %s as %s at +05:30', (instant, expectedDate) => {
  expect(getCalendarDate(instant)).toBe(expectedDate);
});

it('starts a month at midnight +05:30', () => {
  expect(getCalendarMonth('2026-12-31T18:30:00.000Z')).toBe('2027-01');
});

it('starts a date at 18:30 UTC of the previous date', () => {
  expect(getStartOfDate('2026-04-01')).toBe('2026-03-31T18:30:00.000Z');
});

it('counts one calendar day between instants a minute apart across midnight', () => {
  expect(countCalendarDays('2026-03-31T18:29:00Z', '2026-03-31T18:30:00Z')).toBe(1);
});

it('adds days to an instant with an offset and returns UTC', () => {
  expect(addDaysToInstant('2026-02-25T05:30:00+05:30', 7)).toBe('2026-03-04T00:00:00.000Z');
});

it('adds calendar days across a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('subtracts calendar months across a year', () => {
  expect(addCalendarMonths('2026-01', -2)).toBe('2025-11');
});

describe('correctCaptureTime', () => {
  const now = new Date('2026-03-10T06:00:00Z');
  const sentAt = '2020-03-01T00:00:00Z';

  it.each([
    ['2 hours', '2020-02-29T22:00:00Z', '2026-03-10T04:00:00Z'],
    ['60 days', '2020-01-01T00:00:00Z', '2026-01-09T06:00:00Z'],
  ])('keeps an age of %s measured on a wrong device clock', (_age, capturedAt, expectedTime) => {
    expect(correctCaptureTime({ capturedAt, sentAt }, now)).toEqual(new Date(expectedTime));
  });

  it.each([
    ['after sentAt', '2020-03-01T00:00:01Z'],
    ['more than 60 days before sentAt', '2019-12-31T23:59:59Z'],
  ])('returns null for a capturedAt %s', (_title, capturedAt) => {
    expect(correctCaptureTime({ capturedAt, sentAt }, now)).toBeNull();
  });
});
