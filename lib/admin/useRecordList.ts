import { useState } from 'react';

import type { ListSource } from '@/lib/cache/useCachedList';
import { useIdentity } from '@/lib/session/useIdentity';

import type { RecordFilter } from './recordSources';
import { useSearchableList, type SearchableList } from './useSearchableList';

export interface RecordList<T> extends SearchableList<T> {
  filter: RecordFilter;
  updateFilter(changes: Partial<RecordFilter>): void;
}

/** Starts with the active records of the administrator's own area. */
export function useRecordList<T>(
  createSource: (filter: RecordFilter) => ListSource<T>,
  getSearchTexts: (record: T) => (string | null)[],
): RecordList<T> {
  const { area } = useIdentity();
  const [filter, setFilter] = useState<RecordFilter>({ area, isArchived: false });
  const list = useSearchableList(createSource(filter), getSearchTexts);
  return { ...list, filter, updateFilter: (changes) => setFilter({ ...filter, ...changes }) };
}
