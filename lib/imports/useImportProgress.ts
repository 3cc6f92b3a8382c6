import { importProgressSchema, type ImportProgress } from '@/domain/imports/progress';
import { useCachedDocument } from '@/lib/cache/useCachedDocument';
import { useOfficial } from '@/lib/session/useIdentity';

/** Null until the import has written its first records. */
export function useImportProgress(importId: string): ImportProgress | null {
  const { data } = useCachedDocument({
    collectionName: 'importProgress',
    id: useOfficial().id,
    schema: importProgressSchema,
  });
  return data?.importId === importId ? data : null;
}
