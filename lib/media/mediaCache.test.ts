import { createMemoryFileStore } from '@/tests/support/phone/memoryStorage';

import { createMediaCache, trimMediaCache } from './mediaCache';

const BYTES = new Uint8Array([1]);

let files: ReturnType<typeof createMemoryFileStore>;
let downloadMedia: jest.Mock;
let cache: ReturnType<typeof createMediaCache>;

beforeEach(() => {
  files = createMemoryFileStore();
  downloadMedia = jest.fn(async () => BYTES);
  cache = createMediaCache(files, downloadMedia);
});

function getThumbnailUri(ownerId = 'vdo-1') {
  return cache.getUri(ownerId, 'media:photo.jpg', 'thumbnail');
}

it('downloads a photo once for concurrent and later requests', async () => {
  await Promise.all([getThumbnailUri(), getThumbnailUri()]);
  await getThumbnailUri();

  expect(downloadMedia).toHaveBeenCalledTimes(1);
});

it('downloads again after a failed download', async () => {
  downloadMedia.mockRejectedValueOnce(new Error('network error'));
  await expect(getThumbnailUri()).rejects.toThrow('network error');

  expect(await getThumbnailUri()).toMatch(/^file:/);
});

it('clears only the given owner', async () => {
  await getThumbnailUri('vdo-1');
  await getThumbnailUri('citizen');

  await cache.clear('vdo-1');

  expect(await files.list()).toEqual([expect.stringMatching(/^citizen_/)]);
});

it('does not keep a download that finishes after its owner is cleared', async () => {
  downloadMedia.mockImplementation(() => cache.clear('vdo-1').then(() => BYTES));

  await getThumbnailUri('vdo-1');

  expect(await files.list()).toEqual([]);
});

it('trims the cache to its newest 500 files', async () => {
  const fileNames = Array.from({ length: 503 }, (_, index) => `photo-${index}`);
  for (const fileName of fileNames) await files.write(fileName, BYTES);

  await trimMediaCache(files);

  expect(await files.list()).toEqual(fileNames.slice(3));
});
