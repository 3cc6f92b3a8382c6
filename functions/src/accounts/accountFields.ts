import { ADMIN_ROLES, AREA_TYPE_BY_ROLE } from '@/domain/accounts/roles';
import type { CreateAccountRequest, OfficialUser } from '@/domain/accounts/user';
import { areaPathSchema, STATE_PATH, type AreaPath } from '@/domain/areas/area';

import { readArea } from '../areas/readArea';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { createRefusal } from '../core/refusal';

/** Returns the path of `areaId`, or refuses an area that does not suit `role`. */
export async function readAccountArea(
  context: ServerContext,
  { role, areaId }: Pick<CreateAccountRequest, 'role' | 'areaId'>,
): Promise<AreaPath> {
  const areaType = AREA_TYPE_BY_ROLE[role];
  if (areaType === null) {
    if (areaId) throw createRefusal('invalidRequest', `role "${role}" takes no areaId; received "${areaId}"`);
    return STATE_PATH;
  }
  if (!areaId) throw createRefusal('invalidRequest', `role "${role}" requires the areaId of a ${areaType}`);
  return areaPathSchema.parse(await readArea(context, areaType, areaId));
}

/** Refuses an `isAdmin` or `contractorId` that does not suit the account's role and area. */
export async function assertValidAccount(
  context: ServerContext,
  { role, isAdmin, contractorId, districtId }: OfficialUser,
): Promise<void> {
  if (isAdmin && !ADMIN_ROLES.includes(role)) {
    throw createRefusal('invalidRequest', `isAdmin requires role "ceo" or "smd"; received "${role}"`);
  }
  if (contractorId === null) return;
  if (role !== 'supervisor') {
    throw createRefusal('invalidRequest', `contractorId requires role "supervisor"; received "${role}"`);
  }
  const contractor = (await getCollection(context, 'contractors').doc(contractorId).get()).data();
  if (contractor?.districtId !== districtId) {
    throw createRefusal('notFound', `contractorId "${contractorId}" is not a contractor of "${districtId}"`);
  }
}
