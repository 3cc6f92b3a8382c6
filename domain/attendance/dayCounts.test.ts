import fc from 'fast-check';

import { isPostedOn, listMonthDates } from './calendar';
import { countGpDays, getAttendanceRatePct } from './dayCounts';
import { getMonthAttendance } from './dayStatus';

const month = '2026-03';
const posting = { userId: 'user-1', districtId: 'district-1', startDate: '2026-01-01', endDate: null };
const march = { month, today: '2026-04-01', postings: [posting], holidays: [] };

it('sums the expected days of a supervisor of the whole month (26) and one who joined on the 16th (14)', () => {
  const postings = [posting, { ...posting, userId: 'user-2', startDate: '2026-03-16' }];

  expect(countGpDays({ ...march, postings })).toEqual({ presentDayCount: 0, expectedDayCount: 40 });
});

it('leaves out a present day that is declared a holiday afterwards', () => {
  const presentCountByDate = { '2026-03-02': 1, '2026-03-03': 1 };
  const holidays = [{ date: '2026-03-03', districtId: null, isArchived: false }];

  expect(countGpDays({ ...march, holidays, presentCountByDate })).toEqual({ presentDayCount: 1, expectedDayCount: 25 });
});

it("equals the sum of the supervisors' own calendars", () => {
  const anyDate = fc.constantFrom(...listMonthDates(month));
  const anySupervisor = fc.record({
    startDate: anyDate,
    endDate: fc.option(anyDate),
    scanDates: fc.uniqueArray(anyDate),
  });
  const anyHoliday = fc.record({
    date: anyDate,
    districtId: fc.constantFrom(null, 'district-1', 'district-2'),
    isArchived: fc.boolean(),
  });

  const property = fc.property(
    fc.array(anySupervisor),
    fc.array(anyHoliday),
    anyDate,
    (supervisors, holidays, today) => {
      const postings = supervisors.map((supervisor, index) => ({ ...posting, ...supervisor, userId: `user-${index}` }));
      const presentCountByDate = {};
      const expected = { presentDayCount: 0, expectedDayCount: 0 };
      for (const ownPosting of postings) {
        const presentDates = ownPosting.scanDates.filter((date) => date <= today && isPostedOn(ownPosting, date));
        const calendar = getMonthAttendance(month, { postings: [ownPosting], holidays, presentDates, asOfDate: today });
        for (const date of presentDates) presentCountByDate[date] = (presentCountByDate[date] ?? 0) + 1;
        expected.presentDayCount += calendar.presentDayCount;
        expected.expectedDayCount += calendar.expectedDayCount;
      }

      expect(countGpDays({ month, today, postings, holidays, presentCountByDate })).toEqual(expected);
    },
  );
  fc.assert(property, { seed: 1 });
});

it.each([
  [13, 26, 50],
  [0, 0, null],
])('gives %i of %i days the rate %p', (presentDayCount, expectedDayCount, expectedRate) => {
  expect(getAttendanceRatePct({ presentDayCount, expectedDayCount })).toBe(expectedRate);
});
