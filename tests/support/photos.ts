import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import type { Actor } from '@/domain/accounts/roles';
import type { ServerContext } from '@/functions/src/core/context';
import { uploadMedia } from '@/functions/src/media/uploadMedia';

/** Returns a JPEG of random noise, so that no two calls give the same file. */
export function createJpeg({ width = 32, height = 24, quality = 80 } = {}): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'gray', noise } })
    .jpeg({ quality })
    .toBuffer();
}

/** Uploads a photo as `actor` and returns its URL. */
export async function uploadPhoto(
  context: ServerContext,
  actor: Actor,
  { content, now = new Date() }: { content?: Buffer; now?: Date } = {},
): Promise<string> {
  const data = { requestId: randomUUID(), content: content ?? (await createJpeg()) };
  return (await uploadMedia(context, { actor, data, now })).url;
}
