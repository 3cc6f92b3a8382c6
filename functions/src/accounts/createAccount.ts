import type { OfficialActor, OfficialRole } from '@/domain/accounts/roles';
import { createAccountSchema, type CreateAccountRequest } from '@/domain/accounts/user';
import { getAreaId, isWithinArea } from '@/domain/areas/area';

import type { ServerContext } from '../core/context';
import { defineHandler } from '../core/handler';
import { createRefusal } from '../core/refusal';
import { readAccountArea } from './accountArea';
import { createResetLink } from './authAccounts';
import { provisionAccount } from './provisionAccount';

const ROLES_BELOW_CEO: OfficialRole[] = ['supervisor', 'vdo', 'bdo'];

export const createAccount = defineHandler(
  { roles: ['ceo', 'smd'], requiresAdmin: true, schema: createAccountSchema },
  async (context, { actor, data, now }) => {
    await assertCanManageAccount(context, actor, data);
    const user = await provisionAccount(context, data, { actorId: actor.uid, now });
    return { uid: user.id, resetLink: await createResetLink(context, user.officialId) };
  },
);

async function assertCanManageAccount(
  context: ServerContext,
  administrator: OfficialActor,
  account: CreateAccountRequest,
): Promise<void> {
  if (administrator.role === 'smd') return;

  if (!ROLES_BELOW_CEO.includes(account.role)) {
    throw createRefusal('notAllowed', `A district administrator cannot manage role "${account.role}"`);
  }
  if (!isWithinArea(await readAccountArea(context, account), administrator)) {
    throw createRefusal('outsideArea', `areaId "${account.areaId}" is outside "${getAreaId(administrator)}"`);
  }
}
