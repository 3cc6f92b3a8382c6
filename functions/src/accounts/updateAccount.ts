import { ADMIN_ROLES } from '@/domain/accounts/roles';
import { updateAccountSchema } from '@/domain/accounts/user';

import { refreshReadinessOfGps } from '../admin/refreshReadiness';
import { defineHandler } from '../core/handler';
import { assertCanManageRole } from './accountAccess';
import { changeAccount } from './changeAccount';

export const updateAccount = defineHandler(
  { roles: ADMIN_ROLES, requiresAdmin: true, schema: updateAccountSchema },
  async (context, { actor, data, now }) => {
    if (data.role) assertCanManageRole(actor, data.role);
    const { before, after } = await changeAccount(context, data, { administrator: actor, now });
    await refreshReadinessOfGps(context, [before, after]);
    return {};
  },
);
