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

const MAX_TOKEN_REFRESH_COUNT = 5;
const TOKEN_REFRESH_INTERVAL_MS = 1000;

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
  let isSigningIn = false;

  async function fetchOfficial(email: string, password: string): Promise<OfficialUser> {
    const { user } = await signInWithEmailAndPassword(auth, email, password);
    const { claims } = await user.getIdTokenResult();
    if (!officialClaimsSchema.safeParse(claims).success) {
      throw new FirebaseError('auth/invalid-credential', `account "${user.uid}" has no official claims`);
    }
    return fetchDocument(firestore, `users/${user.uid}`, officialUserSchema);
  }

  async function endSession(signOutReason: SessionState['signOutReason']): Promise<void> {
    const { official } = store.getState();
    if (!official) return signOut(auth);
    store.setState({ signOutReason });
    await store.save({ official: null });
    await Promise.all([signOut(auth), clearCachedData(official.id)]);
  }

  async function applyAccount(user: User, account: OfficialUser): Promise<void> {
    if (!account.isActive) return endSession('accountInactive');
    if (account.accessVersion !== store.getState().official?.accessVersion) {
      await refreshClaims(user, account.accessVersion);
      await clearCachedData(account.id);
    }
    if (store.getState().official?.id === account.id) await store.save({ official: account });
  }

  return {
    endSession,

    async signIn(email, password) {
      isSigningIn = true;
      try {
        const official = await applyTimeout(fetchOfficial(email, password));
        store.setState({ signOutReason: null });
        await store.save({ official });
      } catch (error) {
        signOut(auth).catch(logError);
        throw error;
      } finally {
        isSigningIn = false;
      }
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
        // Auth and the session differ after a revoked sign-in, and when one that timed out succeeds after all.
        const matchesSession = user?.uid === store.getState().official?.id;
        if (!matchesSession && !isSigningIn) endSession('sessionExpired').catch(logError);
        if (!matchesSession || !user) return;
        unsubscribeFromDocument = onSnapshot(
          doc(firestore, 'users', user.uid),
          { includeMetadataChanges: true },
          (snapshot) => {
            if (snapshot.metadata.fromCache) return;
            officialUserSchema
              .parseAsync(snapshot.data())
              .then((account) => applyAccount(user, account))
              .catch(logError);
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

/** The server cannot change the user document and the claims together, so the first new token can still be stale. */
async function refreshClaims(user: User, accessVersion: number): Promise<void> {
  for (let refreshCount = 0; refreshCount < MAX_TOKEN_REFRESH_COUNT; refreshCount += 1) {
    const { claims } = await user.getIdTokenResult(true);
    if (Number(claims.accessVersion) >= accessVersion) return;
    await new Promise((resolve) => setTimeout(resolve, TOKEN_REFRESH_INTERVAL_MS));
  }
  throw new Error(`the ID token of "${user.uid}" lacks accessVersion ${accessVersion}`);
}
