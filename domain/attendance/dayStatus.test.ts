import { getMonthAttendance } from './dayStatus';

// March 2026 has 31 days. Its Sundays are the 1st, 8th, 15th, 22nd and 29th, which leaves 26 working days.
const posting = { districtId: 'district-1', startDate: '2026-01-01', endDate: null };

function createHoliday(date, overrides = {}) {
  return { date, districtId: null, isArchived: false, ...overrides };
}

function getMarch(overrides) {
  const defaults = { postings: [posting], holidays: [], presentDates: [], asOfDate: '2026-04-01' };
  return getMonthAttendance('2026-03', { ...defaults, ...overrides });
}

it.each([
  ['Sundays', 26, {}],
  ['a state holiday', 25, { holidays: [createHoliday('2026-03-03')] }],
  ['a holiday on a Sunday', 26, { holidays: [createHoliday('2026-03-08')] }],
  ['two holidays on one date', 25, { holidays: [createHoliday('2026-03-03'), createHoliday('2026-03-03')] }],
  ['a holiday of the district', 25, { holidays: [createHoliday('2026-03-03', { districtId: 'district-1' })] }],
  ['a holiday of another district', 26, { holidays: [createHoliday('2026-03-03', { districtId: 'district-2' })] }],
  ['an archived holiday', 26, { holidays: [createHoliday('2026-03-03', { isArchived: true })] }],
  ['joining on the 16th', 14, { postings: [{ ...posting, startDate: '2026-03-16' }] }],
  ['leaving after the 10th', 8, { postings: [{ ...posting, endDate: '2026-03-10' }] }],
])('with %s expects %i days', (_title, expectedDayCount, overrides) => {
  expect(getMarch(overrides)).toMatchObject({ expectedDayCount, absentDayCount: expectedDayCount });
});

it("applies each district's holidays only during the posting there", () => {
  const postings = [
    { ...posting, endDate: '2026-03-15' },
    { districtId: 'district-2', startDate: '2026-03-16', endDate: null },
  ];
  const holidays = ['2026-03-10', '2026-03-20'].map((date) => createHoliday(date, { districtId: 'district-2' }));

  expect(getMarch({ postings, holidays }).statusByDate).toMatchObject({
    '2026-03-10': 'absent',
    '2026-03-20': 'dayOff',
  });
});

it('does not count a scan on a Sunday', () => {
  expect(getMarch({ presentDates: ['2026-03-08', '2026-03-09'] })).toMatchObject({
    presentDayCount: 1,
    absentDayCount: 25,
  });
});

it('counts neither an unmarked today nor future days', () => {
  expect(getMarch({ asOfDate: '2026-03-04' })).toMatchObject({ absentDayCount: 2, expectedDayCount: 2 });
});

it('counts today once it is present', () => {
  expect(getMarch({ asOfDate: '2026-03-04', presentDates: ['2026-03-04'] })).toMatchObject({
    presentDayCount: 1,
    expectedDayCount: 3,
  });
});

it('counts a past day with a queued scan as pending, not absent', () => {
  expect(getMarch({ pendingDates: ['2026-03-09'] })).toMatchObject({ pendingDayCount: 1, absentDayCount: 25 });
});

it('keeps a present day present while a second scan is queued', () => {
  expect(getMarch({ presentDates: ['2026-03-09'], pendingDates: ['2026-03-09'] })).toMatchObject({
    presentDayCount: 1,
    pendingDayCount: 0,
  });
});
