import { collection, orderBy, query } from 'firebase/firestore';

import { checklistSchema, type Checklist } from '@/domain/inspections/checklist';
import { useCachedList } from '@/lib/cache/useCachedList';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';

/** The current checklist. `data` is null when no version has been published. */
export function useChecklist(): CachedQuery<Checklist | null> {
  const versions = useCachedList({
    key: 'checklists/current',
    itemSchema: checklistSchema,
    pageSize: 1,
    createQuery: (firestore) => query(collection(firestore, 'checklists'), orderBy('version', 'desc')),
  });
  return { ...versions, data: versions.data && (versions.data[0] ?? null) };
}
