import type { OfficialActor } from '@/domain/accounts/roles';
import type { Area } from '@/domain/areas/area';

import { STATE_ADMINISTRATOR } from './sites';

/** An actor for direct handler calls. It has no account. */
export function createDistrictAdministrator(district: Pick<Area, 'id'>): OfficialActor {
  return { ...STATE_ADMINISTRATOR, uid: `administrator-${district.id}`, role: 'ceo', districtId: district.id };
}
