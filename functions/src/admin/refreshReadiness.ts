import type { Query } from 'firebase-admin/firestore';

import { assessGps, sumGpCounts, type GpIdsByRequirement, type Readiness } from '@/domain/admin/readiness';
import { areaNameSchema, STATE_PATH, type Area, type AreaPath } from '@/domain/areas/area';

import { filterByArea } from '../areas/filterByArea';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { streamDocuments } from '../core/streamDocuments';

type Context = Pick<ServerContext, 'firestore'>;

/**
 * Recounts `area`, or for a GP its block. Call it after committing a change to areas, sites, VDOs or supervisors.
 * A Firestore trigger would instead run once for every imported row and every write to a citizen's profile.
 */
export async function refreshReadiness(context: Context, area: AreaPath): Promise<void> {
  const scope = { districtId: area.districtId, blockId: area.blockId, gpId: null };
  // The other reads follow this one, so the count includes every change committed before its readTime.
  const { areas, readTime } = await readAreas(context, scope);
  const gpIds = await readGpIdsByRequirement(context, scope);
  const districtIds = new Set(areas.flatMap(({ districtId }) => districtId ?? []));

  function assessBlocks(districtId: string): Readiness[] {
    const districtAreas = areas.filter((scopeArea) => scopeArea.districtId === districtId);
    return districtAreas
      .filter(({ type }) => type === 'block')
      .map(({ id, name, nameHi }) => {
        const gps = districtAreas.filter(({ parentId }) => parentId === id);
        return { id, type: 'block', districtId, name, nameHi, ...assessGps(gps, gpIds), readTime };
      });
  }
  await Promise.all(
    [...districtIds].map((districtId) => writeReadiness(context, districtId, assessBlocks(districtId))),
  );
}

/** Recounts the blocks of the GPs among `records`. Pass a record as it was before a change and as it is after it. */
export async function refreshReadinessOfGps(context: Context, records: (AreaPath | undefined)[]): Promise<void> {
  const pathByBlockId = new Map(records.flatMap((path) => (path?.gpId ? [[path.blockId, path]] : [])));
  for (const path of pathByBlockId.values()) await refreshReadiness(context, path);
}

/** Repairs the counts of a change whose function ended between its commit and its refresh. */
export function refreshStateReadiness(context: Context): Promise<void> {
  return refreshReadiness(context, STATE_PATH);
}

async function readAreas(context: Context, scope: AreaPath): Promise<{ areas: Area[]; readTime: string }> {
  const areas: Area[] = [];
  let readTime = '';
  for await (const snapshot of streamDocuments(filterByArea(getCollection(context, 'areas'), scope))) {
    areas.push(snapshot.data());
    readTime ||= snapshot.readTime.valueOf();
  }
  return { areas, readTime };
}

async function readGpIdsByRequirement(context: Context, scope: AreaPath): Promise<GpIdsByRequirement> {
  const officials = filterByArea(getCollection(context, 'users'), scope).where('isActive', '==', true);
  const [vdo, supervisor, site] = await Promise.all([
    readGpIds(officials.where('role', '==', 'vdo')),
    readGpIds(officials.where('role', '==', 'supervisor')),
    readGpIds(filterByArea(getCollection(context, 'sites'), scope).where('isArchived', '==', false)),
  ]);
  return { vdo, supervisor, site };
}

async function readGpIds(query: Query): Promise<Set<string>> {
  const gpIds = new Set<string>();
  for await (const snapshot of streamDocuments(query.select('gpId'))) gpIds.add(snapshot.get('gpId'));
  return gpIds;
}

function writeReadiness(context: Context, districtId: string, blocks: Readiness[]): Promise<void> {
  const collection = getCollection(context, 'readiness');
  const refs = [districtId, ...blocks.map(({ id }) => id)].map((id) => collection.doc(id));

  return context.firestore.runTransaction(async (transaction) => {
    const district = await transaction.get(getCollection(context, 'areas').doc(districtId));
    const [storedDistrict, ...storedBlocks] = (await transaction.getAll(...refs)).map((snapshot) => snapshot.data());
    const added = storedDistrict ? [storedDistrict] : [];
    const subtracted: Readiness[] = [];

    for (const [index, block] of blocks.entries()) {
      const storedBlock = storedBlocks[index];
      if (storedBlock && storedBlock.readTime > block.readTime) continue;
      transaction.set(collection.doc(block.id), block);
      added.push(block);
      if (storedBlock) subtracted.push(storedBlock);
    }
    transaction.set(collection.doc(districtId), {
      id: districtId,
      type: 'district',
      districtId,
      ...areaNameSchema.parse(district.data()),
      gpCounts: sumGpCounts(added, subtracted),
      unreadyGps: [],
      readTime: district.readTime.valueOf(),
    });
  });
}
