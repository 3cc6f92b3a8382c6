import { listSupervisorAttendance } from './supervisorAttendance';

const date = '2026-03-10';
const posting = { userId: 'user-1', userName: 'Ramesh', districtId: 'district-1', startDate: date, endDate: date };
const lateScan = { id: 'scan-1', userId: 'user-1', date, siteId: 'site-1', accepted: true, voidReason: null };
const voidItem = {
  operation: { payload: { attendanceId: 'scan-1', reason: 'On leave' } },
  delivery: { status: 'pending' },
};

function listRows(month, siteIds) {
  return listSupervisorAttendance(month, {
    holidays: [],
    postings: [posting],
    days: [{ userId: 'user-1', date, siteIds }],
    lateScans: [lateScan],
    voidItems: [voidItem],
    asOfDate: '2026-05-01',
  });
}

it('counts a day as absent while the voiding of its only scan is queued', () => {
  expect(listRows('2026-03', ['site-1'])).toMatchObject([{ presentDayCount: 0, absentDayCount: 1 }]);
});

it('keeps the day present when another site was marked on time', () => {
  expect(listRows('2026-03', ['site-1', 'site-2'])).toMatchObject([{ presentDayCount: 1, absentDayCount: 0 }]);
});

it('leaves out a supervisor whose posting ended before the month', () => {
  expect(listRows('2026-04', [])).toEqual([]);
});
