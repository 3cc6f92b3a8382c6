import { isStateAdministrator } from '@/domain/accounts/permissions';
import type { CreateAccountRequest } from '@/domain/accounts/user';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { parseAccount } from './accountAccess';
import { createOfficialUid, createResetLink } from './authAccounts';
import { issuePasswordLink } from './createPasswordLink';
import { provisionAccount } from './provisionAccount';

/** Creates an SMD with `isAdmin` and returns their password link. For an existing one it only issues a new link. */
export async function createStateAdministrator(
  context: ServerContext,
  { officialId, name }: Pick<CreateAccountRequest, 'officialId' | 'name'>,
  now: Date,
): Promise<string> {
  const snapshot = await getCollection(context, 'users').doc(createOfficialUid(officialId)).get();
  if (snapshot.exists && isStateAdministrator(parseAccount(snapshot))) {
    return issuePasswordLink(context, snapshot.id, { administrator: null, now });
  }

  const request: CreateAccountRequest = { officialId, name, role: 'smd', isAdmin: true };
  return createResetLink(context, await provisionAccount(context, request, { actorId: null, now }));
}
