import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';

import { getManageableRoles } from '@/domain/accounts/permissions';
import type { OfficialActor, OfficialRole } from '@/domain/accounts/roles';
import { storedAccountSchema, type OfficialUser, type StoredAccount } from '@/domain/accounts/user';

import { assertWithinArea } from '../areas/assertWithinArea';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { createRefusal } from '../core/refusal';

/** Who makes a change, and when. A null `administrator` is an operator command, which no role or area limits. */
export interface ChangeOrigin {
  administrator: OfficialActor | null;
  now: Date;
}

export function parseAccount(snapshot: DocumentSnapshot): StoredAccount {
  if (!snapshot.exists || snapshot.get('role') === 'citizen') {
    throw createRefusal('notFound', `uid "${snapshot.id}" is not an official`);
  }
  return storedAccountSchema.parse(snapshot.data());
}

export function assertCanManageRole(administrator: OfficialActor, role: OfficialRole): void {
  if (!getManageableRoles(administrator).includes(role)) {
    throw createRefusal('notAllowed', `A district administrator cannot manage role "${role}"`);
  }
}

export function assertCanManageAccount(administrator: OfficialActor, account: OfficialUser): void {
  assertCanManageRole(administrator, account.role);
  assertWithinArea(administrator, account);
}

export function queryStateAdministrators(context: ServerContext): Query {
  return getCollection(context, 'users')
    .where('role', '==', 'smd')
    .where('isAdmin', '==', true)
    .where('isActive', '==', true);
}
