import { areaPathSchema } from '@/domain/areas/area';
import { saveEvent } from '@/functions/src/admin/saveEvent';
import { createDistrictAdministrator } from '@/tests/support/administrators';
import { createAreas } from '@/tests/support/areas';
import { sharedContext as context } from '@/tests/support/context';
import { createEvent } from '@/tests/support/events';

import { expectRefusal } from '../support/expectRefusal';
import { readRecord } from './storedRecords';

const NOTIFIED_AT = '2026-01-01T00:00:00.000Z';
const NEW_VENUE = { en: 'School', hi: 'स्कूल' };

let areas;
let event;

beforeEach(async () => {
  areas = await createAreas(context);
  event = await createEvent(context, areas.gp, { notifiedAt: NOTIFIED_AT });
});

async function editEvent(changes, actor = createDistrictAdministrator(areas.district)) {
  await saveEvent(context, { actor, data: { ...event, ...changes }, now: new Date() });
  return readRecord(`events/${event.id}`);
}

it('derives the area fields from areaId and ignores those of the request', async () => {
  const storedEvent = await editEvent({ areaId: areas.block.id, districtId: 'district-0' });

  expect(storedEvent).toMatchObject(areaPathSchema.parse(areas.block));
});

it('stores startsAt in UTC', async () => {
  expect((await editEvent({ startsAt: '2099-01-15T10:00:00+05:30' })).startsAt).toBe('2099-01-15T04:30:00.000Z');
});

it.each([{ title: { en: 'Eye camp', hi: 'नेत्र शिविर' } }, { kind: 'other' }])(
  'keeps notifiedAt after the change %j',
  async (changes) => {
    expect((await editEvent(changes)).notifiedAt).toBe(NOTIFIED_AT);
  },
);

it.each([{ startsAt: '2099-01-15T04:30:00.000Z' }, { venue: NEW_VENUE }, { isArchived: true }])(
  'clears notifiedAt after the change %j',
  async (changes) => {
    expect((await editEvent(changes)).notifiedAt).toBeNull();
  },
);

it('clears notifiedAt after a change of area', async () => {
  expect((await editEvent({ areaId: areas.district.id })).notifiedAt).toBeNull();
});

it('keeps notifiedAt when a past event is archived', async () => {
  event = await createEvent(context, areas.gp, { notifiedAt: NOTIFIED_AT, startsAt: '2020-01-15T04:30:00.000Z' });

  expect((await editEvent({ isArchived: true })).notifiedAt).toBe(NOTIFIED_AT);
});

it('refuses a new start in the past', async () => {
  await expectRefusal(editEvent({ startsAt: '2020-01-15T04:30:00.000Z' }), 'invalidRequest');
});

it("refuses another district's event", async () => {
  await expectRefusal(editEvent({}, createDistrictAdministrator({ id: 'district-0' })), 'outsideArea');
});
