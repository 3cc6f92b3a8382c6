import type { Sharp } from 'sharp';

import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX, THUMBNAIL_EDGE_PX } from '@/domain/limits';

import { createRefusal } from '../core/refusal';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const JPEG_QUALITIES = [70, 50, 30, 10];
/** A small file can declare dimensions that exhaust memory when decoded. */
const MAX_INPUT_PIXEL_COUNT = 25_000_000;

/** Re-encodes an upload as an upright JPEG without metadata, at full size and as a thumbnail. */
export async function processPhoto(upload: Buffer): Promise<{ photo: Buffer; thumbnail: Buffer }> {
  // All functions share one bundle; a top-level import would load libvips in every cold start.
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest cannot run a dynamic import().
  const sharp: typeof import('sharp').default = require('sharp');

  try {
    const image = sharp(upload, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXEL_COUNT });
    const { format } = await image.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`format "${format}" is not accepted`);

    const [photo, thumbnail] = await Promise.all([
      encodeJpeg(image, MAX_PHOTO_EDGE_PX),
      encodeJpeg(image, THUMBNAIL_EDGE_PX),
    ]);
    return { photo, thumbnail };
  } catch (error) {
    throw createRefusal('invalidMedia', `The body is not a valid JPEG, PNG or WebP image (${error})`);
  }
}

/** Tries lower qualities in turn, because re-encoding a noisy photo can make it larger than the upload was. */
async function encodeJpeg(image: Sharp, maxEdgePx: number): Promise<Buffer> {
  const resizedImage = image
    .clone()
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });

  for (const quality of JPEG_QUALITIES) {
    const jpeg = await resizedImage.jpeg({ quality }).toBuffer();
    if (jpeg.length <= MAX_PHOTO_BYTES) return jpeg;
  }
  throw new Error(`the image exceeds ${MAX_PHOTO_BYTES} bytes at the lowest quality`);
}
