import { MAX_NOTE_LENGTH, MAX_PHOTO_BYTES } from '@/domain/limits';
import { advanceClock, advanceUntilSettled, installFakeClock } from '@/tests/support/phone/fakeClock';
import { OUTSIDE_AREA_ERROR } from '@/tests/support/phone/fakeServer';
import { createSimulatedPhone } from '@/tests/support/phone/simulatedPhone';

jest.mock('@/lib/logError');

let phone: ReturnType<typeof createSimulatedPhone>;

installFakeClock();
beforeEach(() => {
  phone = createSimulatedPhone();
});

function rejectStorageWrites() {
  return jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
}

it('F6: restores 20 queued complaints of 3 full-size photos from storage limited to 6 MB', async () => {
  const photos = Array(3).fill(Buffer.alloc(MAX_PHOTO_BYTES - 1));
  phone.link.fault = 'timeout';
  for (let index = 0; index < 20; index += 1) await phone.enqueueComplaint('न'.repeat(MAX_NOTE_LENGTH), { photos });
  const expectedItems = phone.listItems();

  await phone.restartApp();

  expect(phone.listStatuses()).toEqual(Array(20).fill('pending'));
  expect(phone.listItems()).toEqual(expectedItems);
  expect(await phone.files.list()).toHaveLength(60);
});

it('F6: a failed storage write rejects and queues nothing', async () => {
  rejectStorageWrites();

  await expect(phone.enqueueComplaint('A')).rejects.toThrow('SQLITE_FULL');

  expect(phone.listItems()).toEqual([]);
});

it('ignores a second enqueue with the same requestId', async () => {
  const requestId = await phone.enqueueComplaint('A');
  const [{ ownerId, operation }] = phone.listItems();
  await advanceClock(5000);

  await advanceUntilSettled(phone.getQueue().enqueue(ownerId, operation, { requestId }));

  expect(phone.listStatuses()).toEqual(['sent']);
});

it('deletes the photos of a sent item from the phone', async () => {
  await phone.enqueueComplaint('A', { photoCount: 3 });
  await advanceClock(5000);

  expect(await phone.files.list()).toEqual([]);
});

it('keeps only the newest 50 sent items after a restart', async () => {
  for (let index = 0; index < 52; index += 1) await phone.enqueueComplaint(`item ${index}`);
  await advanceClock(60_000);

  await phone.restartApp();

  expect(phone.storage.values.size).toBe(50);
  expect(phone.listItems()[0].operation.payload).toMatchObject({ note: 'item 2' });
});

it('fails an item whose photo is no longer on the phone', async () => {
  phone.link.fault = 'droppedRequest';
  await phone.enqueueComplaint('A');

  phone.files.files.clear();
  await advanceClock(5000);

  expect(phone.listItems()[0].delivery).toEqual({ status: 'failed', refusal: { reason: 'mediaMissing' } });
});

it('does not discard a pending item, which the server may already have', async () => {
  phone.link.fault = 'lostResponse';
  const itemId = await phone.enqueueComplaint('A');

  await phone.getQueue().discard(itemId);

  expect(phone.listStatuses()).toEqual(['pending']);
});

describe('storage that fills up after an enqueue', () => {
  let storageWrites: jest.SpyInstance;

  beforeEach(async () => {
    await phone.enqueueComplaint('A');
    storageWrites = rejectStorageWrites();
    await advanceClock(60_000);
  });

  it('does not repeat or block the delivery', () => {
    expect(phone.link.requests).toEqual(['A photo 1', 'A']);
    expect(phone.listStatuses()).toEqual(['sent']);
  });

  it('leads to a harmless replay at the next launch', async () => {
    storageWrites.mockRestore();

    await phone.restartApp();
    await advanceClock(5000);

    expect(phone.listServerNotes()).toEqual(['A']);
    expect(phone.listStatuses()).toEqual(['sent']);
  });
});

describe('a corrupt item', () => {
  beforeEach(async () => {
    phone.link.fault = 'timeout';
    const itemId = await phone.enqueueComplaint('A');
    await phone.enqueueComplaint('B');
    const key = `ujla-gaon/queue/${itemId}`;
    phone.storage.values.set(key, phone.storage.values.get(key).slice(0, -10));

    phone.link.fault = null;
    await phone.restartApp();
    await advanceClock(5000);
  });

  it('costs no other item', () => {
    expect(phone.listServerNotes()).toEqual(['B']);
  });

  it('keeps its photo, for a release that can recover it', () => {
    expect([...phone.files.files.values()].map((bytes) => Buffer.from(bytes).toString())).toEqual(['A photo 1']);
  });
});

describe('a refused item', () => {
  let itemId: string;

  beforeEach(async () => {
    phone.server.errors.set('A', OUTSIDE_AREA_ERROR);
    itemId = await phone.enqueueComplaint('A');
    await advanceClock(5000);
    phone.server.errors.clear();
  });

  async function retryItem() {
    await advanceUntilSettled(phone.getQueue().retry(itemId));
    await advanceClock(5000);
  }

  it('stays failed after a restart', async () => {
    await phone.restartApp();
    await advanceClock(60_000);

    expect(phone.listStatuses()).toEqual(['failed']);
  });

  it('is retried without uploading its photo again', async () => {
    await retryItem();

    expect(phone.link.requests).toEqual(['A photo 1', 'A', 'A']);
    expect(phone.listStatuses()).toEqual(['sent']);
  });

  it('is retried with a new upload once the server reports that it deleted the first', async () => {
    phone.server.uploads.length = 0;
    await retryItem();

    await retryItem();

    expect(phone.server.complaints).toMatchObject([{ note: 'A', photos: ['A photo 1'] }]);
    expect(await phone.files.list()).toEqual([]);
  });

  it('is discarded with its photo', async () => {
    await phone.getQueue().discard(itemId);

    expect(await phone.storage.getAllKeys()).toEqual([]);
    expect(await phone.files.list()).toEqual([]);
  });
});
