import { hash, randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { getMedia } from '@/functions/src/media/getMedia';
import { getMediaRef } from '@/functions/src/media/mediaRecords';
import { uploadMedia } from '@/functions/src/media/uploadMedia';
import { sharedContext as context } from '@/tests/support/context';
import { createJpeg, uploadPhoto } from '@/tests/support/photos';
import { createCitizen, createOfficial } from '@/tests/support/users';

import { setDailyUsage } from '../support/dailyUsage';
import { expectRefusal } from '../support/expectRefusal';

const now = new Date('2026-03-10T06:00:00Z');

let actor;
beforeEach(() => {
  actor = createCitizen();
});

function createPlainImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'gray' } });
}

async function readStoredMetadata(url) {
  return sharp((await getMedia(context, { actor, data: { url }, now })).content).metadata();
}

async function uploadAndReadMetadata(content) {
  return readStoredMetadata(await uploadPhoto(context, actor, { content }));
}

describe('F15', () => {
  it('stores a 3024×4032 portrait photo with GPS tags at 960×1280, upright and without EXIF', async () => {
    // A camera stores a portrait photo as landscape pixels with orientation 6.
    const content = await createPlainImage(4032, 3024)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '26/1 54/1 44/1' } })
      .jpeg()
      .toBuffer();

    const { width, height, exif, orientation } = await uploadAndReadMetadata(content);

    expect({ width, height, exif, orientation }).toEqual({ width: 960, height: 1280 });
  });

  it('does not enlarge a 640×480 photo', async () => {
    const content = await createJpeg({ width: 640, height: 480 });

    expect(await uploadAndReadMetadata(content)).toMatchObject({ width: 640, height: 480 });
  });

  it('keeps a noisy, strongly compressed photo under 500 KB', async () => {
    const content = await createJpeg({ width: 1280, height: 1280, quality: 35 });

    expect((await uploadAndReadMetadata(content)).size).toBeLessThanOrEqual(500_000);
  });
});

it('stores a PNG as a JPEG', async () => {
  expect(await uploadAndReadMetadata(await createPlainImage(8, 8).png().toBuffer())).toMatchObject({ format: 'jpeg' });
});

it('records the owner and the SHA-256 of the upload', async () => {
  const content = await createJpeg();

  const url = await uploadPhoto(context, actor, { content });

  expect((await getMediaRef(context, url).get()).data()).toMatchObject({
    ownerId: actor.uid,
    sha256: hash('sha256', content),
  });
});

it('keeps the first photo when a requestId is replayed with other content', async () => {
  const requestId = randomUUID();
  const uploadWithWidth = async (width) =>
    uploadMedia(context, { actor, data: { requestId, content: await createJpeg({ width }) }, now });
  const { url } = await uploadWithWidth(10);

  expect(await uploadWithWidth(20)).toEqual({ url });
  expect(await readStoredMetadata(url)).toMatchObject({ width: 10 });
});

it('accepts the retry of a request whose put failed', async () => {
  const call = { actor, data: { requestId: randomUUID(), content: await createJpeg({ width: 10 }) }, now };
  const error = new Error('Store unavailable');
  await expect(uploadMedia({ ...context, mediaStore: { put: () => Promise.reject(error) } }, call)).rejects.toBe(error);

  const { url } = await uploadMedia(context, call);

  expect(await readStoredMetadata(url)).toMatchObject({ width: 10 });
});

it.each([
  ['text', async () => Buffer.from('not an image')],
  ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
  ['a truncated JPEG', async () => (await createJpeg({ width: 320, height: 240 })).subarray(0, 5000)],
  ['an image of 26 megapixels', () => createPlainImage(5200, 5000).jpeg().toBuffer()],
])('refuses %s', async (_title, createContent) => {
  await expectRefusal(uploadPhoto(context, actor, { content: await createContent() }), 'invalidMedia');
});

describe('daily limit', () => {
  it.each([
    ['citizenUploads', 150, async () => createCitizen()],
    ['officialUploads', 1000, () => createOfficial(context, 'smd', null)],
  ])('%s is %d', async (limitName, limit, createUser) => {
    const user = await createUser();
    await setDailyUsage(context, user, limitName, { requestCount: limit - 1, now });
    await uploadPhoto(context, user, { now });

    await expectRefusal(uploadPhoto(context, user, { now }), 'dailyLimitReached', { limit });
  });

  it('does not count a replay', async () => {
    await setDailyUsage(context, actor, 'citizenUploads', { requestCount: 148, now });
    const call = { actor, data: { requestId: randomUUID(), content: await createJpeg() }, now };
    await uploadMedia(context, call);
    await uploadMedia(context, call);

    await expect(uploadPhoto(context, actor, { now })).resolves.toEqual(expect.any(String));
  });
});
