import type { Bytes, FileStore, KeyValueStorage } from '@/context/device';

// The limits of AsyncStorage on Android.
const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_TOTAL_BYTES = 6 * 1024 * 1024;

export function createMemoryStorage(values = new Map<string, string>()) {
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key: string) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null] as const),
    async setItem(key, value) {
      const otherValues = [...values].filter(([otherKey]) => otherKey !== key).map(([, otherValue]) => otherValue);
      const totalBytes = [...otherValues, value].reduce((sum, text) => sum + Buffer.byteLength(text), 0);
      if (Buffer.byteLength(value) > MAX_VALUE_BYTES || totalBytes > MAX_TOTAL_BYTES) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  } satisfies KeyValueStorage & Record<string, unknown>;
}

export function createMemoryFileStore() {
  const files = new Map<string, Bytes>();
  const store = {
    files,
    directoryUri: 'file:///data/app',
    async write(fileName, bytes) {
      files.set(fileName, bytes);
    },
    read: async (fileName) => files.get(fileName) ?? null,
    getUri: async (fileName): Promise<string | null> =>
      files.has(fileName) ? `${store.directoryUri}/${fileName}` : null,
    async remove(fileName) {
      files.delete(fileName);
    },
    list: async () => [...files.keys()],
  } satisfies FileStore & Record<string, unknown>;
  return store;
}
