import { collection, query, where } from 'firebase/firestore';

import { schemeSchema, type Scheme } from '@/domain/schemes/scheme';
import { sortSchemes } from '@/domain/schemes/schemeFilters';
import { useCachedList, type CachedListQuery, type ListSource } from '@/lib/cache/useCachedList';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';
import { useFormat } from '@/lib/i18n/useFormat';

/** More than a state publishes, so that search and filters cover them all. */
const SCHEME_PAGE_SIZE = 1000;

export const SCHEMES_SOURCE: ListSource<Scheme> = {
  key: 'schemes',
  itemSchema: schemeSchema,
  isPublic: true,
  pageSize: SCHEME_PAGE_SIZE,
  createQuery: (firestore) => query(collection(firestore, 'schemes'), where('isArchived', '==', false)),
};

export function useSchemes(): CachedListQuery<Scheme> {
  const { language } = useFormat();
  const schemes = useCachedList(SCHEMES_SOURCE);
  return { ...schemes, data: schemes.data && sortSchemes(schemes.data, language) };
}

/** Reads from the stored list, so a scheme that was never opened is readable offline. */
export function useScheme(schemeId: string): CachedQuery<Scheme | null> {
  const schemes = useCachedList(SCHEMES_SOURCE);
  return { ...schemes, data: schemes.data && (schemes.data.find(({ id }) => id === schemeId) ?? null) };
}
