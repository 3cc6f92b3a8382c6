import { useMemo } from 'react';
import { z } from 'zod';

import { useServices } from '@/context/services';
import { inspectionSchema } from '@/domain/inspections/inspection';
import { useCachedDocument } from '@/lib/cache/useCachedDocument';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';
import { useQueueItems } from '@/lib/queue/useQueue';
import { useIdentity } from '@/lib/session/useIdentity';

import { listQueuedInspections, type InspectionView } from './inspectionView';
import { INSPECTION_LIST_KEY_PREFIX } from './useInspections';

/** An inspection never changes, so the server is asked only when no stored list or queue item holds it. */
export function useInspection(inspectionId: string): CachedQuery<InspectionView | null> {
  const { cache } = useServices();
  const { ownerId } = useIdentity();

  const listed = useMemo(
    () =>
      cache
        .readAll(ownerId, INSPECTION_LIST_KEY_PREFIX, z.array(inspectionSchema))
        .flatMap((list) => list.data)
        .find(({ id }) => id === inspectionId),
    [cache, ownerId, inspectionId],
  );
  const queued = listQueuedInspections(useQueueItems(), null).find(({ id }) => id === inspectionId);
  const localCopy = listed ?? queued;

  const stored = useCachedDocument(
    localCopy ? null : { collectionName: 'inspections', id: inspectionId, schema: inspectionSchema },
  );
  return { ...stored, data: localCopy ?? stored.data };
}
