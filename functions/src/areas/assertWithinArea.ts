import type { OfficialActor } from '@/domain/accounts/roles';
import { getAreaId, isWithinArea, type AreaPath } from '@/domain/areas/area';

import { createRefusal } from '../core/refusal';

export function assertWithinArea(actor: OfficialActor, path: AreaPath): void {
  if (!isWithinArea(path, actor)) {
    throw createRefusal('outsideArea', `Area "${getAreaId(path) ?? 'state'}" is outside "${getAreaId(actor)}"`);
  }
}
