import { z } from 'zod';

import { ADMIN_ROLES } from '@/domain/accounts/roles';
import { areaPathSchema } from '@/domain/areas/area';
import { idSchema } from '@/domain/schemas';

import { writeAuditEntry } from '../core/auditLog';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { defineHandler } from '../core/handler';
import { createRefusal } from '../core/refusal';
import { assertCanManageAccount, parseAccount, type ChangeOrigin } from './accountAccess';
import { createResetLink } from './authAccounts';
import { completeAccountChange } from './completeAccountChanges';

export const createPasswordLink = defineHandler(
  { roles: ADMIN_ROLES, requiresAdmin: true, schema: z.object({ uid: idSchema }) },
  async (context, { actor, data, now }) => ({
    resetLink: await issuePasswordLink(context, data.uid, { administrator: actor, now }),
  }),
);

/** Whoever holds the link can take over the account, so each one is audited. The link itself is never stored. */
export async function issuePasswordLink(
  context: ServerContext,
  uid: string,
  { administrator, now }: ChangeOrigin,
): Promise<string> {
  const userRef = getCollection(context, 'users').doc(uid);
  const account = await context.firestore.runTransaction(async (transaction) => {
    const storedAccount = parseAccount(await transaction.get(userRef));
    if (administrator) assertCanManageAccount(administrator, storedAccount);
    if (!storedAccount.isActive) throw createRefusal('notAllowed', `uid "${uid}" is deactivated`);

    writeAuditEntry(context, transaction, {
      ...areaPathSchema.parse(storedAccount),
      action: 'createPasswordLink',
      actorId: administrator?.uid ?? null,
      documentPath: userRef.path,
      changes: { name: storedAccount.name },
      createdAt: now.toISOString(),
    });
    return storedAccount;
  });

  // The Auth account is missing after an interrupted creation, and its owner can change its address.
  await completeAccountChange(context, account, now);
  return createResetLink(context, account);
}
