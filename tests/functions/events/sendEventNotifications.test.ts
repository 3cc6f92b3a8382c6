import { addDaysToInstant } from '@/domain/time';
import { saveEvent } from '@/functions/src/admin/saveEvent';
import { getCollection } from '@/functions/src/core/collections';
import { sendEventNotifications } from '@/functions/src/events/sendEventNotifications';
import { createArea, createAreas } from '@/tests/support/areas';
import { createIsolatedContext } from '@/tests/support/context';
import { readNotifications } from '@/tests/support/documents';
import { createCitizenUsers, createEvent, readRecipientIds, runUntilCrash } from '@/tests/support/events';
import { STATE_ADMINISTRATOR } from '@/tests/support/sites';
import { createOfficial } from '@/tests/support/users';

jest.mock('firebase-functions/logger');

const PAGE_SIZE = 3;
const CITIZEN_COUNT = 8;

const context = createIsolatedContext();
const events = getCollection(context, 'events');
let areas;
let citizenIds;

beforeEach(async () => {
  for (const { ref } of (await events.get()).docs) await ref.delete();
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

describe("after an administrator's edit", () => {
  const TITLE = 'आँखों की जाँच';
  let event;

  beforeEach(async () => {
    event = await createEvent(context, areas.gp, { title: { en: 'Eye tests', hi: TITLE } });
  });

  function editEvent(changes) {
    event = { ...event, ...changes };
    return saveEvent(context, { actor: STATE_ADMINISTRATOR, data: event, now: new Date() });
  }

  /** Oldest first. */
  async function readTitles(userId = citizenIds[0]) {
    return (await readNotifications(context, userId)).map(({ title }) => title).reverse();
  }

  it.each([
    [{ startsAt: '2099-01-15T04:30:00.000Z' }, `बदलाव: ${TITLE}`],
    [{ venue: { en: 'School', hi: 'स्कूल' } }, `बदलाव: ${TITLE}`],
    [{ isArchived: true }, `रद्द: ${TITLE}`],
  ])('%j of an announced event, every citizen gets "%s"', async (changes, expectedTitle) => {
    await runHandler();
    await editEvent(changes);

    await runHandler();

    expect(await Promise.all(citizenIds.map(readTitles))).toEqual(Array(CITIZEN_COUNT).fill([TITLE, expectedTitle]));
  });

  it('sends no cancellation of an event that was never announced', async () => {
    await editEvent({ isArchived: true });

    await runHandler();

    expect(await readRecipientIds(context, event.id)).toEqual([]);
  });

  it('cancels an event that was partly announced', async () => {
    await runUntilCrash(context, 1, PAGE_SIZE);
    await editEvent({ isArchived: true });

    await runHandler();

    expect(await readTitles()).toEqual([TITLE, `रद्द: ${TITLE}`]);
  });

  it('announces a cancelled event again when it is restored', async () => {
    await runHandler();
    await editEvent({ isArchived: true });
    await runHandler();
    await editEvent({ isArchived: false });

    await runHandler();

    expect(await readTitles()).toEqual([TITLE, `रद्द: ${TITLE}`, TITLE]);
  });

  describe('that moves an announced event to another block', () => {
    let newCitizenId;

    beforeEach(async () => {
      const { block, gp } = await createAreas(context);
      [newCitizenId] = await createCitizenUsers(context, gp, 1);
      await runHandler();
      await editEvent({ areaId: block.id });
    });

    it('tells the earlier area that the event is no longer theirs', async () => {
      await runHandler();

      expect(await readTitles()).toEqual([TITLE, `अब आपके क्षेत्र के लिए नहीं: ${TITLE}`]);
    });

    it('announces it to the new area', async () => {
      await runHandler();

      expect(await readTitles(newCitizenId)).toEqual([TITLE]);
    });

    it('cancels it only in the earlier area when it is archived before the next run', async () => {
      await editEvent({ isArchived: true });

      await runHandler();

      expect([await readTitles(), await readTitles(newCitizenId)]).toEqual([[TITLE, `रद्द: ${TITLE}`], []]);
    });
  });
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

  it('gives up on that citizen after three runs', async () => {
    await createEvent(context, areas.gp);
    for (let runCount = 0; runCount < 3; runCount += 1) await runWithFailure(citizenIds[0]);
    const beforeSend = jest.fn();

    await runHandler({ beforeSend });

    expect(beforeSend).not.toHaveBeenCalled();
  });

  it('notifies that citizen on the next run', async () => {
    const event = await createEvent(context, areas.gp);
    await runWithFailure(citizenIds[0]);

    await runHandler();

    expect(await readRecipientIds(context, event.id)).toEqual(citizenIds);
  });
});
