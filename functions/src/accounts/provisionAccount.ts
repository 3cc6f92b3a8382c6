import type { Transaction } from 'firebase-admin/firestore';

import { officialClaimsSchema } from '@/domain/accounts/roles';
import type { CreateAccountRequest, OfficialUser } from '@/domain/accounts/user';
import { gpPathSchema } from '@/domain/areas/area';
import { DEFAULT_LANGUAGE } from '@/domain/language';
import { getCalendarDate } from '@/domain/time';

import { writeAuditEntry } from '../core/auditLog';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { createRefusal } from '../core/refusal';
import { readAccountArea } from './accountArea';
import { createAuthAccount, createIdTakenRefusal, createOfficialUid } from './authAccounts';

/**
 * Creates an official's Auth account, user document and claims from a request that `createAccountSchema` has parsed.
 * It checks no permission, so that an operator command (`actorId` null) can create the first administrator.
 */
export async function provisionAccount(
  context: ServerContext,
  request: CreateAccountRequest,
  { actorId, now }: { actorId: string | null; now: Date },
): Promise<OfficialUser> {
  const { officialId, name, role, isAdmin } = request;
  if (isAdmin && role !== 'ceo' && role !== 'smd') {
    throw createRefusal('invalidRequest', `isAdmin requires role "ceo" or "smd"; received "${role}"`);
  }

  const account = { officialId, name, role, isAdmin };
  const areaPath = await readAccountArea(context, request);
  const user: OfficialUser = {
    ...account,
    ...areaPath,
    id: createOfficialUid(officialId),
    isActive: true,
    accessVersion: 1,
    language: DEFAULT_LANGUAGE,
    pushEnabled: true,
    openComplaintCount: 0,
    contractorId: null,
    createdAt: now.toISOString(),
  };
  const userRef = getCollection(context, 'users').doc(user.id);

  await createAuthAccount(context, officialId);
  await context.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(userRef)).exists) throw createIdTakenRefusal(officialId);

    transaction.create(userRef, user);
    if (role === 'supervisor') startPosting(context, transaction, user, now);
    writeAuditEntry(context, transaction, {
      ...areaPath,
      action: 'createAccount',
      actorId,
      documentPath: userRef.path,
      changes: account,
      createdAt: user.createdAt,
    });
  });
  // Claims come last, so that the loser of two concurrent requests for one officialId cannot overwrite them.
  await context.auth.setCustomUserClaims(user.id, officialClaimsSchema.parse(user));
  return user;
}

function startPosting(context: ServerContext, transaction: Transaction, supervisor: OfficialUser, now: Date): void {
  const postingRef = getCollection(context, 'postings').doc();
  transaction.create(postingRef, {
    ...gpPathSchema.parse(supervisor),
    id: postingRef.id,
    userId: supervisor.id,
    userName: supervisor.name,
    contractorId: supervisor.contractorId,
    startDate: getCalendarDate(now),
    endDate: null,
  });
}
