import { collection, orderBy, query, where } from 'firebase/firestore';

import { contractorSchema, type Contractor } from '@/domain/contractors/contractor';
import { useCachedList, type CachedListQuery, type ListSource } from '@/lib/cache/useCachedList';

/** More than a district has, so that a picker's search covers them all. */
export const CONTRACTOR_PAGE_SIZE = 1000;

function createSource(districtId: string): ListSource<Contractor> {
  return {
    key: `contractors/${districtId}`,
    itemSchema: contractorSchema,
    pageSize: CONTRACTOR_PAGE_SIZE,
    createQuery: (firestore) =>
      query(
        collection(firestore, 'contractors'),
        where('districtId', '==', districtId),
        where('isArchived', '==', false),
        orderBy('name'),
      ),
  };
}

/** The district's contractors that are not archived, by name. A null `districtId` stays in `loading`. */
export function useDistrictContractors(districtId: string | null): CachedListQuery<Contractor> {
  return useCachedList(districtId ? createSource(districtId) : null);
}
