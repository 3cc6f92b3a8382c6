import { saveHoliday } from '@/functions/src/admin/saveHoliday';
import { createDistrictAdministrator } from '@/tests/support/administrators';
import { createArea } from '@/tests/support/areas';
import { createUniqueId, sharedContext as context } from '@/tests/support/context';

import { expectRefusal } from '../support/expectRefusal';
import { readAuditEntries, readRecord } from './storedRecords';

// saveHoliday adds the least to saveRecord, so it stands for what every record shares.

let administrator;
let otherAdministrator;
let holiday;

beforeAll(async () => {
  administrator = createDistrictAdministrator(await createArea(context, 'district', null));
  otherAdministrator = createDistrictAdministrator(await createArea(context, 'district', null));
});

beforeEach(() => {
  const { districtId } = administrator;
  holiday = {
    id: createUniqueId(),
    date: '2026-09-22',
    name: { en: 'Fair', hi: 'मेला' },
    districtId,
    isArchived: false,
  };
});

function callSaveHoliday(overrides = {}, actor = administrator) {
  return saveHoliday(context, { actor, data: { ...holiday, ...overrides }, now: new Date() });
}

it('stores a new record', async () => {
  await callSaveHoliday();

  expect(await readRecord(`holidays/${holiday.id}`)).toEqual(holiday);
});

it('audits an edit with its actor, area and changed fields only', async () => {
  await callSaveHoliday();
  await callSaveHoliday({ isArchived: true });

  expect(await readAuditEntries(`holidays/${holiday.id}`)).toContainEqual(
    expect.objectContaining({
      actorId: administrator.uid,
      districtId: holiday.districtId,
      changes: { isArchived: true },
    }),
  );
});

it('audits a retried request once', async () => {
  await callSaveHoliday();
  await callSaveHoliday();

  expect(await readAuditEntries(`holidays/${holiday.id}`)).toHaveLength(1);
});

it('refuses a new record in another district', async () => {
  await expectRefusal(callSaveHoliday({}, otherAdministrator), 'outsideArea');
});

it("refuses to move another district's record into the actor's own", async () => {
  await callSaveHoliday();

  await expectRefusal(
    callSaveHoliday({ districtId: otherAdministrator.districtId }, otherAdministrator),
    'outsideArea',
  );
});

it('refuses a state-wide record from a district administrator', async () => {
  await expectRefusal(callSaveHoliday({ districtId: null }), 'outsideArea');
});

it('refuses an unknown district', async () => {
  await expectRefusal(callSaveHoliday({ districtId: 'district-0' }), 'unknownArea');
});
