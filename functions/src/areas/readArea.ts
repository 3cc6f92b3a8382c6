import { gpPathSchema, type Area, type AreaType, type GpPath } from '@/domain/areas/area';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { createRefusal } from '../core/refusal';

/** Returns the area that a request names, or refuses the request when it is missing, archived or of another type. */
export async function readArea(context: ServerContext, type: AreaType, areaId: string): Promise<Area> {
  const area = (await getCollection(context, 'areas').doc(areaId).get()).data();
  if (area?.type !== type || area.isArchived) {
    throw createRefusal('unknownArea', `Area "${areaId}" is not an active ${type}`);
  }
  return area;
}

export async function readGp(context: ServerContext, gpId: string): Promise<Area & GpPath> {
  const gp = await readArea(context, 'gp', gpId);
  return { ...gp, ...gpPathSchema.parse(gp) };
}
