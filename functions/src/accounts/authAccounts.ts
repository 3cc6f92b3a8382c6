import { hash } from 'node:crypto';

import { FirebaseAuthError } from 'firebase-admin/auth';
import type { HttpsError } from 'firebase-functions/https';

import { createOfficialEmail } from '@/domain/accounts/officialId';

import type { ServerContext } from '../core/context';
import { createRefusal } from '../core/refusal';

const UID_LENGTH = 32;
const CONFLICT_ERROR_CODES = ['auth/uid-already-exists', 'auth/email-already-exists'];

/** Only the Admin SDK can choose a uid, so a derived uid tells an official's account from a self-registered one. */
export function createOfficialUid(officialId: string): string {
  return hash('sha256', officialId).slice(0, UID_LENGTH);
}

export function createIdTakenRefusal(officialId: string): HttpsError {
  return createRefusal('officialIdTaken', `officialId "${officialId}" already has an account`);
}

/** Creates the Auth account without a password. A self-registered account that holds the address is deleted. */
export async function createAuthAccount(context: ServerContext, officialId: string): Promise<void> {
  const uid = createOfficialUid(officialId);
  const email = createOfficialEmail(officialId, context.getOfficialEmailDomain());

  const [existingAccount] = (await context.auth.getUsers([{ email }])).users;
  if (existingAccount?.customClaims?.role) throw createIdTakenRefusal(officialId);
  // An earlier attempt created the account and failed before it wrote the user document.
  if (existingAccount?.uid === uid) return;
  if (existingAccount) await context.auth.deleteUser(existingAccount.uid);

  try {
    await context.auth.createUser({ uid, email });
  } catch (error) {
    const isConflict = error instanceof FirebaseAuthError && CONFLICT_ERROR_CODES.includes(error.code);
    throw isConflict ? createIdTakenRefusal(officialId) : error;
  }
}

export function createResetLink(context: ServerContext, officialId: string): Promise<string> {
  return context.auth.generatePasswordResetLink(createOfficialEmail(officialId, context.getOfficialEmailDomain()));
}
