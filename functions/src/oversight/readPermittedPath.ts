import type { OfficialActor } from '@/domain/accounts/roles';
import { areaPathSchema, STATE_PATH, type AreaPath } from '@/domain/areas/area';

import { assertWithinArea } from '../areas/assertWithinArea';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { createRefusal } from '../core/refusal';

/**
 * Returns the path of `areaId` (null for the state), or refuses an area outside the actor's own.
 * An archived area is accepted, because its complaints still count in its parent.
 */
export async function readPermittedPath(
  context: ServerContext,
  actor: OfficialActor,
  areaId: string | null,
): Promise<AreaPath> {
  const area = areaId === null ? STATE_PATH : (await getCollection(context, 'areas').doc(areaId).get()).data();
  if (!area) throw createRefusal('unknownArea', `areaId "${areaId}" does not exist`);

  assertWithinArea(actor, area);
  return areaPathSchema.parse(area);
}
