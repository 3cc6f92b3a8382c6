import { areaPathSchema } from '@/domain/areas/area';
import { saveEvent } from '@/functions/src/admin/saveEvent';
import { sendEventNotifications } from '@/functions/src/events/sendEventNotifications';
import { createDistrictAdministrator } from '@/tests/support/administrators';
import { createAreas } from '@/tests/support/areas';
import { createIsolatedContext, sharedContext as context } from '@/tests/support/context';
import { createCitizenUsers, createEvent, readRecipientIds } from '@/tests/support/events';
import { STATE_ADMINISTRATOR } from '@/tests/support/sites';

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

it.each([{ title: { en: 'Eye camp', hi: 'नेत्र शिविर' } }, { kind: 'other' }, { isArchived: true }])(
  'keeps notifiedAt after the change %j',
  async (changes) => {
    expect((await editEvent(changes)).notifiedAt).toBe(NOTIFIED_AT);
  },
);

it.each([{ startsAt: '2099-01-15T04:30:00.000Z' }, { venue: NEW_VENUE }])(
  'clears notifiedAt after the change %j',
  async (changes) => {
    expect((await editEvent(changes)).notifiedAt).toBeNull();
  },
);

it('clears notifiedAt after a change of area', async () => {
  expect((await editEvent({ areaId: areas.district.id })).notifiedAt).toBeNull();
});

it('refuses a new start in the past', async () => {
  await expectRefusal(editEvent({ startsAt: '2020-01-15T04:30:00.000Z' }), 'invalidRequest');
});

it("refuses another district's event", async () => {
  await expectRefusal(editEvent({}, createDistrictAdministrator({ id: 'district-0' })), 'outsideArea');
});

it('notifies every citizen of a new venue, those before the delivery cursor included', async () => {
  const isolatedContext = createIsolatedContext();
  const { gp } = await createAreas(isolatedContext);
  const citizenIds = await createCitizenUsers(isolatedContext, gp, 3);
  const data = { ...(await createEvent(isolatedContext, gp)), venue: NEW_VENUE };
  const pageSize = 2;
  await sendEventNotifications(isolatedContext, new Date(), pageSize);

  await saveEvent(isolatedContext, { actor: STATE_ADMINISTRATOR, data, now: new Date() });
  await sendEventNotifications(isolatedContext, new Date(), pageSize);

  expect(await readRecipientIds(isolatedContext, data.id)).toEqual([...citizenIds, ...citizenIds].sort());
});
