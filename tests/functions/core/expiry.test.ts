import { notificationSchema } from '@/domain/notification';
import { addDaysToInstant } from '@/domain/time';
import { submitComplaint } from '@/functions/src/complaints/submitComplaint';
import { readResults } from '@/functions/src/core/readResults';
import { changeStatus, createComplaintInStatus, createSubmission, fileComplaint } from '@/tests/support/complaints';
import { createIsolatedContext } from '@/tests/support/context';
import * as handlers from '@/tests/support/handlers';
import { createPosition, createQueuedFields } from '@/tests/support/requests';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { createCitizen } from '@/tests/support/users';

import { createValidCalls } from '../badInput/validCalls';
import { expectRefusal } from '../support/expectRefusal';
import { readUpdateTimes } from '../support/readUpdateTimes';

const context = createIsolatedContext();
const now = new Date('2026-03-10T06:00:00Z');

let fixture;

beforeAll(async () => {
  fixture = await createStaffedGp(context);
});

/** Does what the TTL policy does in the end. The emulator has none. */
async function expireRequest(requestId) {
  const snapshot = await context.firestore.doc(`processedRequests/${requestId}`).get();
  if (snapshot.get('expiresAt')) await snapshot.ref.delete();
}

describe('after a complaint on 10 March', () => {
  const citizen = createCitizen('citizen-1');
  const requestId = '00000000-0000-4000-8000-000000000001';

  beforeAll(() => fileComplaint(fixture, { citizen, requestId, now }));

  it.each([
    ['dailyUsage/citizen-1_complaints', '2026-03-12'],
    ['recentComplaints/citizen-1_drainage', '2026-05-11'],
    [`processedRequests/${requestId}`, '2026-09-06'],
  ])('%s expires on %s', async (path, expectedDate) => {
    const snapshot = await context.firestore.doc(path).get();

    expect(snapshot.get('expiresAt').toDate()).toEqual(new Date(`${expectedDate}T06:00:00Z`));
  });

  it('the notification expires 180 days after it was sent', async () => {
    const [{ createdAt, expiresAt }] = await readResults(context.firestore.collection('notifications'));

    expect(expiresAt.toDate().toISOString()).toBe(addDaysToInstant(createdAt, 180));
  });

  it("the notification parses to a value that the phone's JSON cache restores unchanged", async () => {
    const [document] = await readResults(context.firestore.collection('notifications'));

    const notification = notificationSchema.parse(document);

    expect(JSON.parse(JSON.stringify(notification))).toEqual(notification);
  });
});

describe('a replay after its first result has expired', () => {
  let validCalls;

  beforeAll(async () => {
    validCalls = await createValidCalls(context);
  });

  async function readRecordUpdateTimes() {
    return (await readUpdateTimes(context)).filter(([path]) => !path.startsWith('processedRequests/'));
  }

  it.each([
    'uploadMedia',
    'submitComplaint',
    'supportComplaint',
    'transitionComplaint',
    'recordAttendance',
    'voidAttendance',
    'submitInspection',
    'submitFeedback',
  ])('writes nothing in %s', async (name) => {
    const call = { ...validCalls[name], now: new Date() };
    await handlers[name](context, call);
    await expireRequest(call.data.requestId);
    const expectedUpdateTimes = await readRecordUpdateTimes();

    await handlers[name](context, call).catch((error) => expect(error.details).toHaveProperty('reason'));

    expect(await readRecordUpdateTimes()).toEqual(expectedUpdateTimes);
  });

  it('is refused when a complaint comes with its photo uploaded again', async () => {
    const citizen = createCitizen();
    const { id: requestId } = await fileComplaint(fixture, { citizen });
    await expireRequest(requestId);

    await expectRefusal(fileComplaint(fixture, { citizen, requestId }), 'alreadySent');
  });

  it('is refused when a transition would be valid again', async () => {
    const { requestId } = createQueuedFields();
    const complaint = await createComplaintInStatus(fixture, 'assigned');
    await changeStatus(fixture, complaint, 'assigned', { requestId });
    await expireRequest(requestId);

    await expectRefusal(changeStatus(fixture, complaint, 'assigned', { requestId }), 'alreadySent');
  });

  it('still answers a duplicate complaint as a duplicate', async () => {
    const actor = createCitizen();
    const position = createPosition();
    const first = await fileComplaint(fixture, { citizen: actor, position, now });
    const data = await createSubmission(fixture, actor, { position, now });
    await submitComplaint(context, { actor, data, now });
    await expireRequest(data.requestId);

    const result = await submitComplaint(context, { actor, data, now: new Date('2027-03-10') });

    expect(result).toEqual({ outcome: 'duplicate', complaintId: first.id });
  });
});
