import { ADMIN_ROLES } from '@/domain/accounts/roles';
import { updateAccountSchema } from '@/domain/accounts/user';

import { defineHandler } from '../core/handler';
import { assertCanManageRole } from './accountAccess';
import { changeAccount } from './changeAccount';

export const updateAccount = defineHandler(
  { roles: ADMIN_ROLES, requiresAdmin: true, schema: updateAccountSchema },
  async (context, { actor, data, now }) => {
    if (data.role) assertCanManageRole(actor, data.role);
    await changeAccount(context, data, { administrator: actor, now });
    return {};
  },
);
