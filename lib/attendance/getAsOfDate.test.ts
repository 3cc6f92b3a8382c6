import { getAsOfDate } from './getAsOfDate';

beforeAll(() => jest.useFakeTimers({ now: new Date('2026-03-20T03:00:00Z') }));

it.each([
  ['today for live records', 'live', '2026-03-10T03:00:00Z', '2026-03-20'],
  ['the date of the last update for stored records', 'offline', '2026-03-10T03:00:00Z', '2026-03-10'],
  ['a date before every record when nothing is stored', 'offline', null, '1970-01-01'],
])('returns %s', (_title, status, updatedAt, expectedDate) => {
  expect(getAsOfDate({ status, updatedAt })).toBe(expectedDate);
});
