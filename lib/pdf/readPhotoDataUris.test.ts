import { randomUUID } from 'node:crypto';

import { createLocalMedia } from '@/lib/media/localMedia';
import { createMediaCache } from '@/lib/media/mediaCache';
import { createMemoryFileStore } from '@/tests/support/phone/memoryStorage';

import { readPhotoDataUris } from './readPhotoDataUris';

let downloadMedia;
let services;

beforeEach(() => {
  downloadMedia = jest.fn(async (_ownerId, _url, size) => Buffer.from(size));
  services = {
    localMedia: createLocalMedia(createMemoryFileStore(), randomUUID),
    mediaCache: createMediaCache(createMemoryFileStore(), downloadMedia),
  };
});

const readDataUri = async (url) => (await readPhotoDataUris(services, 'vdo', [url])).get(url);

describe('readPhotoDataUris', () => {
  it('reads a queued photo from the phone', async () => {
    const url = await services.localMedia.save(new Uint8Array([0xff, 0xd8, 0xff]), 'jpg');

    expect(await readDataUri(url)).toBe('data:image/jpeg;base64,/9j/');
  });

  it('downloads the full size of an uploaded photo', async () => {
    expect(await readDataUri('photo')).toBe(`data:image/jpeg;base64,${btoa('full')}`);
  });

  it('uses the stored thumbnail offline', async () => {
    await services.mediaCache.getUri('vdo', 'photo', 'thumbnail');
    downloadMedia.mockRejectedValue(new Error('offline'));

    expect(await readDataUri('photo')).toBe(`data:image/jpeg;base64,${btoa('thumbnail')}`);
  });

  it('rejects offline when the phone has no copy', async () => {
    downloadMedia.mockRejectedValue(new Error('offline'));

    await expect(readDataUri('photo')).rejects.toThrow('offline');
  });
});
