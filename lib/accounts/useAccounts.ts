import { useState } from 'react';

import { createSearchKey } from '@/domain/accounts/searchKeys';
import { officialUserSchema, type OfficialUser } from '@/domain/accounts/user';
import { getAreaId } from '@/domain/areas/area';
import type { SearchableList } from '@/lib/admin/useSearchableList';
import { useCachedDocument } from '@/lib/cache/useCachedDocument';
import { useCachedList } from '@/lib/cache/useCachedList';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';
import { useDebouncedValue } from '@/lib/ui/useDebouncedValue';

import { createAccountQuery, type AccountFilter } from './accountQuery';

const SEARCH_DELAY_MS = 300;

export function useAccounts(filter: AccountFilter): SearchableList<OfficialUser> {
  const [searchText, setSearchText] = useState('');
  const searchKey = useDebouncedValue(createSearchKey(searchText), SEARCH_DELAY_MS);
  const accounts = useCachedList({
    key: `accounts/${getAreaId(filter.area)}/${filter.role}/${filter.isActive}/${searchKey}`,
    itemSchema: officialUserSchema,
    createQuery: (firestore) => createAccountQuery(firestore, filter, searchKey),
  });
  return { ...accounts, searchText, setSearchText, isTooLargeToSearch: false };
}

export function useAccount(uid: string): CachedQuery<OfficialUser | null> {
  return useCachedDocument({ collectionName: 'users', id: uid, schema: officialUserSchema });
}
