import { createStore, type StoreApi } from 'zustand';

import type { CorruptItem, QueueState, RecordStore } from '@/context/offline';
import { queueItemSchema, type QueueItem } from '@/domain/queue/queueItem';
import { logError } from '@/lib/logError';

// A corrupt record may not be JSON, so its text is searched.
const OWNER_ID_PATTERN = /"ownerId":"([^"]+)"/;

export interface QueueStore extends StoreApi<QueueState> {
  load(): Promise<void>;
  /** Changes the state only after storage has, so screens never show what a kill would lose. */
  saveItem(item: QueueItem): Promise<void>;
  /**
   * Applies what the server answered even when storage is full, and resolves to whether it was stored.
   * Losing it costs one replay after a restart, whereas ignoring it would repeat the request without end.
   */
  recordProgress(item: QueueItem): Promise<boolean>;
  removeItem(itemId: string): Promise<void>;
}

/** One storage key per item. */
export function createQueueStore(records: RecordStore): QueueStore {
  const store = createStore<QueueState>(() => ({ items: [], corruptItems: [], progress: null }));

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
      const items: QueueItem[] = [];
      const corruptItems: CorruptItem[] = [];
      for (const id of records.listKeys()) {
        const item = records.get(id, queueItemSchema);
        if (item) items.push(item);
        else corruptItems.push({ id, ownerId: records.getText(id).match(OWNER_ID_PATTERN)?.[1] ?? null });
      }
      setItems(items);
      store.setState({ corruptItems });
    },
    async saveItem(item) {
      await records.set(item.id, item);
      setItems([...listOtherItems(item.id), item]);
    },
    async recordProgress(item) {
      try {
        await records.set(item.id, item);
        return true;
      } catch (error) {
        logError(error);
        return false;
      } finally {
        setItems([...listOtherItems(item.id), item]);
      }
    },
    async removeItem(itemId) {
      await records.remove(itemId);
      setItems(listOtherItems(itemId));
      store.setState(({ corruptItems }) => ({ corruptItems: corruptItems.filter(({ id }) => id !== itemId) }));
    },
  };
}
