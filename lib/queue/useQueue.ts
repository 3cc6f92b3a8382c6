import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { CorruptItem, EnqueueOptions } from '@/context/offline';
import { useServices } from '@/context/services';
import type { Operation, OperationName } from '@/domain/queue/operation';
import { hasOperation, type QueueItem } from '@/domain/queue/queueItem';
import { useIdentity, useOptionalIdentity } from '@/lib/session/useIdentity';

/** Returns a function that queues a write for the current identity. */
export function useEnqueue(): (operation: Operation, options?: EnqueueOptions) => Promise<string> {
  const { queue } = useServices();
  const { ownerId } = useIdentity();
  return (operation, options) => queue.enqueue(ownerId, operation, options);
}

/** Returns the current identity's items, oldest first. */
export function useQueueItems(): QueueItem[] {
  const ownerId = useOptionalIdentity()?.ownerId;
  const items = useStore(useServices().queue.store, (state) => state.items);
  return useMemo(() => items.filter((item) => item.ownerId === ownerId), [items, ownerId]);
}

/** Returns the current identity's pending and failed items, oldest first. */
export function useUnsentItems(): QueueItem[] {
  return useQueueItems().filter((item) => item.delivery.status !== 'sent');
}

/** Returns the current identity's corrupt items, and those whose owner is unknown. */
export function useCorruptItems(): CorruptItem[] {
  const ownerId = useOptionalIdentity()?.ownerId;
  const items = useStore(useServices().queue.store, (state) => state.corruptItems);
  return items.filter((item) => item.ownerId === ownerId || item.ownerId === null);
}

/** Returns the fraction of the item that has been uploaded, or null when it is not uploading. */
export function useUploadProgress(itemId: string): number | null {
  return useStore(useServices().queue.store, ({ progress }) =>
    progress?.itemId === itemId ? progress.fraction : null,
  );
}

/**
 * Returns the writes that data confirmed at `updatedAt` may lack, for a screen to apply on top of that data.
 * The data can already include one (a listener often beats the response), so applying it twice must be harmless.
 */
export function selectUnconfirmedItems<Name extends OperationName>(
  items: QueueItem[],
  name: Name,
  updatedAt: string | null,
): QueueItem<Name>[] {
  const now = new Date().toISOString();
  return items
    .filter((item) => hasOperation(item, name))
    .filter(({ delivery }) => {
      if (delivery.status !== 'sent') return delivery.status === 'pending';
      // A `sentAt` in the future means that the clock was set back since.
      return delivery.sentAt >= (updatedAt ?? '') && delivery.sentAt <= now;
    });
}

export function selectFailedItems<Name extends OperationName>(items: QueueItem[], name: Name): QueueItem<Name>[] {
  return items.filter((item) => hasOperation(item, name)).filter((item) => item.delivery.status === 'failed');
}
