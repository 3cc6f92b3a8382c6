import { collection, query, where } from 'firebase/firestore';

import { officialUserSchema, type OfficialUser } from '@/domain/accounts/user';
import { createAreaFilters } from '@/lib/areas/areaFilters';
import { useCachedList, type CachedListQuery } from '@/lib/cache/useCachedList';
import { useIdentity } from '@/lib/session/useIdentity';

const MAX_SUPERVISOR_COUNT = 100;

/** The active supervisors of a GP, the least busy first. */
export function useSupervisors(gpId: string | null): CachedListQuery<OfficialUser> {
  const { area } = useIdentity();
  const supervisors = useCachedList({
    key: `supervisors/${gpId}`,
    itemSchema: officialUserSchema,
    pageSize: MAX_SUPERVISOR_COUNT,
    createQuery: (firestore) =>
      query(
        collection(firestore, 'users'),
        ...createAreaFilters(area),
        where('gpId', '==', gpId),
        where('role', '==', 'supervisor'),
        where('isActive', '==', true),
      ),
  });

  const data =
    supervisors.data &&
    [...supervisors.data].sort((first, second) => first.openComplaintCount - second.openComplaintCount);
  return { ...supervisors, data };
}
