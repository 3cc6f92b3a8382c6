import type { AreaPath } from '../areas/area';
import { ADMIN_ROLES } from './roles';
import type { OfficialUser, UpdateAccountRequest } from './user';

const ACCESS_FIELDS = ['isActive', 'role', 'isAdmin', 'districtId', 'blockId', 'gpId'] as const;
const EDITABLE_FIELDS = [...ACCESS_FIELDS, 'name', 'contractorId'] as const;

/** Returns the account after `request`. A change of access gets a new `accessVersion`, which voids existing tokens. */
export function applyAccountChange(
  before: OfficialUser,
  request: Omit<UpdateAccountRequest, 'uid' | 'areaId'>,
  { districtId, blockId, gpId }: AreaPath,
): OfficialUser {
  const { name = before.name, role = before.role, isActive = before.isActive } = request;
  const canKeepContractor = role === 'supervisor' && districtId === before.districtId;
  const {
    isAdmin = before.isAdmin && ADMIN_ROLES.includes(role),
    contractorId = canKeepContractor ? before.contractorId : null,
  } = request;

  const after = { ...before, districtId, blockId, gpId, name, role, isActive, isAdmin, contractorId };
  if (ACCESS_FIELDS.every((field) => before[field] === after[field])) return after;
  return { ...after, accessVersion: before.accessVersion + 1, isChangePending: true };
}

export function listChangedFields(before: OfficialUser, after: OfficialUser): (keyof OfficialUser)[] {
  return EDITABLE_FIELDS.filter((field) => before[field] !== after[field]);
}
