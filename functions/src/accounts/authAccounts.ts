import { hash } from 'node:crypto';

import type { UserRecord } from 'firebase-admin/auth';

import { createOfficialEmail } from '@/domain/accounts/officialId';
import { officialClaimsSchema } from '@/domain/accounts/roles';
import type { OfficialUser } from '@/domain/accounts/user';

import { splitIntoBatches } from '../core/batches';
import type { ServerContext } from '../core/context';

const UID_LENGTH = 32;

/** The most accounts that one `getUsers` call looks up. */
const MAX_LOOKUP_COUNT = 100;

/** Only the Admin SDK can choose a uid, so a derived uid tells an official's account from a self-registered one. */
export function createOfficialUid(officialId: string): string {
  return hash('sha256', officialId).slice(0, UID_LENGTH);
}

function getEmail(context: ServerContext, { officialId }: OfficialUser): string {
  return createOfficialEmail(officialId, context.getOfficialEmailDomain());
}

/** Anyone can register an official's address through the Auth API, and such an account must never get claims. */
async function deleteSelfRegistered(
  context: ServerContext,
  authUsers: UserRecord[],
  accounts: OfficialUser[],
): Promise<void> {
  for (const { uid } of authUsers) {
    if (!accounts.some((account) => account.id === uid)) await context.auth.deleteUser(uid);
  }
}

/** Makes the Auth account agree with the user document. A missing one is created without a password. */
export async function writeAuthAccount(context: ServerContext, account: OfficialUser): Promise<void> {
  const uid = account.id;
  const email = getEmail(context, account);
  const disabled = !account.isActive;

  const { users } = await context.auth.getUsers([{ uid }, { email }]);
  await deleteSelfRegistered(context, users, [account]);

  const authUser = users.find((user) => user.uid === uid);
  if (!authUser) {
    await context.auth.createUser({ uid, email, disabled });
  } else if (authUser.email !== email || authUser.disabled !== disabled) {
    await context.auth.updateUser(uid, { email, disabled });
  }
  await context.auth.setCustomUserClaims(uid, officialClaimsSchema.parse(account));
}

/** `importUsers` erases the password of an existing uid, so `accounts` must be ones that the caller has just created. */
export async function importAuthAccounts(context: ServerContext, accounts: OfficialUser[]): Promise<void> {
  const records = accounts.map((account) => ({
    uid: account.id,
    email: getEmail(context, account),
    customClaims: officialClaimsSchema.parse(account),
  }));

  await Promise.all(
    splitIntoBatches(records, MAX_LOOKUP_COUNT).map(async (batch) => {
      const { users } = await context.auth.getUsers(batch.map(({ email }) => ({ email })));
      await deleteSelfRegistered(context, users, accounts);
    }),
  );

  const [failure] = (await context.auth.importUsers(records)).errors;
  if (failure) throw failure.error;
}

export function createResetLink(context: ServerContext, account: OfficialUser): Promise<string> {
  return context.auth.generatePasswordResetLink(getEmail(context, account));
}
