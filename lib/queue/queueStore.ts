import { createStore, type StoreApi } from 'zustand';

import type { QueueState, RecordStore } from '@/context/offline';
import { queueItemSchema, type QueueItem } from '@/domain/queue/queueItem';

export interface QueueStore extends StoreApi<QueueState> {
  load(): Promise<void>;
  saveItem(item: QueueItem): Promise<void>;
  removeItem(itemId: string): Promise<void>;
}

/** One storage key per item. State changes only after storage has, so screens never show what a kill would lose. */
export function createQueueStore(records: RecordStore): QueueStore {
  const store = createStore<QueueState>(() => ({ items: [], progress: null }));

  function setItems(items: QueueItem[]): void {
    store.setState({ items: items.sort((first, second) => first.sequence - second.sequence) });
  }

  function listOtherItems(itemId: string): QueueItem[] {
    return store.getState().items.filter((item) => item.id !== itemId);
  }

  return {
    ...store,
    async load() {
      await records.load();
      setItems(records.listKeys().flatMap((key) => records.get(key, queueItemSchema) ?? []));
    },
    async saveItem(item) {
      await records.set(item.id, item);
      setItems([...listOtherItems(item.id), item]);
    },
    async removeItem(itemId) {
      await records.remove(itemId);
      setItems(listOtherItems(itemId));
    },
  };
}
