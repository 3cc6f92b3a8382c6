import { z, type ZodType } from 'zod';
import { createStore } from 'zustand';

import type { CacheEntry, QueryCache, RecordStore } from '@/context/offline';

// Android's AsyncStorage holds 6 MB in all and 2 MB per value. A character takes at most 3 bytes,
// so these lengths leave at least half of the storage to the upload queue and drafts.
const MAX_CACHE_LENGTH = 1_000_000;
const MAX_ENTRY_LENGTH = 300_000;

const timestampSchema = z.object({ updatedAt: z.string() });

export function createQueryCache(records: RecordStore): QueryCache {
  const pageCounts = createStore<Record<string, number>>(() => ({}));

  function readEntry<T>(recordKey: string, schema: ZodType<T>): CacheEntry<T> | undefined {
    return records.get(recordKey, timestampSchema.extend({ data: schema }));
  }

  function getTotalLength(): number {
    return records.listKeys().reduce((length, key) => length + records.getText(key).length, 0);
  }

  async function evictOldestEntries(): Promise<void> {
    const entries = records
      .listKeys()
      .map((key) => ({ key, updatedAt: records.get(key, timestampSchema)?.updatedAt ?? '' }))
      .sort((first, second) => first.updatedAt.localeCompare(second.updatedAt));
    // Freeing a whole entry's worth of room keeps this scan, which parses every entry, off most writes.
    for (const { key } of entries) {
      if (getTotalLength() <= MAX_CACHE_LENGTH - MAX_ENTRY_LENGTH) return;
      await records.remove(key);
    }
  }

  return {
    pageCounts,
    read: (ownerId, key, schema) => readEntry(`${ownerId}/${key}`, schema),

    readAll: (ownerId, keyPrefix, schema) =>
      records
        .listKeys(`${ownerId}/${keyPrefix}`)
        .flatMap((key) => readEntry(key, schema) ?? [])
        .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt)),

    async write(ownerId, key, entry) {
      // A list paged past the limit keeps its earlier, shorter entry.
      if (JSON.stringify(entry).length > MAX_ENTRY_LENGTH) return;
      await records.set(`${ownerId}/${key}`, entry);
      if (getTotalLength() > MAX_CACHE_LENGTH) await evictOldestEntries();
    },

    async clear(ownerId) {
      pageCounts.setState({}, true);
      await Promise.all(records.listKeys(`${ownerId}/`).map(records.remove));
    },
  };
}
