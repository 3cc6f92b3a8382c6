import { AREA_TYPE_BY_ROLE } from '@/domain/accounts/roles';
import type { CreateAccountRequest } from '@/domain/accounts/user';
import { areaPathSchema, type AreaPath } from '@/domain/areas/area';

import { readArea } from '../areas/readArea';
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
    return { districtId: null, blockId: null, gpId: null };
  }
  if (!areaId) throw createRefusal('invalidRequest', `role "${role}" requires the areaId of a ${areaType}`);
  return areaPathSchema.parse(await readArea(context, areaType, areaId));
}
