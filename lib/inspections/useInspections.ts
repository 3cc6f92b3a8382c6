import { getAreaId } from '@/domain/areas/area';
import { inspectionSchema, type Inspection } from '@/domain/inspections/inspection';
import { useCachedList, type CachedListQuery } from '@/lib/cache/useCachedList';
import { useQueueItems } from '@/lib/queue/useQueue';
import { useIdentity } from '@/lib/session/useIdentity';

import { createInspectionQuery, getFilterKey, type InspectionFilter } from './inspectionQuery';
import { listQueuedInspections, type InspectionView } from './inspectionView';

export const INSPECTION_LIST_KEY_PREFIX = 'inspections/';

/** An inspection carries its checklist's wording in both languages, and is as large as five complaints. */
const PAGE_SIZE = 4;

/** The stored inspections of the officer's area that match `filter`, newest first. */
export function useInspections(filter: InspectionFilter, pageSize = PAGE_SIZE): CachedListQuery<Inspection> {
  const { area } = useIdentity();
  return useCachedList({
    key: `${INSPECTION_LIST_KEY_PREFIX}${getAreaId(area)}/${getFilterKey(filter)}`,
    itemSchema: inspectionSchema,
    pageSize,
    createQuery: (firestore) => createInspectionQuery(firestore, area, filter),
  });
}

/** The VDO's stored and queued inspections, newest first. */
export function useInspectionLog(): CachedListQuery<InspectionView> {
  const stored = useInspections({});
  const storedIds = new Set(stored.data?.map((inspection) => inspection.id));
  const queued = listQueuedInspections(useQueueItems(), stored.updatedAt).filter(({ id }) => !storedIds.has(id));
  if (queued.length === 0) return stored;

  const inspections = [...queued, ...(stored.data ?? [])];
  return { ...stored, data: inspections.sort((first, second) => second.capturedAt.localeCompare(first.capturedAt)) };
}
