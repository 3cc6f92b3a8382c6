import { getCollection } from '@/functions/src/core/collections';
import { getMedia } from '@/functions/src/media/getMedia';
import { supportComplaint } from '@/functions/src/supports/supportComplaint';
import { changeStatus, createComplaintInStatus, fileComplaint } from '@/tests/support/complaints';
import { readComplaint, readNotifications } from '@/tests/support/documents';
import { createQueuedFields } from '@/tests/support/requests';
import { createStaffedGp, type StaffedGp } from '@/tests/support/staffedGp';
import { createCitizen } from '@/tests/support/users';
import { uploadVoiceNote } from '@/tests/support/voiceNotes';

import { setDailyUsage } from '../support/dailyUsage';
import { expectRefusal } from '../support/expectRefusal';
import { retryOnContention } from '../support/retryOnContention';

const now = new Date();

let fixture: StaffedGp;

beforeAll(async () => {
  fixture = await createStaffedGp();
});

async function addSupporter({ id }, actor = createCitizen()) {
  const call = { actor, data: { ...createQueuedFields(now), complaintId: id }, now };
  await retryOnContention(() => supportComplaint(fixture.context, call));
  return actor;
}

async function readSummary({ id }) {
  return (await getCollection(fixture.context, 'complaintSummaries').doc(id).get()).data();
}

describe('20 concurrent supporters', () => {
  let complaint;
  let supporters;

  beforeAll(async () => {
    complaint = await createComplaintInStatus(fixture, 'inProgress');
    supporters = await Promise.all(Array.from({ length: 20 }, () => addSupporter(complaint)));
    await changeStatus(fixture, complaint, 'resolved');
  });

  it('count as 20', async () => {
    expect(await readComplaint(fixture.context, complaint.id)).toMatchObject({ supporterCount: 20 });
  });

  it('see the resolution in the summary', async () => {
    expect(await readSummary(complaint)).toMatchObject({ status: 'resolved', supporterCount: 20 });
  });

  it('are each notified of the resolution once', async () => {
    const inboxes = await Promise.all(supporters.map(({ uid }) => readNotifications(fixture.context, uid)));

    expect(inboxes).toMatchObject(Array(20).fill([{ data: { supportedComplaintId: complaint.id } }]));
  });
});

it('counts a repeat by the same citizen as none', async () => {
  const complaint = await fileComplaint(fixture);
  const supporter = await addSupporter(complaint);

  await addSupporter(complaint, supporter);

  expect(await readSummary(complaint)).toMatchObject({ supporterCount: 1 });
});

it('refuses the author', async () => {
  const complaint = await fileComplaint(fixture);

  await expectRefusal(addSupporter(complaint, createCitizen(complaint.citizenId)), 'notAllowed');
});

it('refuses a complaint that is no longer open', async () => {
  await expectRefusal(addSupporter(await createComplaintInStatus(fixture, 'withdrawn')), 'complaintNotOpen');
});

it('counts towards the daily limit of complaints', async () => {
  const citizen = createCitizen();
  await setDailyUsage(fixture.context, citizen, 'complaints', { requestCount: 30, now: new Date() });

  await expectRefusal(addSupporter(await fileComplaint(fixture), citizen), 'dailyLimitReached');
});

it("keeps the officer's reason out of a supporter's notification", async () => {
  const complaint = await fileComplaint(fixture);
  const supporter = await addSupporter(complaint);

  await changeStatus(fixture, complaint, 'rejected', { note: "It is inside Sita's yard" });

  expect(await readNotifications(fixture.context, supporter.uid)).toMatchObject([
    { body: expect.not.stringContaining('Sita') },
  ]);
});

describe('a supporter', () => {
  let complaint;
  let supporter;

  beforeAll(async () => {
    const citizen = createCitizen();
    const voiceNoteUrl = await uploadVoiceNote(fixture.context, citizen);
    const openComplaint = await createComplaintInStatus(fixture, 'inProgress', { citizen, voiceNoteUrl });
    supporter = await addSupporter(openComplaint);
    complaint = await changeStatus(fixture, openComplaint, 'resolved');
  });

  it.each(['closed', 'reopened'])('cannot make the complaint %s', async (toStatus) => {
    await expectRefusal(changeStatus(fixture, complaint, toStatus, { actor: supporter }), 'notAllowed');
  });

  it.each([
    ['photo', () => complaint.photoUrls[0]],
    ['voice note', () => complaint.voiceNoteUrl],
    ['after photo', () => complaint.resolutionPhotoUrl],
  ])('cannot read the %s', async (_name, getUrl) => {
    await expectRefusal(
      getMedia(fixture.context, { actor: supporter, data: { url: getUrl() }, now: new Date() }),
      'notAllowed',
    );
  });
});
