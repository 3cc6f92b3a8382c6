import { sendPasswordResetEmail } from 'firebase/auth';

import type { Backends } from '@/context/backend';
import type { KeyValueStorage, Unsubscribe } from '@/context/device';
import type { Session } from '@/context/session';
import { createOfficialEmail } from '@/domain/accounts/officialId';
import { applyTimeout } from '@/lib/api/timeout';
import { createRecordStore } from '@/lib/storage/recordStore';

import { createCitizenAuthenticator } from './citizenAuth';
import { CITIZEN_OWNER_ID } from './identity';
import { createOfficialAuth } from './officialAuth';
import { createSessionStore } from './sessionStore';

interface SessionDependencies {
  backends: Backends;
  storage: KeyValueStorage;
  emailDomain: string;
  clearCachedData(ownerId: string): Promise<void>;
}

interface ManagedSession extends Session {
  load(): Promise<void>;
  watchOfficial(): Unsubscribe;
}

export function createSession({
  backends,
  storage,
  emailDomain,
  clearCachedData,
}: SessionDependencies): ManagedSession {
  const store = createSessionStore(createRecordStore(storage, 'session'));
  const authenticateCitizen = createCitizenAuthenticator(backends.citizen.auth, store, storage);
  const officialAuth = createOfficialAuth(backends.official, store, clearCachedData);

  return {
    store,
    load: store.load,
    update: store.save,
    getBackend: (ownerId) => (ownerId === CITIZEN_OWNER_ID ? backends.citizen : backends.official),
    getAuthUser: (ownerId) => (ownerId === CITIZEN_OWNER_ID ? authenticateCitizen() : officialAuth.getUser(ownerId)),
    signInOfficial: (officialId, password) =>
      officialAuth.signIn(createOfficialEmail(officialId, emailDomain), password),
    signOutOfficial: () => officialAuth.endSession(null),

    sendPasswordReset(officialId) {
      const { auth } = backends.official;
      auth.languageCode = store.getState().language;
      return applyTimeout(sendPasswordResetEmail(auth, createOfficialEmail(officialId, emailDomain)));
    },

    watchOfficial() {
      let unsubscribeFromAccount = officialAuth.watchAccount();
      const unsubscribeFromStore = store.subscribe((state, previous) => {
        if (state.official?.id === previous.official?.id) return;
        unsubscribeFromAccount();
        unsubscribeFromAccount = officialAuth.watchAccount();
      });
      return () => {
        unsubscribeFromStore();
        unsubscribeFromAccount();
      };
    },
  };
}
