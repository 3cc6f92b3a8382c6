import { isDeepStrictEqual } from 'node:util';

import type { z } from 'zod';

import { saveAreaSchema } from '@/domain/admin/requests';
import { createAreaId, type Area } from '@/domain/areas/area';
import { deriveAreaLocations } from '@/domain/imports/areaLocations';

import { copyNameToProjects } from '../areas/copyNameToProjects';
import { filterByArea } from '../areas/filterByArea';
import { readArea } from '../areas/readArea';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { defineHandler } from '../core/handler';
import { createRefusal } from '../core/refusal';
import { assertUnreferenced } from './assertUnreferenced';
import { refreshReadiness } from './refreshReadiness';
import { saveRecord } from './saveRecord';

export const saveArea = defineHandler(
  { roles: ['smd'], requiresAdmin: true, schema: saveAreaSchema },
  async (context, call) => {
    const { isNew, ...fields } = call.data;
    const area = await buildArea(context, fields);
    if (area.isArchived) await assertCanArchive(context, area);

    await saveRecord(context, call, {
      action: 'saveArea',
      recordRef: getCollection(context, 'areas').doc(area.id),
      buildRecord(storedArea) {
        if (!storedArea || isDeepStrictEqual(storedArea, area)) return area;
        if (isNew) throw createRefusal('alreadyExists', `A ${area.type} with code "${area.code}" already exists`);
        // Every record of the area carries the ids of its ancestors.
        if (storedArea.parentId !== area.parentId) {
          throw createRefusal('invalidRequest', `parentId cannot change from "${storedArea.parentId}"`);
        }
        return area;
      },
    });
    await Promise.all([copyNameToProjects(context, area), refreshReadiness(context, area)]);
    return {};
  },
);

async function buildArea(
  context: ServerContext,
  fields: Omit<z.output<typeof saveAreaSchema>, 'isNew'>,
): Promise<Area> {
  const { type, code, parentId } = fields;
  const parent = parentId === null ? null : await readArea(context, type === 'gp' ? 'block' : 'district', parentId);
  const id = createAreaId(type, code);
  const area: Area = {
    ...fields,
    id,
    districtId: parent?.districtId ?? id,
    blockId: type === 'block' ? id : (parent?.blockId ?? null),
    gpId: type === 'gp' ? id : null,
    geohash: null,
  };
  return deriveAreaLocations([area])[0] ?? area;
}

function assertCanArchive(context: ServerContext, area: Area): Promise<void> {
  return assertUnreferenced(area.id, [
    getCollection(context, 'areas').where('parentId', '==', area.id).where('isArchived', '==', false),
    getCollection(context, 'contractors').where('districtId', '==', area.id).where('isArchived', '==', false),
    filterByArea(getCollection(context, 'users'), area).where('isActive', '==', true),
    filterByArea(getCollection(context, 'sites'), area).where('isArchived', '==', false),
    filterByArea(getCollection(context, 'projects'), area).where('isArchived', '==', false),
  ]);
}
