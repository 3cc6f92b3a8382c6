import { Bytes } from 'firebase/firestore';

import type { Services } from '@/context/services';
import { isLocalUrl } from '@/lib/media/localMedia';

type MediaServices = Pick<Services, 'localMedia' | 'mediaCache'>;

/** Data URIs by media URL. */
export type PhotoDataUris = Map<string | null, string>;

/** The print view can open neither the app's files nor authenticated URLs. Rejects when a photo is unavailable. */
export async function readPhotoDataUris(
  services: MediaServices,
  ownerId: string,
  urls: string[],
): Promise<PhotoDataUris> {
  const dataUris: PhotoDataUris = new Map();
  // One at a time, since parallel downloads on a weak link would all time out.
  for (const url of urls) {
    const bytes = await readPhoto(services, ownerId, url);
    if (!bytes) throw new Error(`no file exists for "${url}"`);
    dataUris.set(url, `data:image/jpeg;base64,${Bytes.fromUint8Array(bytes).toBase64()}`);
  }
  return dataUris;
}

async function readPhoto(
  { localMedia, mediaCache }: MediaServices,
  ownerId: string,
  url: string,
): Promise<Uint8Array | null> {
  if (isLocalUrl(url)) return (await localMedia.read(url))?.bytes ?? null;
  // Offline, the phone still has the thumbnail that the report's screen showed.
  return mediaCache.read(ownerId, url, 'full').catch(() => mediaCache.read(ownerId, url, 'thumbnail'));
}
