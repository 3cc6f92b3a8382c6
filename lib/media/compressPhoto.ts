import type { Bitmap, Bytes, Device, ImageSize } from '@/context/device';
import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX } from '@/domain/limits';

/** About 22 s on a 50 kbit/s link. */
const TARGET_PHOTO_BYTES = 140_000;

// Quality gives way to the target size down to 0.3, and below that only to meet the server's limit.
const ENCODING_STEPS = [
  { quality: 0.6, maxBytes: TARGET_PHOTO_BYTES },
  { quality: 0.45, maxBytes: TARGET_PHOTO_BYTES },
  { quality: 0.3, maxBytes: MAX_PHOTO_BYTES },
  { quality: 0.1, maxBytes: MAX_PHOTO_BYTES },
];

/** Returns the image at `uri` as an upright JPEG of at most 1280 px and under 500 KB, without metadata. */
export async function compressPhoto(decodeImage: Device['decodeImage'], uri: string): Promise<Bytes> {
  const original = await decodeImage(uri);
  const resized = await original.resize(fitWithinMaxEdge(original)).finally(original.release);
  return encodeWithinLimit(resized).finally(resized.release);
}

function fitWithinMaxEdge({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

async function encodeWithinLimit(bitmap: Bitmap): Promise<Bytes> {
  for (const { quality, maxBytes } of ENCODING_STEPS) {
    const bytes = await bitmap.encodeJpeg(quality);
    if (bytes.length < maxBytes) return bytes;
  }
  throw new Error(
    `a ${bitmap.width}x${bitmap.height} image exceeds MAX_PHOTO_BYTES=${MAX_PHOTO_BYTES} at every quality`,
  );
}
