import type { User } from 'firebase/auth';
import type { StoreApi } from 'zustand';

import type { Role } from '@/domain/accounts/roles';
import type { OfficialUser } from '@/domain/accounts/user';
import type { Area, AreaPath, AreaType } from '@/domain/areas/area';
import type { Language } from '@/domain/language';

import type { Backend } from './backend';

export type CitizenLocation = Record<AreaType, Area>;

export interface SessionState {
  language: Language;
  citizenLocation: CitizenLocation | null;
  /** Null until the anonymous sign-in has succeeded. */
  citizenUid: string | null;
  official: OfficialUser | null;
  /** Why the last official was signed out without asking. */
  signOutReason: 'accountInactive' | 'sessionExpired' | null;
}

/** Who is using the app: the signed-in official, or else the phone's citizen. */
export interface Identity {
  /** Partitions the queue, cache and drafts. A citizen has one before they have a `uid`. */
  ownerId: string;
  uid: string | null;
  role: Role;
  area: AreaPath;
}

export interface Session {
  store: StoreApi<SessionState>;
  update(changes: Partial<Pick<SessionState, 'language' | 'citizenLocation'>>): Promise<void>;
  signInOfficial(officialId: string, password: string): Promise<void>;
  signOutOfficial(): Promise<void>;
  sendPasswordReset(officialId: string): Promise<void>;
  getBackend(ownerId: string): Backend;
  /** Signs the citizen in if necessary. Rejects when `ownerId` is an official who is not signed in. */
  getAuthUser(ownerId: string): Promise<User>;
}
