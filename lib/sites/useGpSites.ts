import { collection, query, where } from 'firebase/firestore';
import { useMemo } from 'react';

import { siteSchema, type Site } from '@/domain/sites/site';
import { useCachedList } from '@/lib/cache/useCachedList';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';
import { useIdentity } from '@/lib/session/useIdentity';

const MAX_GP_SITE_COUNT = 500;

/** The active sites of the supervisor's or VDO's own GP, in order of name. */
export function useGpSites(): CachedQuery<Site[]> {
  const { gpId } = useIdentity().area;
  const sites = useCachedList({
    key: `sites/${gpId}`,
    itemSchema: siteSchema,
    pageSize: MAX_GP_SITE_COUNT,
    createQuery: (firestore) =>
      query(collection(firestore, 'sites'), where('gpId', '==', gpId), where('isArchived', '==', false)),
  });

  const data = useMemo(
    () => sites.data && [...sites.data].sort((first, second) => first.name.localeCompare(second.name)),
    [sites.data],
  );
  return { ...sites, data };
}
