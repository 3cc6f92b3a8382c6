import { getCountFromServer, limit, query } from 'firebase/firestore';
import { useState } from 'react';
import { z } from 'zod';

import { matchesSearch } from '@/domain/search';
import { useCachedFetch, type FetchSource } from '@/lib/cache/useCachedFetch';
import { useCachedList, type CachedListQuery, type ListSource } from '@/lib/cache/useCachedList';

export const SEARCH_RECORD_LIMIT = 500;

export interface SearchableList<T> extends CachedListQuery<T> {
  searchText: string;
  setSearchText(searchText: string): void;
  /** True when a search was refused because the list must first be narrowed. */
  isTooLargeToSearch: boolean;
}

/** Firestore bills a count of up to 1,000 documents as one read. */
function createCountSource({ key, createQuery }: ListSource<unknown>): FetchSource<number> {
  return {
    key: `${key}/count`,
    schema: z.number(),
    async fetchData({ firestore }) {
      const snapshot = await getCountFromServer(query(createQuery(firestore), limit(SEARCH_RECORD_LIMIT)));
      return snapshot.data().count;
    },
  };
}

/**
 * A paged list with a text search. Firestore has no text search, so a search downloads the whole list and filters it.
 * A list that reaches `SEARCH_RECORD_LIMIT` is not searched at all, because a partial search would miss records.
 */
export function useSearchableList<T>(
  source: ListSource<T>,
  getSearchTexts: (item: T) => (string | null)[],
): SearchableList<T> {
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';

  const pagedList = useCachedList(source);
  const recordCount = useCachedFetch(isSearching ? createCountSource(source) : null);
  const canSearch = recordCount.data !== undefined && recordCount.data < SEARCH_RECORD_LIMIT;
  const wholeList = useCachedList(
    canSearch ? { ...source, key: `${source.key}/whole`, pageSize: SEARCH_RECORD_LIMIT } : null,
  );

  const search = { searchText, setSearchText, isTooLargeToSearch: false };
  if (!isSearching) return { ...pagedList, ...search };
  if (recordCount.data === undefined) return { ...wholeList, ...recordCount, ...search, data: undefined };
  if (!canSearch) return { ...wholeList, ...search, data: [], isTooLargeToSearch: true };

  const matches = wholeList.data?.filter((item) => matchesSearch(getSearchTexts(item), searchText));
  return { ...wholeList, ...search, data: matches };
}
