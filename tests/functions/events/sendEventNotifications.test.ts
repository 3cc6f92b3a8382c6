import { addDaysToInstant } from '@/domain/time';
import { saveEvent } from '@/functions/src/admin/saveEvent';
import { getCollection } from '@/functions/src/core/collections';
import { sendEventNotifications } from '@/functions/src/events/sendEventNotifications';
import { createArea, createAreas } from '@/tests/support/areas';
import { createIsolatedContext } from '@/tests/support/context';
import { readNotifications } from '@/tests/support/documents';
import { createCitizenUsers, createEvent, readRecipientIds, runUntilCrash } from '@/tests/support/events';
import { createOfficial } from '@/tests/support/users';

jest.mock('firebase-functions/logger');

const PAGE_SIZE = 3;
const CITIZEN_COUNT = 8;

const context = createIsolatedContext();
const events = getCollection(context, 'events');
let areas;
let citizenIds;

beforeEach(async () => {
  await context.firestore.recursiveDelete(events);
  areas = await createAreas(context);
  citizenIds = await createCitizenUsers(context, areas.gp, CITIZEN_COUNT);
});

/** `beforeSend` gets each recipient's id, and fails that delivery by throwing. */
function runHandler({ beforeSend = () => {}, now = new Date() } = {}) {
  const send = async (userId, ...message) => {
    await beforeSend(userId);
    await context.pushSender.send(userId, ...message);
  };
  return sendEventNotifications({ ...context, pushSender: { send } }, now, PAGE_SIZE);
}

function runWithFailure(failingUserId) {
  const beforeSend = (userId) => {
    if (userId === failingUserId) throw new Error('PushSender is unavailable');
  };
  return expect(runHandler({ beforeSend })).rejects.toThrow('Failed to deliver 1 event(s)');
}

describe('recipients', () => {
  it.each(['gp', 'block', 'district'])('are the citizens of the %s and no others', async (areaType) => {
    const otherBlock = await createArea(context, 'block', areas.district);
    const sameBlockIds = await createCitizenUsers(context, await createArea(context, 'gp', areas.block), 1);
    const sameDistrictIds = await createCitizenUsers(context, await createArea(context, 'gp', otherBlock), 1);
    await createCitizenUsers(context, (await createAreas(context)).gp, 1);
    const event = await createEvent(context, areas[areaType]);

    await runHandler();

    const otherIds = { gp: [], block: sameBlockIds, district: [...sameBlockIds, ...sameDistrictIds] }[areaType];
    expect(await readRecipientIds(context, event.id)).toEqual([...citizenIds, ...otherIds].sort());
  });

  it('exclude a citizen who switched notifications off', async () => {
    await createCitizenUsers(context, areas.gp, 1, { pushEnabled: false });
    const event = await createEvent(context, areas.gp);

    await runHandler();

    expect(await readRecipientIds(context, event.id)).toEqual(citizenIds);
  });

  it('exclude officials', async () => {
    await createOfficial(context, 'vdo', areas.gp);
    const event = await createEvent(context, areas.gp);

    await runHandler();

    expect(await readRecipientIds(context, event.id)).toEqual(citizenIds);
  });

  it.each([
    ['is archived', { isArchived: true }],
    ['has started', { startsAt: addDaysToInstant(new Date(), -1) }],
  ])('are none when the event %s', async (_state, overrides) => {
    const event = await createEvent(context, areas.gp, overrides);

    await runHandler();

    expect(await readRecipientIds(context, event.id)).toEqual([]);
  });
});

it.each([
  ['en', /^Monday,? 26 January.* 10:00\sam · Panchayat Bhawan$/],
  ['hi', /^सोमवार, 26 जनवरी.* सुबह 10:00.* · पंचायत भवन$/],
])('gives the title, the time at +05:30 and the venue in "%s"', async (language, expectedBody) => {
  const [userId] = await createCitizenUsers(context, areas.gp, 1, { language });
  const event = await createEvent(context, areas.gp, { startsAt: '2026-01-26T04:30:00.000Z' });

  await runHandler({ now: new Date('2026-01-20') });

  expect(await readNotifications(context, userId)).toMatchObject([
    { title: event.title[language], body: expect.stringMatching(expectedBody), data: { eventId: event.id } },
  ]);
});

it('sends nothing for an event that an earlier run finished', async () => {
  await createEvent(context, areas.gp);
  await runHandler();
  const beforeSend = jest.fn();

  await runHandler({ beforeSend });

  expect(beforeSend).not.toHaveBeenCalled();
});

it('notifies each citizen once when two runs overlap', async () => {
  const event = await createEvent(context, areas.gp);

  await Promise.all([runHandler(), runHandler()]);

  expect(await readRecipientIds(context, event.id)).toEqual(citizenIds);
});

it('notifies each citizen again when an administrator changes the time', async () => {
  const event = await createEvent(context, areas.gp);
  await runHandler();
  const actor = await createOfficial(context, 'ceo', areas.district, { isAdmin: true });
  const data = { ...event, startsAt: addDaysToInstant(event.startsAt, 1) };
  await saveEvent(context, { actor, data, now: new Date() });

  await runHandler();

  expect(await readRecipientIds(context, event.id)).toEqual([...citizenIds, ...citizenIds].sort());
});

it('stops after the current page when the event is archived', async () => {
  const event = await createEvent(context, areas.gp);

  await runHandler({ beforeSend: () => events.doc(event.id).update({ isArchived: true }) });

  expect(await readRecipientIds(context, event.id)).toHaveLength(PAGE_SIZE);
});

describe('after a crash in the middle of the second page', () => {
  let event;

  beforeEach(async () => {
    event = await createEvent(context, areas.gp);
    await runUntilCrash(context, PAGE_SIZE + 1, PAGE_SIZE);
  });

  it('notifies each citizen once', async () => {
    await runHandler();

    expect(await readRecipientIds(context, event.id)).toEqual(citizenIds);
  });

  it('resumes at the second page', async () => {
    const beforeSend = jest.fn();

    await runHandler({ beforeSend });

    expect(beforeSend.mock.calls.flat()).toEqual(citizenIds.slice(PAGE_SIZE));
  });

  it('leaves a notification read that it sends again', async () => {
    const [{ id, userId, createdAt }] = await readNotifications(context, citizenIds[PAGE_SIZE]);
    await getCollection(context, 'notifications').doc(id).update({ readAt: createdAt });

    await runHandler();

    expect(await readNotifications(context, userId)).toMatchObject([{ readAt: createdAt }]);
  });
});

describe('when one delivery fails', () => {
  it('still notifies the citizens after it', async () => {
    const event = await createEvent(context, areas.gp);

    await runWithFailure(citizenIds[0]);

    expect(await readRecipientIds(context, event.id)).toEqual(citizenIds.slice(1));
  });

  it('still delivers a later event', async () => {
    const { gp } = await createAreas(context);
    const otherIds = await createCitizenUsers(context, gp, 1);
    await createEvent(context, areas.gp);
    const laterEvent = await createEvent(context, gp, { startsAt: addDaysToInstant(new Date(), 10) });

    await runWithFailure(citizenIds[0]);

    expect(await readRecipientIds(context, laterEvent.id)).toEqual(otherIds);
  });

  it('notifies that citizen on the next run', async () => {
    const event = await createEvent(context, areas.gp);
    await runWithFailure(citizenIds[0]);

    await runHandler();

    expect(await readRecipientIds(context, event.id)).toEqual(citizenIds);
  });
});
