import { advanceClock, advanceUntilSettled, installFakeClock } from '@/tests/support/phone/fakeClock';
import { INTERNAL_ERROR, OUTSIDE_AREA_ERROR } from '@/tests/support/phone/fakeServer';
import { createSimulatedPhone } from '@/tests/support/phone/simulatedPhone';

let phone: ReturnType<typeof createSimulatedPhone>;

installFakeClock();
beforeEach(() => {
  phone = createSimulatedPhone();
});

function countRequests(description: string): number {
  return phone.link.requests.filter((request) => request === description).length;
}

describe('F5: items A, B and C get internal, permission-denied and success', () => {
  beforeEach(async () => {
    phone.server.errors.set('A', INTERNAL_ERROR).set('B', OUTSIDE_AREA_ERROR);
    for (const note of ['A', 'B', 'C']) await phone.enqueueComplaint(note);
    await advanceClock(60_000);
  });

  it('A is retried until the server accepts it', async () => {
    phone.server.errors.delete('A');
    await advanceClock(11_000);

    expect(phone.listServerNotes()).toEqual(['C', 'A']);
  });

  it('B is failed with its reason, after one request', () => {
    expect(phone.listItems()[1].delivery).toEqual({ status: 'failed', refusal: { reason: 'outsideArea' } });
    expect(countRequests('B')).toBe(1);
  });

  it('C is sent without waiting for either', () => {
    expect(phone.listStatuses()).toEqual(['pending', 'failed', 'sent']);
  });
});

describe.each([
  ['uploads', []],
  ['function calls', [null]],
])('F9: %s hang and no connectivity event arrives', (_name, initialFaults) => {
  it.each([1000, 15_400, 31_000, 600_000])('an outage of %d ms delays delivery by under 30 s', async (outageMs) => {
    Object.assign(phone.link, { nextFaults: [...initialFaults], fault: 'timeout' });
    await phone.enqueueComplaint('A');
    await advanceClock(outageMs);
    expect(phone.listStatuses()).toEqual(['pending']);

    phone.link.fault = null;
    await advanceClock(30_000);

    expect(phone.listStatuses()).toEqual(['sent']);
  });
});

it('F9: an hour of failed requests delays delivery by under 30 s, with no connectivity event', async () => {
  phone.link.fault = 'droppedRequest';
  await phone.enqueueComplaint('A');
  await advanceClock(3_600_000);

  phone.link.fault = null;
  await advanceClock(30_000);

  expect(phone.listStatuses()).toEqual(['sent']);
});

it('F10: a request whose first 2 responses are lost is stored once and reported as created', async () => {
  phone.link.nextFaults = [null, 'lostResponse', 'lostResponse'];

  await phone.enqueueComplaint('A');
  await advanceClock(30_000);

  expect(countRequests('A')).toBe(3);
  expect(phone.listServerNotes()).toEqual(['A']);
  expect(phone.listItems()[0].delivery).toMatchObject({ status: 'sent', response: { outcome: 'created' } });
});

// A's delivery takes 480 ms, so these delays kill the process during each of its steps.
it.each([0, 60, 150, 210, 300, 400, 450])(
  'F11: B is enqueued while A uploads, a kill follows after %d ms, and both are sent once',
  async (delayMs) => {
    await phone.enqueueComplaint('A');
    await phone.enqueueComplaint('B');
    await advanceClock(delayMs);
    expect(phone.listStatuses()).toEqual(['pending', 'pending']);

    await phone.restartApp();
    await advanceClock(5000);

    expect(phone.listServerNotes()).toEqual(['A', 'B']);
    expect(phone.server.uploads).toHaveLength(2);
  },
);

it('resumes an interrupted complaint at its next unsent photo after a restart', async () => {
  phone.link.nextFaults = [null, 'timeout'];
  await phone.enqueueComplaint('A', { photoCount: 3 });
  await advanceClock(1000);

  await phone.restartApp();
  await advanceClock(5000);

  expect(phone.link.requests).toEqual(['A photo 1', 'A photo 2', 'A photo 2', 'A photo 3', 'A']);
});

it('keeps capturedAt and renews sentAt on each attempt', async () => {
  phone.link.fault = 'droppedRequest';
  await phone.enqueueComplaint('A');
  await advanceClock(600_000);

  phone.link.fault = null;
  await advanceUntilSettled(phone.getQueue().flush());

  const [{ capturedAt, sentAt }] = phone.server.complaints;
  expect(Math.floor((Date.parse(sentAt) - Date.parse(capturedAt)) / 1000)).toBe(600);
});

it('holds an item back while an earlier one with its order key is pending', async () => {
  phone.server.errors.set('A', INTERNAL_ERROR);

  await phone.enqueueComplaint('A', { orderKey: 'complaint-1' });
  await phone.enqueueComplaint('B', { orderKey: 'complaint-1' });
  await advanceClock(60_000);

  expect(countRequests('B photo 1')).toBe(0);
});

it('sends nothing for an official who is signed out', async () => {
  phone.setOfficial('vdo-2');

  await phone.enqueueComplaint('A', { ownerId: 'vdo-1' });
  await advanceClock(60_000);

  expect(phone.link.requests).toEqual([]);
});

it('does not send an item as the official who signed in during its token refresh', async () => {
  phone.setOfficial('vdo-1');
  await phone.enqueueComplaint('A', { ownerId: 'vdo-1' });
  // The photo is stored at 240 ms, and the token for the complaint arrives at 260 ms.
  await advanceClock(250);

  phone.setOfficial('vdo-2');
  await advanceClock(60_000);

  expect(phone.link.requests).toEqual(['A photo 1']);
});

it('an item that waited long offline is not starved by newer items that keep failing', async () => {
  phone.link.fault = 'droppedRequest';
  await phone.enqueueComplaint('A');
  await advanceClock(600_000);
  for (const note of ['B', 'C', 'D']) {
    phone.server.errors.set(note, INTERNAL_ERROR);
    await phone.enqueueComplaint(note);
  }

  phone.link.fault = null;
  await advanceClock(30_000);

  expect(phone.listServerNotes()).toEqual(['A']);
});

it('a flush without a network costs 3 requests however long the queue is', async () => {
  phone.link.fault = 'droppedRequest';
  for (let index = 0; index < 20; index += 1) await phone.enqueueComplaint(`item ${index}`);
  await advanceUntilSettled(phone.getQueue().flush());
  phone.link.requests = [];

  await advanceUntilSettled(phone.getQueue().flush());

  expect(phone.link.requests).toHaveLength(3);
});
