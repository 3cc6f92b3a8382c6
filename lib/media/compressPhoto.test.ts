import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

import { createDataUri, decodeImage } from '@/tests/support/phone/sharpDecoder';
import { createJpeg } from '@/tests/support/photos';

import { compressPhoto } from './compressPhoto';

async function readCompressedMetadata(jpeg: Buffer) {
  return sharp(await compressPhoto(decodeImage, createDataUri(jpeg))).metadata();
}

/** As a camera saves a portrait: landscape pixels and an orientation tag. The noise is coarse, so it survives scaling. */
function createNoisyPortrait(): Promise<Buffer> {
  return sharp(randomBytes(1280 * 960 * 3), { raw: { width: 1280, height: 960, channels: 3 } })
    .resize(4032, 3024, { kernel: 'nearest' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '25/1 4/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

it('F15: a noisy 3024×4032 portrait with GPS tags becomes 960×1280, under 500 KB, without EXIF', async () => {
  const { width, height, size, exif } = await readCompressedMetadata(await createNoisyPortrait());

  expect({ width, height, exif }).toEqual({ width: 960, height: 1280, exif: undefined });
  expect(size).toBeLessThan(500_000);
});

it('F15: a 640×480 photo is not enlarged', async () => {
  const metadata = await readCompressedMetadata(await createJpeg({ width: 640, height: 480 }));

  expect(metadata).toMatchObject({ width: 640, height: 480 });
});
