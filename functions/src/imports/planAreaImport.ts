import { AREA_TYPES, type Area } from '@/domain/areas/area';
import { deriveAreaLocations } from '@/domain/imports/areaLocations';
import { areaRowSchema, collectAreas, getAreaCells, mergeArea, type AreasById } from '@/domain/imports/areaRows';
import { compareRecords, type Comparison } from '@/domain/imports/plannedRecords';

import { copyNameToProjects } from '../areas/copyNameToProjects';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { createSteps, type ImportPlan } from './importPlan';
import { readTable } from './readTable';

async function readStoredAreas(context: ServerContext): Promise<AreasById> {
  const snapshot = await getCollection(context, 'areas').get();
  return new Map(snapshot.docs.map((document) => [document.id, document.data()]));
}

async function writeAreas(context: ServerContext, areas: Comparison<Area>[]): Promise<void> {
  // Projects go first, because the run after an interruption skips each area that is already written.
  const changedAreas = areas.filter(({ outcome }) => outcome === 'changed');
  await Promise.all(changedAreas.map(({ after }) => copyNameToProjects(context, after)));

  const batch = context.firestore.batch();
  for (const { after: area } of areas) batch.set(getCollection(context, 'areas').doc(area.id), area);
  await batch.commit();
}

export async function planAreaImport(context: ServerContext, bytes: Buffer): Promise<ImportPlan> {
  const table = await readTable(bytes, areaRowSchema);
  const storedAreas = await readStoredAreas(context);
  const { fileAreas, problems } = collectAreas(table.rows, storedAreas);

  // A file can list part of a block, so centroids also take the stored GPs that it leaves out.
  const allAreas = new Map(storedAreas);
  for (const area of fileAreas.values()) allAreas.set(area.id, mergeArea(area, storedAreas.get(area.id)));
  const areas = deriveAreaLocations([...allAreas.values()]).filter((area) => fileAreas.has(area.id));

  // Parents go first, so that an interrupted import leaves no area without its parent.
  const records = AREA_TYPES.flatMap((type) => areas.filter((area) => area.type === type)).map((area) => ({
    recordType: area.type,
    label: `${area.name} (${area.code})`,
    ...compareRecords(storedAreas.get(area.id), area, getAreaCells),
  }));
  const modifiedAreas = records.filter(({ outcome }) => outcome !== 'unchanged');

  return {
    records,
    problems: [...table.problems, ...problems],
    steps: createSteps(modifiedAreas, (batch) => writeAreas(context, batch)),
  };
}
