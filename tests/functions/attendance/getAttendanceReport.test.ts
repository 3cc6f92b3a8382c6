import { attendanceReportSchema } from '@/domain/attendance/report';
import { getAttendanceReport } from '@/functions/src/attendance/getAttendanceReport';
import { getCollection } from '@/functions/src/core/collections';
import { createArea, createAreas } from '@/tests/support/areas';
import {
  createDistrictHoliday,
  createGpWithSite,
  getMorning,
  scanSite,
  uploadScanLate,
} from '@/tests/support/attendance';
import { createUniqueId, sharedContext as context } from '@/tests/support/context';
import { changeOfficial, createOfficial } from '@/tests/support/users';

import { expectRefusal } from '../support/expectRefusal';

const date = '2026-03-10';
const postedAt = getMorning('2026-03-02');

let fixture, ceo, otherBlock;

// On the 10th: the fixture's supervisor is present, Asha uploads late, Bhanu has only a rejected scan, and Chetan, in
// another block, has none. Chetan leaves on the 11th and Divya joins on the 12th. Asha and Bhanu have a contractor.
beforeAll(async () => {
  fixture = await createGpWithSite(postedAt);
  ceo = await createOfficial(context, 'ceo', fixture.district);
  otherBlock = await createArea(context, 'block', fixture.district);
  const otherGp = await createArea(context, 'gp', otherBlock);
  const contractor = {
    id: createUniqueId(),
    name: 'Aravali Services',
    districtId: fixture.district.id,
    isArchived: false,
  };
  await getCollection(context, 'contractors')
    .doc(contractor.id)
    .create({ ...contractor, registrationNo: 'RJ-1', phoneMasked: '' });

  const asha = await createOfficial(context, 'supervisor', fixture.gp, { name: 'Asha', now: postedAt });
  const bhanu = await createOfficial(context, 'supervisor', fixture.gp, { name: 'Bhanu', now: postedAt });
  const chetan = await createOfficial(context, 'supervisor', otherGp, { name: 'Chetan', now: postedAt });
  await createOfficial(context, 'supervisor', otherGp, { name: 'Divya', now: getMorning('2026-03-12') });
  await changeOfficial(context, asha, { contractorId: contractor.id, now: postedAt });
  await changeOfficial(context, bhanu, { contractorId: contractor.id, now: postedAt });
  await changeOfficial(context, chetan, { isActive: false, now: getMorning('2026-03-11') });

  await scanSite(fixture, { now: getMorning(date) });
  await uploadScanLate(fixture, date, '2026-03-11', { actor: asha });
  await scanSite(fixture, { now: getMorning(date), actor: bhanu, position: null });
});

async function getReport(overrides = {}, actor = ceo) {
  const data = { districtId: fixture.district.id, date, ...overrides };
  return attendanceReportSchema.parse(
    await getAttendanceReport(context, { actor, data, now: getMorning('2026-03-20') }),
  );
}

it('lists the supervisors who were posted on the date', async () => {
  expect((await getReport()).rows).toMatchObject([
    { name: 'Asha', status: 'present', lateScanCount: 1 },
    { name: 'Bhanu', status: 'absent', rejectedScanCount: 1 },
    { name: 'Chetan', status: 'absent', firstScan: null },
    { name: 'Test supervisor', gpName: { name: fixture.gp.name }, firstScan: { siteName: fixture.site.name } },
  ]);
});

it('counts the district', async () => {
  expect((await getReport()).counts).toEqual({ all: 4, present: 2, absent: 2, rejected: 1, late: 1 });
});

it('totals each contractor, and the supervisors who have none', async () => {
  expect((await getReport()).contractors).toMatchObject([
    { name: 'Aravali Services', counts: { all: 2, present: 1, late: 1 } },
    { name: null, counts: { all: 2, present: 1, late: 0 } },
  ]);
});

it('totals each block, with a centre where someone is present', async () => {
  expect((await getReport()).blocks).toMatchObject([
    { id: fixture.block.id, counts: { all: 3, present: 2 }, center: { lat: expect.closeTo(fixture.site.lat) } },
    { id: otherBlock.id, counts: { all: 1, present: 0 }, center: null },
  ]);
});

it('limits the report to a block', async () => {
  expect(await getReport({ blockId: otherBlock.id })).toMatchObject({ counts: { all: 1 }, rows: [{ name: 'Chetan' }] });
});

it('calls nobody absent on a district holiday', async () => {
  await createDistrictHoliday(fixture, '2026-03-05');

  expect(await getReport({ date: '2026-03-05' })).toMatchObject({ unmarkedStatus: 'dayOff', counts: { absent: 0 } });
});

it('calls an unmarked supervisor "notMarked" today', async () => {
  expect((await getReport({ date: '2026-03-20' })).rows[0].status).toBe('notMarked');
});

it('refuses another district', async () => {
  const { district } = await createAreas(context);

  await expectRefusal(getReport({ districtId: district.id }), 'outsideArea');
});

it("refuses another district's block", async () => {
  const { block } = await createAreas(context);

  await expectRefusal(getReport({ blockId: block.id }), 'outsideArea');
});

it('refuses a VDO', () => expectRefusal(getReport({}, fixture.vdo), 'notAllowed'));
