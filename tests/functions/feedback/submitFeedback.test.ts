import { feedbackSchema } from '@/domain/feedback/feedback';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { registerCitizen } from '@/functions/src/accounts/registerCitizen';
import { getCollection } from '@/functions/src/core/collections';
import { submitFeedback } from '@/functions/src/feedback/submitFeedback';
import { getMedia } from '@/functions/src/media/getMedia';
import { createAreas } from '@/tests/support/areas';
import { sharedContext as context } from '@/tests/support/context';
import { uploadPhoto } from '@/tests/support/photos';
import { createQueuedFields } from '@/tests/support/requests';
import { createCitizen, createOfficial } from '@/tests/support/users';

import { setDailyUsage } from '../support/dailyUsage';
import { expectRefusal } from '../support/expectRefusal';

const now = new Date();
let areas;
let citizen;

beforeAll(async () => {
  areas = await createAreas(context);
});

beforeEach(async () => {
  citizen = createCitizen();
  await registerCitizen(context, { actor: citizen, data: { gpId: areas.gp.id, language: 'hi' }, now });
});

function sendFeedback(actor, overrides = {}) {
  return submitFeedback(context, { actor, data: { ...createQueuedFields(now), text: 'अच्छा ऐप', ...overrides }, now });
}

async function readFeedback({ uid }) {
  const { docs } = await getCollection(context, 'feedback').where('userId', '==', uid).get();
  return docs.map((snapshot) => feedbackSchema.parse(snapshot.data()));
}

it("stores the text with the citizen's area", async () => {
  await sendFeedback(citizen);

  expect(await readFeedback(citizen)).toMatchObject([
    { text: 'अच्छा ऐप', role: 'citizen', gpId: areas.gp.id, districtId: areas.district.id, screenshotUrl: null },
  ]);
});

it("stores an official's role and posting", async () => {
  const bdo = await createOfficial(context, 'bdo', areas.block);

  await sendFeedback(bdo);

  expect(await readFeedback(bdo)).toMatchObject([{ role: 'bdo', blockId: areas.block.id, gpId: null }]);
});

it('stores no area for an unregistered citizen', async () => {
  const unregisteredCitizen = createCitizen();

  await sendFeedback(unregisteredCitizen);

  expect(await readFeedback(unregisteredCitizen)).toMatchObject([{ districtId: null }]);
});

it('stores a replayed request once', async () => {
  const request = createQueuedFields(now);

  await sendFeedback(citizen, request);
  await sendFeedback(citizen, request);

  expect(await readFeedback(citizen)).toHaveLength(1);
});

it.each([
  ['blank', ' \n '],
  ['too long', 'a'.repeat(MAX_TEXT_LENGTH + 1)],
])('refuses text that is %s', (_fault, text) => expectRefusal(sendFeedback(citizen, { text }), 'invalidRequest'));

it('refuses the 11th message of a day', async () => {
  await setDailyUsage(context, citizen, 'feedback', { requestCount: 9, now });
  await sendFeedback(citizen);

  await expectRefusal(sendFeedback(citizen), 'dailyLimitReached', { limit: 10 });
});

it("refuses another user's upload as the screenshot", async () => {
  const screenshotUrl = await uploadPhoto(context, createCitizen());

  await expectRefusal(sendFeedback(citizen, { screenshotUrl }), 'unknownMedia');
});

describe('a screenshot', () => {
  async function fetchScreenshotAsCeo({ isAdmin }) {
    const url = await uploadPhoto(context, citizen);
    await sendFeedback(citizen, { screenshotUrl: url });
    const actor = await createOfficial(context, 'ceo', areas.district, { isAdmin });
    return getMedia(context, { actor, data: { url }, now });
  }

  it("is served to the district's administrator", async () => {
    expect(await fetchScreenshotAsCeo({ isAdmin: true })).toMatchObject({ contentType: 'image/jpeg' });
  });

  it('is refused to a CEO who is no administrator', async () => {
    await expectRefusal(fetchScreenshotAsCeo({ isAdmin: false }), 'notAllowed');
  });
});
