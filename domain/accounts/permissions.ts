import { isWithinArea, type AreaPath } from '../areas/area';
import { ADMIN_ROLES, OFFICIAL_ROLES, type OfficialRole } from './roles';
import type { OfficialUser } from './user';

export type RoleAndArea = AreaPath & { role: OfficialRole };

/** Returns the roles whose accounts `administrator` may create and change. */
export function getManageableRoles(administrator: RoleAndArea): OfficialRole[] {
  return OFFICIAL_ROLES.filter((role) => administrator.role === 'smd' || !ADMIN_ROLES.includes(role));
}

export function canManageAccount(administrator: RoleAndArea, account: RoleAndArea): boolean {
  return getManageableRoles(administrator).includes(account.role) && isWithinArea(account, administrator);
}

export function isStateAdministrator({ role, isAdmin, isActive }: OfficialUser): boolean {
  return role === 'smd' && isAdmin && isActive;
}
