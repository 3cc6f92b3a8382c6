import type { Posting } from '@/domain/accounts/posting';
import { createSearchKeys } from '@/domain/accounts/searchKeys';
import type { CreateAccountRequest, OfficialUser, StoredAccount } from '@/domain/accounts/user';
import type { AreaPath } from '@/domain/areas/area';
import { DEFAULT_LANGUAGE } from '@/domain/language';
import { getCalendarDate } from '@/domain/time';

import { writeAuditEntry } from '../core/auditLog';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { createRefusal } from '../core/refusal';
import { assertValidAccount, readAccountArea } from './accountFields';
import { createOfficialUid } from './authAccounts';
import { completeAccountChange } from './completeAccountChanges';
import { createPosting } from './postings';

/** Returns the documents of a new account, which stays pending until its Auth account exists. */
export function createAccountDocuments(
  { officialId, name, role, isAdmin, contractorId = null }: CreateAccountRequest,
  { districtId, blockId, gpId }: AreaPath,
  now: Date,
): { account: StoredAccount; posting: Posting | null } {
  const user: OfficialUser = {
    id: createOfficialUid(officialId),
    officialId,
    name,
    role,
    isAdmin,
    contractorId,
    districtId,
    blockId,
    gpId,
    isActive: true,
    isChangePending: true,
    accessVersion: 1,
    language: DEFAULT_LANGUAGE,
    pushEnabled: true,
    openComplaintCount: 0,
    createdAt: now.toISOString(),
  };
  const posting = createPosting(user, getCalendarDate(now));
  return {
    account: { ...user, searchKeys: createSearchKeys(user), postingId: posting?.id ?? null, vdoEndedAtByGpId: {} },
    posting,
  };
}

/**
 * Creates an official's user document, Auth account and claims from a request that `createAccountSchema` has parsed.
 * It checks no permission, so that an operator command (`actorId` null) can create the first administrator.
 */
export async function provisionAccount(
  context: ServerContext,
  request: CreateAccountRequest,
  { actorId, now }: { actorId: string | null; now: Date },
): Promise<OfficialUser> {
  const areaPath = await readAccountArea(context, request);
  const { account, posting } = createAccountDocuments(request, areaPath, now);
  await assertValidAccount(context, account);

  const { officialId, name, role, isAdmin, contractorId } = account;
  const userRef = getCollection(context, 'users').doc(account.id);
  await context.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(userRef)).exists) {
      throw createRefusal('officialIdTaken', `officialId "${officialId}" already has an account`);
    }

    transaction.create(userRef, account);
    if (posting) transaction.create(getCollection(context, 'postings').doc(posting.id), posting);
    writeAuditEntry(context, transaction, {
      ...areaPath,
      action: 'createAccount',
      actorId,
      documentPath: userRef.path,
      changes: { officialId, name, role, isAdmin, contractorId },
      createdAt: account.createdAt,
    });
  });
  await completeAccountChange(context, account, now);
  return { ...account, isChangePending: false };
}
