import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { RecordStore } from '@/context/offline';
import type { SessionState } from '@/context/session';
import { officialUserSchema } from '@/domain/accounts/user';
import { areaSchema } from '@/domain/areas/area';
import { DEFAULT_LANGUAGE, languageSchema } from '@/domain/language';

const citizenLocationSchema = z.object({ district: areaSchema, block: areaSchema, gp: areaSchema });

export interface SessionStore extends StoreApi<SessionState> {
  load(): Promise<void>;
  /** Stores `changes`, and applies them only once they are stored. */
  save(changes: Partial<Omit<SessionState, 'signOutReason'>>): Promise<void>;
}

/** Routing reads this store alone, never Firebase Auth, which cannot refresh an expired token offline. */
export function createSessionStore(records: RecordStore): SessionStore {
  const readState = (): SessionState => ({
    language: records.get('language', languageSchema) ?? DEFAULT_LANGUAGE,
    citizenLocation: records.get('citizenLocation', citizenLocationSchema) ?? null,
    citizenUid: records.get('citizenUid', z.string()) ?? null,
    official: records.get('official', officialUserSchema.nullable()) ?? null,
    signOutReason: null,
  });
  const store = createStore(readState);

  return {
    ...store,
    async load() {
      await records.load();
      store.setState(readState());
    },
    async save(changes) {
      await Promise.all(Object.entries(changes).map(([key, value]) => records.set(key, value)));
      store.setState(changes);
    },
  };
}
