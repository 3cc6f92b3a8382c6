import { z } from 'zod';

import { ADMIN_ROLES } from '@/domain/accounts/roles';
import { areaPathSchema } from '@/domain/areas/area';
import { idSchema } from '@/domain/schemas';

import { writeAuditEntry } from '../core/auditLog';
import { getCollection } from '../core/collections';
import { defineHandler } from '../core/handler';
import { createRefusal } from '../core/refusal';
import { assertCanManageAccount, parseAccount } from './accountAccess';
import { createResetLink } from './authAccounts';
import { completeAccountChange } from './completeAccountChanges';

/** Whoever holds the link can take over the account, so each one is audited. The link itself is never stored. */
export const createPasswordLink = defineHandler(
  { roles: ADMIN_ROLES, requiresAdmin: true, schema: z.object({ uid: idSchema }) },
  async (context, { actor, data, now }) => {
    const userRef = getCollection(context, 'users').doc(data.uid);
    const account = await context.firestore.runTransaction(async (transaction) => {
      const storedAccount = parseAccount(await transaction.get(userRef));
      assertCanManageAccount(actor, storedAccount);
      if (!storedAccount.isActive) throw createRefusal('notAllowed', `uid "${data.uid}" is deactivated`);

      writeAuditEntry(context, transaction, {
        ...areaPathSchema.parse(storedAccount),
        action: 'createPasswordLink',
        actorId: actor.uid,
        documentPath: userRef.path,
        changes: { name: storedAccount.name },
        createdAt: now.toISOString(),
      });
      return storedAccount;
    });

    // The Auth account is missing after an interrupted creation, and its owner can change its address.
    await completeAccountChange(context, account, now);
    return { resetLink: await createResetLink(context, account) };
  },
);
