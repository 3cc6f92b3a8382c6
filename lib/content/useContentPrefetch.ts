import { useMemo } from 'react';
import { z } from 'zod';

import { useServices } from '@/context/services';
import { useCachedList, type ListSource } from '@/lib/cache/useCachedList';
import { createGpProjectsSource, createProjectContractorsSource } from '@/lib/contractors/useGpContractors';
import { createEventsSource } from '@/lib/events/useEvents';
import { SCHEMES_SOURCE } from '@/lib/schemes/useSchemes';
import { useCitizenLocation, useIdentity } from '@/lib/session/useIdentity';

/** Stores the content of the citizen's tabs, so that a tab first opened without signal is not empty. */
export function useContentPrefetch(): void {
  const location = useCitizenLocation();
  // A stored list of events is soon all in the past, so this one is read on every launch.
  useCachedList(createEventsSource(location));
  usePrefetchedList(SCHEMES_SOURCE);
  const projects = usePrefetchedList(createGpProjectsSource(location));
  usePrefetchedList(createProjectContractorsSource(location, projects));
}

/** Subscribes only if the phone has no stored copy, so later launches cost no reads. */
function usePrefetchedList<Item>(source: ListSource<Item> | null): Item[] | undefined {
  const { cache } = useServices();
  const { ownerId } = useIdentity();
  const { key, itemSchema } = source ?? {};
  const storedItems = useMemo(
    () => (key && itemSchema ? cache.read(ownerId, key, z.array(itemSchema))?.data : undefined),
    [cache, ownerId, key, itemSchema],
  );
  return useCachedList(storedItems ? null : source).data ?? storedItems;
}
