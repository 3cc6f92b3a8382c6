import type { LocalMedia } from '@/context/offline';
import type { QueueItem } from '@/domain/queue/queueItem';
import { getRefusal, RequestError } from '@/lib/api/errors';
import { logError } from '@/lib/logError';

import { replaceMediaUrls } from './itemMedia';
import type { QueueStore } from './queueStore';
import type { Transport } from './transport';

export interface DeliveryDependencies {
  store: QueueStore;
  transport: Transport;
  localMedia: LocalMedia;
}

/** Leaves the item sent or failed. Rejects, with the item still pending, on any error that is not a refusal. */
export async function deliverItem(dependencies: DeliveryDependencies, pendingItem: QueueItem): Promise<void> {
  const { store } = dependencies;
  let item = pendingItem;
  try {
    // Each uploaded URL is stored, so an interrupted item resumes at the next file.
    for (const localUrl of Object.keys(item.media).filter((url) => !item.media[url])) {
      item = { ...item, media: { ...item.media, [localUrl]: await uploadFile(dependencies, item, localUrl) } };
      await store.recordProgress(item);
    }
    await sendItem(dependencies, item);
  } catch (error) {
    const refusal = getRefusal(error);
    if (!refusal) throw error;
    await store.recordProgress({ ...item, delivery: { status: 'failed', refusal } });
  } finally {
    store.setState({ progress: null });
  }
}

async function uploadFile(
  { store, transport, localMedia }: DeliveryDependencies,
  item: QueueItem,
  localUrl: string,
): Promise<string> {
  const file = await localMedia.read(localUrl);
  if (!file) throw new RequestError(`no file exists for "${localUrl}"`, 'not-found', { reason: 'mediaMissing' });

  const localUrls = Object.keys(item.media);
  const index = localUrls.indexOf(localUrl);
  return transport.uploadMedia(item.ownerId, {
    ...file,
    onProgress: (fraction) =>
      store.setState({ progress: { itemId: item.id, fraction: (index + fraction) / localUrls.length } }),
  });
}

async function sendItem({ store, transport, localMedia }: DeliveryDependencies, item: QueueItem): Promise<void> {
  const operation = replaceMediaUrls(item.operation, item.media);
  const request = { requestId: item.id, capturedAt: item.capturedAt, sentAt: new Date().toISOString() };
  const response = await transport.sendOperation(item.ownerId, operation, request);

  const delivery = { status: 'sent', sentAt: new Date().toISOString(), response } as const;
  const isStored = await store.recordProgress({ ...item, operation, media: {}, delivery });
  // An item that storage still holds as pending is replayed at the next launch, which needs its files.
  if (isStored) await localMedia.remove(Object.keys(item.media)).catch(logError);
}
