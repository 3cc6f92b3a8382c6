import { FirebaseError } from 'firebase/app';
import { onAuthStateChanged, signInWithEmailAndPassword, signOut, type User } from 'firebase/auth';
import { doc, onSnapshot } from 'firebase/firestore';

import type { Backend } from '@/context/backend';
import type { Unsubscribe } from '@/context/device';
import type { SessionState } from '@/context/session';
import { officialClaimsSchema } from '@/domain/accounts/roles';
import { officialUserSchema, type OfficialUser } from '@/domain/accounts/user';
import { fetchDocument } from '@/lib/api/fetchDocument';
import { applyTimeout } from '@/lib/api/timeout';
import { logError } from '@/lib/logError';

import type { SessionStore } from './sessionStore';

interface OfficialAuth {
  signIn(email: string, password: string): Promise<void>;
  endSession(reason: SessionState['signOutReason']): Promise<void>;
  getUser(uid: string): Promise<User>;
  /** Applies a transfer, a deactivation or a revoked sign-in of the current official as soon as it is known. */
  watchAccount(): Unsubscribe;
}

export function createOfficialAuth(
  { auth, firestore }: Backend,
  store: SessionStore,
  clearCachedData: (ownerId: string) => Promise<void>,
): OfficialAuth {
  async function fetchOfficial(email: string, password: string): Promise<OfficialUser> {
    const { user } = await signInWithEmailAndPassword(auth, email, password);
    const { claims } = await user.getIdTokenResult();
    if (!officialClaimsSchema.safeParse(claims).success) {
      await signOut(auth);
      throw new FirebaseError('auth/invalid-credential', `account "${user.uid}" has no official claims`);
    }
    return fetchDocument(firestore, `users/${user.uid}`, officialUserSchema);
  }

  async function endSession(signOutReason: SessionState['signOutReason']): Promise<void> {
    const { official } = store.getState();
    if (!official) return;
    store.setState({ signOutReason });
    await store.save({ official: null });
    await Promise.all([signOut(auth), clearCachedData(official.id)]);
  }

  async function applyAccount(account: OfficialUser): Promise<void> {
    if (!account.isActive) return endSession('accountInactive');
    if (account.accessVersion !== store.getState().official?.accessVersion) {
      await auth.currentUser?.getIdToken(true);
      await clearCachedData(account.id);
    }
    if (store.getState().official?.id === account.id) await store.save({ official: account });
  }

  return {
    endSession,

    async signIn(email, password) {
      const official = await applyTimeout(fetchOfficial(email, password));
      store.setState({ signOutReason: null });
      await store.save({ official });
    },

    async getUser(uid) {
      await auth.authStateReady();
      if (auth.currentUser?.uid !== uid) throw new Error(`official "${uid}" is not signed in`);
      return auth.currentUser;
    },

    watchAccount() {
      let unsubscribeFromDocument: Unsubscribe | undefined;
      const unsubscribeFromAuth = onAuthStateChanged(auth, (user) => {
        unsubscribeFromDocument?.();
        if (!user) {
          endSession('sessionExpired').catch(logError);
          return;
        }
        if (user.uid !== store.getState().official?.id) return;
        unsubscribeFromDocument = onSnapshot(
          doc(firestore, 'users', user.uid),
          { includeMetadataChanges: true },
          (snapshot) => {
            if (snapshot.metadata.fromCache) return;
            officialUserSchema.parseAsync(snapshot.data()).then(applyAccount).catch(logError);
          },
          logError,
        );
      });
      return () => {
        unsubscribeFromAuth();
        unsubscribeFromDocument?.();
      };
    },
  };
}
