import { countRangeDays, getPresetRange } from './dateRange';

describe('getPresetRange', () => {
  it.each([
    ['lastMonth', '2027-01-08T06:00:00Z', '2026-12-01', '2026-12-31'],
    ['lastMonth', '2028-03-31T06:00:00Z', '2028-02-01', '2028-02-29'],
    ['thisMonth', '2027-01-08T06:00:00Z', '2027-01-01', '2027-01-08'],
    ['lastThreeMonths', '2027-02-10T06:00:00Z', '2026-11-01', '2027-01-31'],
    ['financialYear', '2027-03-31T06:00:00Z', '2026-04-01', '2027-03-31'],
    ['financialYear', '2027-04-01T06:00:00Z', '2027-04-01', '2027-04-01'],
  ])('gives %s at %s as %s to %s', (preset, now, fromDate, toDate) => {
    expect(getPresetRange(preset, new Date(now))).toEqual({ fromDate, toDate });
  });

  it('starts a new month at midnight +05:30', () => {
    expect(getPresetRange('thisMonth', new Date('2027-01-31T18:30:00Z')).fromDate).toBe('2027-02-01');
  });
});

describe('countRangeDays', () => {
  it('counts both ends', () => {
    expect(countRangeDays({ fromDate: '2028-01-01', toDate: '2028-12-31' })).toBe(366);
  });
});
