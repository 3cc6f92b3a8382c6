import { isDeepStrictEqual } from 'node:util';

import { AREA_TYPES, type Area, type AreaType } from '@/domain/areas/area';
import { deriveAreaLocations } from '@/domain/imports/areaLocations';
import { areaRowSchema, collectAreas, mergeArea, type AreasById } from '@/domain/imports/areaRows';
import type { ImportTotals } from '@/domain/imports/report';

import { getCollection } from '../core/collections';
import type { ImportContext, ImportPlan } from './importPlan';
import { readTable } from './readTable';

const BATCH_WRITE_COUNT = 500;

async function readStoredAreas(context: ImportContext): Promise<AreasById> {
  const snapshot = await getCollection(context, 'areas').get();
  return new Map(snapshot.docs.map((document) => [document.id, document.data()]));
}

async function writeAreas(context: ImportContext, areas: Area[]): Promise<void> {
  // Parents go first, so that an interrupted import leaves no area without its parent.
  const orderedAreas = AREA_TYPES.flatMap((type) => areas.filter((area) => area.type === type));
  for (let startIndex = 0; startIndex < orderedAreas.length; startIndex += BATCH_WRITE_COUNT) {
    const batch = context.firestore.batch();
    for (const area of orderedAreas.slice(startIndex, startIndex + BATCH_WRITE_COUNT)) {
      batch.set(getCollection(context, 'areas').doc(area.id), area);
    }
    await batch.commit();
  }
}

export async function planAreaImport(context: ImportContext, bytes: Buffer): Promise<ImportPlan> {
  const table = await readTable(bytes, areaRowSchema);
  const storedAreas = await readStoredAreas(context);
  const { fileAreas, problems } = collectAreas(table.rows, storedAreas);

  // A file can list part of a block, so centroids also take the stored GPs that it leaves out.
  const allAreas = new Map(storedAreas);
  for (const area of fileAreas.values()) allAreas.set(area.id, mergeArea(area, storedAreas.get(area.id)));
  const areas = deriveAreaLocations([...allAreas.values()]).filter((area) => fileAreas.has(area.id));
  const modifiedAreas = areas.filter((area) => !isDeepStrictEqual(area, storedAreas.get(area.id)));

  const getTotals = (type: AreaType): ImportTotals => {
    const modifiedIds = modifiedAreas.filter((area) => area.type === type).map((area) => area.id);
    const changedCount = modifiedIds.filter((id) => storedAreas.has(id)).length;
    return {
      recordType: type,
      createdCount: modifiedIds.length - changedCount,
      changedCount,
      unchangedCount: areas.filter((area) => area.type === type).length - modifiedIds.length,
    };
  };

  return {
    totals: AREA_TYPES.map(getTotals),
    problems: [...table.problems, ...problems],
    apply: () => writeAreas(context, modifiedAreas),
  };
}
