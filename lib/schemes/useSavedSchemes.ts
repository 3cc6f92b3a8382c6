import { collection, query, where } from 'firebase/firestore';
import { z } from 'zod';

import { idSchema } from '@/domain/schemas';
import type { Scheme } from '@/domain/schemes/scheme';
import { useCachedList, type CachedListQuery } from '@/lib/cache/useCachedList';
import { selectUnconfirmedItems, useEnqueue, useQueueItems } from '@/lib/queue/useQueue';
import { useIdentity } from '@/lib/session/useIdentity';

import { SCHEMES_SOURCE, useSchemes } from './useSchemes';

const savedSchemeSchema = z.object({ schemeId: idSchema });

/** The ids of the citizen's starred schemes, with queued changes applied. */
export function useSavedSchemeIds(): Set<string> {
  const { uid } = useIdentity();
  const stored = useCachedList({
    key: 'savedSchemes',
    itemSchema: savedSchemeSchema,
    pageSize: SCHEMES_SOURCE.pageSize,
    createQuery: (firestore) => query(collection(firestore, 'savedSchemes'), where('userId', '==', uid)),
  });
  const changes = selectUnconfirmedItems(useQueueItems(), 'setSchemeSaved', stored.updatedAt);

  const savedIds = new Set(stored.data?.map(({ schemeId }) => schemeId));
  for (const { schemeId, isSaved } of changes.map(({ operation }) => operation.payload)) {
    if (isSaved) savedIds.add(schemeId);
    else savedIds.delete(schemeId);
  }
  return savedIds;
}

export function useSavedSchemes(): CachedListQuery<Scheme> {
  const schemes = useSchemes();
  const savedIds = useSavedSchemeIds();
  return { ...schemes, data: schemes.data?.filter(({ id }) => savedIds.has(id)) };
}

export function useSetSchemeSaved(): (schemeId: string, isSaved: boolean) => Promise<unknown> {
  const enqueue = useEnqueue();
  return (schemeId, isSaved) =>
    enqueue({ name: 'setSchemeSaved', payload: { schemeId, isSaved } }, { orderKey: `scheme/${schemeId}` });
}
