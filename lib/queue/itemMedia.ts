import type { LocalMedia } from '@/context/offline';
import type { Operation } from '@/domain/queue/operation';
import type { QueueItem } from '@/domain/queue/queueItem';
import { isLocalPhotoUrl } from '@/lib/media/localMedia';

export function createUnsentMedia(localUrls: string[]): QueueItem['media'] {
  return Object.fromEntries(localUrls.map((url) => [url, null]));
}

/** Replaces each key of `replacements` with its value, at any depth of the payload. */
export function replaceMediaUrls(operation: Operation, replacements: QueueItem['media']): Operation {
  const newUrls = new Map(Object.entries(replacements));
  return JSON.parse(JSON.stringify(operation), (_key, value) => newUrls.get(value) ?? value);
}

/** Returns `item` with a copy of each file. A copy has a new `requestId`, so the server takes it as a new upload. */
export async function copyItemMedia(localMedia: LocalMedia, item: QueueItem): Promise<QueueItem> {
  const copyUrls: Record<string, string> = {};
  for (const url of Object.keys(item.media)) {
    const file = await localMedia.read(url);
    copyUrls[url] = file ? await localMedia.save(file.bytes, isLocalPhotoUrl(url) ? 'jpg' : 'm4a') : url;
  }
  const operation = replaceMediaUrls(item.operation, copyUrls);
  return { ...item, operation, media: createUnsentMedia(Object.values(copyUrls)) };
}
