import { signInAnonymously, type Auth, type User } from 'firebase/auth';

import type { KeyValueStorage } from '@/context/device';

import { hasStoredCitizen } from './authStorage';
import type { SessionStore } from './sessionStore';

/** Returns a function that resolves to the phone's anonymous user, and creates that user on first use. */
export function createCitizenAuthenticator(
  auth: Auth,
  store: SessionStore,
  storage: KeyValueStorage,
): () => Promise<User> {
  let pendingUser: Promise<User> | null = null;

  async function authenticateCitizen(): Promise<User> {
    await auth.authStateReady();
    if (!auth.currentUser && (await hasStoredCitizen(storage))) {
      throw new Error('Auth rejected the stored citizen at this launch; a new sign-up would overwrite that user');
    }
    const user = auth.currentUser ?? (await signInAnonymously(auth)).user;
    if (store.getState().citizenUid !== user.uid) await store.save({ citizenUid: user.uid });
    return user;
  }

  // Concurrent callers share one attempt; two sign-ups would give the phone two identities.
  return () => {
    pendingUser ??= authenticateCitizen().finally(() => {
      pendingUser = null;
    });
    return pendingUser;
  };
}
