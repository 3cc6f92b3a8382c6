import { createAreaId, type Area, type AreaType } from '@/domain/areas/area';
import { getCollection } from '@/functions/src/core/collections';
import type { ServerContext } from '@/functions/src/core/context';

import { createUniqueId } from './context';

export interface TestAreas {
  district: Area;
  block: Area;
  gp: Area;
}

/** Stores an area with a unique id and name. `parent` is null for a district. */
export async function createArea(
  context: ServerContext,
  type: AreaType,
  parent: Area | null,
  overrides: Partial<Area> = {},
): Promise<Area> {
  const code = createUniqueId();
  const id = createAreaId(type, code);
  const area: Area = {
    id,
    type,
    code,
    name: `Test ${type} ${code}`,
    nameHi: null,
    parentId: parent?.id ?? null,
    districtId: parent?.districtId ?? null,
    blockId: parent?.blockId ?? null,
    gpId: null,
    [`${type}Id`]: id,
    centroidLat: null,
    centroidLng: null,
    geohash: null,
    isArchived: false,
    ...overrides,
  };
  await getCollection(context, 'areas').doc(id).create(area);
  return area;
}

/** Stores a new district with one block and one GP. */
export async function createAreas(context: ServerContext, gpOverrides?: Partial<Area>): Promise<TestAreas> {
  const district = await createArea(context, 'district', null);
  const block = await createArea(context, 'block', district);
  return { district, block, gp: await createArea(context, 'gp', block, gpOverrides) };
}
