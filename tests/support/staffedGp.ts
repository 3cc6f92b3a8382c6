import type { Area } from '@/domain/areas/area';
import type { ServerContext } from '@/functions/src/core/context';

import { createAreas, type TestAreas } from './areas';
import { sharedContext } from './context';
import { createOfficial, type TestOfficial } from './users';

export interface StaffedGp extends TestAreas {
  context: ServerContext;
  vdo: TestOfficial;
  supervisor: TestOfficial;
}

/** Creates a GP with a VDO and a supervisor, in a block and district of its own. */
export async function createStaffedGp(context = sharedContext, gpOverrides?: Partial<Area>): Promise<StaffedGp> {
  const areas = await createAreas(context, gpOverrides);
  const [vdo, supervisor] = await Promise.all([
    createOfficial(context, 'vdo', areas.gp),
    createOfficial(context, 'supervisor', areas.gp),
  ]);
  return { ...areas, context, vdo, supervisor };
}
