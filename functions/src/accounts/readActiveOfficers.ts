import type { OfficialUser } from '@/domain/accounts/user';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { readResults } from '../core/readResults';

export const AREA_FIELD_BY_ROLE = { vdo: 'gpId', bdo: 'blockId', ceo: 'districtId' } as const;

export async function readActiveOfficers(
  context: ServerContext,
  role: keyof typeof AREA_FIELD_BY_ROLE,
  areaId: string,
): Promise<OfficialUser[]> {
  const query = getCollection(context, 'users')
    .where('role', '==', role)
    .where(AREA_FIELD_BY_ROLE[role], '==', areaId)
    .where('isActive', '==', true);
  return (await readResults(query)) as OfficialUser[];
}
