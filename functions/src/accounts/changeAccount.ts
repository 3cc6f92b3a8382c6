import type { Transaction } from 'firebase-admin/firestore';

import { applyAccountChange, listChangedFields } from '@/domain/accounts/accountChange';
import { isStateAdministrator } from '@/domain/accounts/permissions';
import { createSearchKeys } from '@/domain/accounts/searchKeys';
import type { OfficialUser, StoredAccount, UpdateAccountRequest } from '@/domain/accounts/user';
import { updateVdoHistory } from '@/domain/accounts/vdoHistory';
import { areaPathSchema, getAreaId, type AreaPath } from '@/domain/areas/area';

import { writeAuditEntry } from '../core/auditLog';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { createRefusal } from '../core/refusal';
import { assertCanManageAccount, parseAccount, queryStateAdministrators, type ChangeOrigin } from './accountAccess';
import { assertValidAccount, readAccountArea } from './accountFields';
import { completeAccountChange } from './completeAccountChanges';
import { preparePostingChange } from './postings';

/** Changes an account. A repeated request changes nothing, and completes a change that an earlier one left pending. */
export async function changeAccount(
  context: ServerContext,
  request: UpdateAccountRequest,
  { administrator, now }: ChangeOrigin,
): Promise<{ before: StoredAccount; after: StoredAccount }> {
  const userRef = getCollection(context, 'users').doc(request.uid);

  const change = await context.firestore.runTransaction(async (transaction) => {
    const before = parseAccount(await transaction.get(userRef));
    if (administrator) assertCanManageAccount(administrator, before);
    const after = applyAccountChange(before, request, await readRequestedArea(context, before, request));
    if (administrator) assertCanManageAccount(administrator, after);

    const changedFields = listChangedFields(before, after);
    if (changedFields.length === 0) return { before, after: before };

    await assertValidAccount(context, after);
    if (isStateAdministrator(before) && !isStateAdministrator(after)) {
      await assertOtherStateAdministrator(context, transaction, before.id);
    }
    const { postingId, writePostings } = await preparePostingChange(context, transaction, { before, after, now });

    const storedAccount: StoredAccount = {
      ...after,
      postingId,
      searchKeys: createSearchKeys(after),
      vdoEndedAtByGpId: updateVdoHistory(before, after, now),
    };
    transaction.set(userRef, storedAccount);
    writePostings();
    writeAuditEntry(context, transaction, {
      ...areaPathSchema.parse(after),
      action: 'updateAccount',
      actorId: administrator?.uid ?? null,
      documentPath: userRef.path,
      changes: { name: after.name, ...Object.fromEntries(changedFields.map((field) => [field, after[field]])) },
      createdAt: now.toISOString(),
    });
    return { before, after: storedAccount };
  });

  if (change.after.isChangePending) await completeAccountChange(context, change.after, now);
  return change;
}

async function readRequestedArea(
  context: ServerContext,
  before: OfficialUser,
  { role = before.role, areaId = role === 'smd' ? null : getAreaId(before), isActive }: UpdateAccountRequest,
): Promise<AreaPath> {
  const isReactivation = isActive === true && !before.isActive;
  // An account in an archived area can still be renamed or deactivated.
  if (role === before.role && areaId === getAreaId(before) && !isReactivation) return areaPathSchema.parse(before);
  return readAccountArea(context, { role, areaId });
}

async function assertOtherStateAdministrator(
  context: ServerContext,
  transaction: Transaction,
  uid: string,
): Promise<void> {
  const { docs } = await queryStateAdministrators(context).get();
  for (const { ref } of docs.filter(({ id }) => id !== uid)) {
    // The transaction's own read conflicts with a concurrent removal of that administrator.
    if (isStateAdministrator(parseAccount(await transaction.get(ref)))) return;
  }
  throw createRefusal('lastAdministrator', `uid "${uid}" is the only active SMD with isAdmin`);
}
