import { ADMIN_ROLES } from '@/domain/accounts/roles';
import { createAccountSchema } from '@/domain/accounts/user';

import { refreshReadinessOfGps } from '../admin/refreshReadiness';
import { assertWithinArea } from '../areas/assertWithinArea';
import { defineHandler } from '../core/handler';
import { assertCanManageRole } from './accountAccess';
import { readAccountArea } from './accountFields';
import { createResetLink } from './authAccounts';
import { provisionAccount } from './provisionAccount';

export const createAccount = defineHandler(
  { roles: ADMIN_ROLES, requiresAdmin: true, schema: createAccountSchema },
  async (context, { actor, data, now }) => {
    assertCanManageRole(actor, data.role);
    assertWithinArea(actor, await readAccountArea(context, data));

    const account = await provisionAccount(context, data, { actorId: actor.uid, now });
    await refreshReadinessOfGps(context, [account]);
    return { uid: account.id, resetLink: await createResetLink(context, account) };
  },
);
