import { z } from 'zod';

import { createRecordStore } from '@/lib/storage/recordStore';
import { createMemoryStorage } from '@/tests/support/phone/memoryStorage';

import { createQueryCache } from './queryCache';

let storage: ReturnType<typeof createMemoryStorage>;

beforeEach(() => {
  storage = createMemoryStorage();
});

async function openCache() {
  const records = createRecordStore(storage, 'cache');
  await records.load();
  return createQueryCache(records);
}

function createEntry(data: unknown, updatedAtMs = 0) {
  return { data, updatedAt: new Date(updatedAtMs).toISOString() };
}

describe('after 12 MB of Hindi text is written', () => {
  beforeEach(async () => {
    const cache = await openCache();
    for (let index = 0; index < 40; index += 1) {
      await cache.write('citizen', `list-${index}`, createEntry('क'.repeat(100_000), index));
    }
  });

  it('half of the 6 MB of storage is still free', () => {
    expect(Buffer.byteLength([...storage.values.values()].join(''))).toBeLessThanOrEqual(3_000_000);
  });

  it('the oldest entry is evicted and the newest kept', async () => {
    const cache = await openCache();

    expect(cache.read('citizen', 'list-0', z.string())).toBeUndefined();
    expect(cache.read('citizen', 'list-39', z.string())).toBeDefined();
  });
});

it('keeps the earlier entry of a list that has grown too long to store', async () => {
  const cache = await openCache();
  await cache.write('citizen', 'list', createEntry('first page'));

  await cache.write('citizen', 'list', createEntry('क'.repeat(800_000)));

  expect(cache.read('citizen', 'list', z.string())).toEqual(createEntry('first page'));
});

it("does not serve one owner's entry to another", async () => {
  const cache = await openCache();

  await cache.write('vdo-1', 'list', createEntry('inbox'));

  expect(cache.read('vdo-2', 'list', z.string())).toBeUndefined();
});

it('clears only the given owner', async () => {
  const cache = await openCache();
  await cache.write('vdo-1', 'list', createEntry('inbox'));
  await cache.write('vdo-10', 'list', createEntry('inbox'));

  await cache.clear('vdo-1');

  expect(await storage.getAllKeys()).toEqual(['ujla-gaon/cache/vdo-10/list']);
});

it.each([
  ['truncated JSON', '{"version":1,"value":{"da'],
  ['an unknown version', JSON.stringify({ version: 2, value: createEntry('text') })],
  ['another shape', JSON.stringify({ version: 1, value: createEntry(7) })],
])('an entry with %s costs no other entry', async (_name, text) => {
  await (await openCache()).write('citizen', 'valid', createEntry('text'));
  storage.values.set('ujla-gaon/cache/citizen/corrupt', text);

  expect((await openCache()).readAll('citizen', '', z.string())).toEqual([createEntry('text')]);
});
