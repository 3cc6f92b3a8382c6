import { officialClaimsSchema, type OfficialActor, type OfficialRole } from '@/domain/accounts/roles';
import type { UpdateAccountRequest } from '@/domain/accounts/user';
import type { Area } from '@/domain/areas/area';
import { changeAccount } from '@/functions/src/accounts/changeAccount';
import { provisionAccount } from '@/functions/src/accounts/provisionAccount';
import { getCollection } from '@/functions/src/core/collections';
import type { ServerContext } from '@/functions/src/core/context';

import { createUniqueId } from './context';

export interface TestCitizen {
  role: 'citizen';
  uid: string;
}

export interface TestOfficial extends OfficialActor {
  officialId: string;
  name: string;
  password: string;
}

/** Returns an actor for direct handler calls. Pass the uid of the app's anonymous user to act as that citizen. */
export function createCitizen(uid = `citizen-${createUniqueId()}`): TestCitizen {
  return { role: 'citizen', uid };
}

/** Creates an account that can sign in. `area` is null for an SMD. */
export async function createOfficial(
  context: ServerContext,
  role: OfficialRole,
  area: Pick<Area, 'id'> | null,
  { name = `Test ${role}`, isAdmin = false, now = new Date() } = {},
): Promise<TestOfficial> {
  const officialId = `${role}.${createUniqueId()}`;
  const password = createUniqueId();
  const request = { officialId, name, role, isAdmin, areaId: area?.id };

  const user = await provisionAccount(context, request, { actorId: null, now });
  await context.auth.updateUser(user.id, { password });
  return { ...officialClaimsSchema.parse(user), uid: user.id, officialId, name, password };
}

/** Edits an account as an administrator does, with its claims, postings and open work. */
export async function changeOfficial(
  context: ServerContext,
  { uid }: TestOfficial,
  { now = new Date(), ...changes }: Omit<UpdateAccountRequest, 'uid'> & { now?: Date },
): Promise<void> {
  await changeAccount(context, { uid, ...changes }, { administrator: null, now });
}

/** Makes the official's existing ID tokens stale, as every account edit does. */
export async function incrementAccessVersion(context: ServerContext, { uid }: TestOfficial): Promise<void> {
  const userRef = getCollection(context, 'users').doc(uid);
  const claims = officialClaimsSchema.parse((await userRef.get()).data());
  const accessVersion = claims.accessVersion + 1;
  await context.auth.setCustomUserClaims(uid, { ...claims, accessVersion });
  await userRef.update({ accessVersion });
}

/** Changes only the user document, which must be enough to refuse the official's tokens. */
export async function deactivateOfficial(context: ServerContext, { uid }: TestOfficial): Promise<void> {
  await getCollection(context, 'users').doc(uid).update({ isActive: false });
}
