import { z } from 'zod';

import type { KeyValueStorage } from '@/context/device';
import type { RecordStore } from '@/context/offline';

const STORAGE_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(STORAGE_VERSION), value: z.unknown() });

export function createRecordStore(storage: KeyValueStorage, namespace: string): RecordStore {
  const storagePrefix = `ujla-gaon/${namespace}/`;
  const textByKey = new Map<string, string>();

  return {
    async load() {
      const storageKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(storagePrefix));
      for (const [storageKey, text] of await storage.multiGet(storageKeys)) {
        if (text !== null) textByKey.set(storageKey.slice(storagePrefix.length), text);
      }
    },

    listKeys: (prefix = '') => [...textByKey.keys()].filter((key) => key.startsWith(prefix)),

    get(key, schema) {
      const text = textByKey.get(key);
      if (text === undefined) return undefined;
      try {
        return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
      } catch {
        // An unreadable record stays in storage, where a later release can still recover it.
        return undefined;
      }
    },

    async set(key, value) {
      const text = JSON.stringify({ version: STORAGE_VERSION, value });
      await storage.setItem(storagePrefix + key, text);
      textByKey.set(key, text);
    },

    async remove(key) {
      await storage.removeItem(storagePrefix + key);
      textByKey.delete(key);
    },

    getText: (key) => textByKey.get(key) ?? '',
  };
}
