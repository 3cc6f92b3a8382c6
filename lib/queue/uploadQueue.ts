import type { LocalMedia, RecordStore, UploadQueue } from '@/context/offline';
import { operationSchema } from '@/domain/queue/operation';
import type { QueueItem } from '@/domain/queue/queueItem';
import { logError } from '@/lib/logError';

import { createFlushScheduler } from './flushScheduler';
import { copyItemMedia, createUnsentMedia } from './itemMedia';
import { createQueueStore } from './queueStore';
import type { Transport } from './transport';

// Screens show a sent item until their own data includes it, which can be days later if the signal drops at once.
const RETAINED_SENT_ITEM_COUNT = 50;

interface UploadQueueDependencies {
  records: RecordStore;
  transport: Transport;
  localMedia: LocalMedia;
  createUuid(): string;
  /** Called when an item is delivered after a pass that left items pending. */
  onRecovery(): void;
}

interface ManagedUploadQueue extends UploadQueue {
  /** Must resolve before any other method is called. */
  load(): Promise<void>;
  stop(): void;
}

export function createUploadQueue(dependencies: UploadQueueDependencies): ManagedUploadQueue {
  const { records, transport, localMedia, createUuid, onRecovery } = dependencies;
  const store = createQueueStore(records);
  const { flush, stop } = createFlushScheduler({ store, transport, localMedia }, onRecovery);
  let lastSequence = 0;

  function findItem(itemId: string): QueueItem | undefined {
    return store.getState().items.find((item) => item.id === itemId);
  }

  return {
    store,
    flush,
    stop,

    async load() {
      await store.load();
      const { items } = store.getState();
      lastSequence = Math.max(0, ...items.map((item) => item.sequence));
      const expiredItems = items.filter((item) => item.delivery.status === 'sent').slice(0, -RETAINED_SENT_ITEM_COUNT);
      await Promise.all(expiredItems.map((item) => store.removeItem(item.id))).catch(logError);
    },

    async enqueue(ownerId, operation, { requestId = createUuid(), orderKey = requestId, mediaUrls = [] } = {}) {
      if (findItem(requestId)) return requestId;
      // The clock alone would not do: it can be set back.
      lastSequence = Math.max(lastSequence + 1, Date.now());
      await store.saveItem({
        id: requestId,
        ownerId,
        sequence: lastSequence,
        orderKey,
        capturedAt: new Date().toISOString(),
        // Validating now guarantees that the item can be read back after a restart.
        operation: operationSchema.parse(operation),
        media: createUnsentMedia(mediaUrls),
        delivery: { status: 'pending' },
      });
      void flush();
      return requestId;
    },

    async retry(itemId) {
      const item = findItem(itemId);
      if (item?.delivery.status !== 'failed') return;
      // The server deletes uploads that no record claimed, and answers their replay with the deleted URL.
      const needsNewUploads = item.delivery.refusal.reason === 'unknownMedia';
      const nextItem = needsNewUploads ? await copyItemMedia(localMedia, item) : item;
      await store.saveItem({ ...nextItem, delivery: { status: 'pending' } });
      if (needsNewUploads) localMedia.remove(Object.keys(item.media)).catch(logError);
      void flush();
    },

    async discard(itemId) {
      const item = findItem(itemId);
      // A pending item may already be on the server, with only its response lost.
      if (item?.delivery.status === 'pending') return;
      await store.removeItem(itemId);
      if (item) await localMedia.remove(Object.keys(item.media));
    },
  };
}
