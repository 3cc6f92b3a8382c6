import fc from 'fast-check';

import { NETWORK_FAULTS } from '@/dev/networkFaults';
import { CITIZEN_OWNER_ID } from '@/lib/session/identity';
import { advanceClock, installFakeClock } from '@/tests/support/phone/fakeClock';
import { createFakeServer, OUTSIDE_AREA_ERROR } from '@/tests/support/phone/fakeServer';
import { createSimulatedPhone, listPhotoContents } from '@/tests/support/phone/simulatedPhone';

const RUN_OPTIONS = { seed: 20_270_108, numRuns: 1000 };
const OFFICIAL_IDS = ['vdo-1', 'vdo-2'];
/** Covers a timeout in progress, the longest retry delay and every late arrival. */
const RECOVERY_MS = 60_000;

const enqueueCommand = fc.record({
  type: fc.constant('enqueue'),
  ownerId: fc.constantFrom(CITIZEN_OWNER_ID, ...OFFICIAL_IDS),
  orderKey: fc.constantFrom(undefined, 'shared'),
  photoCount: fc.integer({ min: 1, max: 3 }),
  isRefused: fc.constantFrom(false, false, false, true),
});
const commands = fc.array(
  fc.oneof(
    { weight: 2, arbitrary: enqueueCommand },
    fc.record({ type: fc.constant('fault'), skippedCount: fc.nat(3), fault: fc.constantFrom(...NETWORK_FAULTS) }),
    // Short waits put the next restart or switch between any two steps of a delivery.
    {
      weight: 2,
      arbitrary: fc.record({ type: fc.constant('wait'), durationMs: fc.oneof(fc.nat(900), fc.nat(20_000)) }),
    },
    fc.record({ type: fc.constant('restart') }),
    fc.record({ type: fc.constant('switchIdentity'), officialId: fc.constantFrom(null, ...OFFICIAL_IDS) }),
  ),
  { minLength: 4, maxLength: 24, size: 'max' },
);

installFakeClock();

function switchIdentity(phone, officialId) {
  phone.setOfficial(officialId);
  void phone.getQueue().flush();
}

async function runCommand(phone, { type, note, ...command }) {
  if (type === 'enqueue') await phone.enqueueComplaint(note, command);
  if (type === 'fault') phone.link.nextFaults.push(...Array(command.skippedCount).fill(null), command.fault);
  if (type === 'wait') await advanceClock(command.durationMs);
  if (type === 'restart') await phone.restartApp();
  if (type === 'switchIdentity') switchIdentity(phone, command.officialId);
}

async function recoverNetwork(phone) {
  phone.link.nextFaults = [];
  for (const officialId of OFFICIAL_IDS) {
    switchIdentity(phone, officialId);
    await advanceClock(RECOVERY_MS);
  }
}

function expectStoredOnce({ server }, { note, ownerId, photoCount }) {
  const complaints = server.complaints.filter((complaint) => complaint.note === note);
  if (complaints.length !== 1) throw new Error(`"${note}" is stored ${complaints.length} times`);
  expect(complaints[0]).toMatchObject({ callerId: ownerId, photos: listPhotoContents(note, photoCount) });
}

function expectFailedWithContent(phone, { note, photoCount }) {
  const item = phone.listItems().find(({ operation }) => operation.payload.note === note);
  const photos = item.operation.payload.photoUrls.map((url) => phone.files.files.get(url.replace('local:', '')));
  expect(item.delivery).toEqual({ status: 'failed', refusal: { reason: 'outsideArea' } });
  expect(photos.map((bytes) => Buffer.from(bytes).toString())).toEqual(listPhotoContents(note, photoCount));
}

function expectOrderKept(phone, acceptedItems) {
  for (const ownerId of [CITIZEN_OWNER_ID, ...OFFICIAL_IDS]) {
    const notes = acceptedItems.filter((item) => item.ownerId === ownerId && item.orderKey).map((item) => item.note);
    expect(phone.listServerNotes().filter((note) => notes.includes(note))).toEqual(notes);
  }
}

function createDeliveryProperty(serverOptions) {
  return fc.asyncProperty(commands, async (generatedCommands) => {
    jest.clearAllTimers();
    const phone = createSimulatedPhone(createFakeServer(serverOptions));
    const sequence = generatedCommands.map((command, index) => ({ ...command, note: `item ${index}` }));
    const items = sequence.filter((command) => command.type === 'enqueue');
    const refusedItems = items.filter((item) => item.isRefused);
    const acceptedItems = items.filter((item) => !item.isRefused);
    for (const { note } of refusedItems) phone.server.errors.set(note, OUTSIDE_AREA_ERROR);

    phone.setOfficial(OFFICIAL_IDS[0]);
    for (const command of sequence) await runCommand(phone, command);
    await recoverNetwork(phone);

    for (const item of acceptedItems) expectStoredOnce(phone, item);
    for (const item of refusedItems) expectFailedWithContent(phone, item);
    expectOrderKept(phone, acceptedItems);
    expect(phone.listStatuses()).toEqual(items.map((item) => (item.isRefused ? 'failed' : 'sent')));
  });
}

it('every item is stored once as its owner, or fails with its content kept, in 1,000 fault sequences', async () => {
  await fc.assert(createDeliveryProperty({ isIdempotent: true }), RUN_OPTIONS);
});

it('the same sequences store an item twice on a server without idempotency', async () => {
  const result = await fc.check(createDeliveryProperty({ isIdempotent: false }), {
    ...RUN_OPTIONS,
    endOnFailure: true,
  });

  expect(result.errorInstance).toMatchObject({ message: expect.stringContaining('is stored 2 times') });
});
