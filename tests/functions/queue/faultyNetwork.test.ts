import fc from 'fast-check';

import { sendWithFault } from '@/dev/networkFaults';
import { submitComplaint } from '@/functions/src/complaints/submitComplaint';
import { uploadMedia } from '@/functions/src/media/uploadMedia';
import { createIsolatedContext } from '@/tests/support/context';
import { readAreaStats, readGpComplaints, readNotifications } from '@/tests/support/documents';
import { createQueueHost } from '@/tests/support/phone/queueHost';
import { createJpeg } from '@/tests/support/photos';
import { createStaffedGp, type StaffedGp } from '@/tests/support/staffedGp';
import { createCitizen } from '@/tests/support/users';

// A replay that races with its original waits seconds for a lock, and with many phones those waits overlap.
const PHONE_COUNT = 40;
const COMPLAINTS_PER_PHONE = 5;
const REQUESTS_PER_LAUNCH = 10;
const FAULT_MIX = [...Array(3).fill('droppedRequest'), ...Array(3).fill('lostResponse'), ...Array(14).fill(null)];

let fixture: StaffedGp;
let expectedIds: string[];
const injectedFaults = [];
const serverCalls = [];
let restartCount = 0;

/** Returns the ids of the complaints that one phone files, once its queue is empty. */
async function fileComplaintsOverFaultyLink(seed: number): Promise<string[]> {
  const actor = createCitizen();
  const faults = fc.sample(fc.shuffledSubarray(FAULT_MIX, { minLength: FAULT_MIX.length }), { seed }).flat();
  let requestCount = 0;
  let requestRestart = () => {};

  function callHandler(handler, data) {
    const fault = faults[requestCount];
    const call = sendWithFault(fault, () => handler(fixture.context, { actor, data, now: new Date() }));
    injectedFaults.push(fault);
    serverCalls.push(call);
    requestCount += 1;
    // The kill comes while this request is in flight, so its replay races with it.
    if (requestCount % REQUESTS_PER_LAUNCH === 0) requestRestart();
    return call;
  }

  const phone = createQueueHost({
    canSend: () => true,
    uploadMedia: async (_ownerId, { requestId, contentType, bytes }) =>
      (await callHandler(uploadMedia, { requestId, contentType, content: Buffer.from(bytes) })).url,
    sendOperation: (_ownerId, { payload }, request) => callHandler(submitComplaint, { ...payload, ...request }),
  });

  const photos = await Promise.all(Array.from({ length: COMPLAINTS_PER_PHONE }, () => createJpeg()));
  const ids = await Promise.all(photos.map((photo) => phone.enqueueComplaint({ gp: fixture.gp, photos: [photo] })));
  while (phone.listStatuses().includes('pending')) {
    const restartRequest = new Promise((resolve) => (requestRestart = () => resolve('restart')));
    if ((await Promise.race([restartRequest, phone.getQueue().flush()])) !== 'restart') continue;
    restartCount += 1;
    await phone.restartApp();
  }
  phone.killApp();
  return ids;
}

describe('200 complaints with 30% of requests or responses dropped and restarts in between', () => {
  beforeAll(async () => {
    fixture = await createStaffedGp(createIsolatedContext());
    const phoneRuns = Array.from({ length: PHONE_COUNT }, (_, index) => fileComplaintsOverFaultyLink(index + 1));
    expectedIds = (await Promise.all(phoneRuns)).flat().sort();
    await Promise.allSettled(serverCalls);
  }, 180_000);

  it('meet that many faults', () => {
    expect(expectedIds).toHaveLength(200);
    expect(injectedFaults.filter(Boolean).length / injectedFaults.length).toBeCloseTo(0.3, 1);
    expect(restartCount).toBeGreaterThanOrEqual(30);
  });

  it('give 200 complaints', async () => {
    const complaints = await readGpComplaints(fixture.context, fixture.gp.id);

    expect(complaints.map(({ id }) => id).sort()).toEqual(expectedIds);
  });

  it('give 200 first events', async () => {
    const { docs } = await fixture.context.firestore.collectionGroup('events').get();

    expect(docs.map((event) => event.get('complaintId')).sort()).toEqual(expectedIds);
  });

  it('give 200 photos, each attached to its complaint', async () => {
    const { docs } = await fixture.context.firestore.collection('media').get();

    expect(docs.map((media) => media.get('parent.id')).sort()).toEqual(expectedIds);
  });

  it('give the VDO 200 notifications', async () => {
    const notifications = await readNotifications(fixture.context, fixture.vdo.uid);

    expect(notifications.map(({ data }) => data.complaintId).sort()).toEqual(expectedIds);
  });

  it.each(['gp', 'block', 'district'])('count as exactly 200 in the %s', async (areaType) => {
    const stats = await readAreaStats(fixture.context, fixture[areaType].id);

    expect(stats).toMatchObject({ receivedCount: 200, openCount: 200, drainageCount: 200 });
  });
});
