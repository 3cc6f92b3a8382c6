import { useLocalSearchParams } from 'expo-router';
import type { ZodType } from 'zod';

import { RECORD_KINDS, type RecordKind } from '@/domain/admin/recordKind';
import { useCachedDocument } from '@/lib/cache/useCachedDocument';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';

/** The record that the route's `id` parameter names. */
export function useRouteRecord<T>(kind: RecordKind, schema: ZodType<T>): CachedQuery<T | null> {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useCachedDocument({ collectionName: RECORD_KINDS[kind].collectionName, id, schema });
}
