import sharp from 'sharp';

import type { Bitmap } from '@/context/device';

async function createBitmap(image: sharp.Sharp): Promise<Bitmap> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  const openPixels = () => sharp(data, { raw: info });
  return {
    width: info.width,
    height: info.height,
    resize: (size) => createBitmap(openPixels().resize({ ...size, fit: 'fill' })),
    encodeJpeg: async (quality) =>
      new Uint8Array(
        await openPixels()
          .jpeg({ quality: Math.round(quality * 100) })
          .toBuffer(),
      ),
    release() {},
  };
}

/** Stands in for expo-image-manipulator. `uri` is a base64 data URI. */
export function decodeImage(uri: string): Promise<Bitmap> {
  return createBitmap(sharp(Buffer.from(uri.split(',')[1], 'base64')).autoOrient());
}

export function createDataUri(jpeg: Buffer): string {
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}
