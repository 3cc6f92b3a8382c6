import { collection, orderBy, query, where, type Firestore, type Query } from 'firebase/firestore';

import { OFFICIAL_ROLES, type OfficialRole } from '@/domain/accounts/roles';
import { AREA_TYPES, type AreaPath } from '@/domain/areas/area';

export interface AccountFilter {
  area: AreaPath;
  /** Null for every role. */
  role: OfficialRole | null;
  isActive: boolean;
}

/** Firestore applies every filter and the search, so a page costs the same however many accounts there are. */
export function createAccountQuery(
  firestore: Firestore,
  { area, role, isActive }: AccountFilter,
  searchKey: string,
): Query {
  const areaFields = AREA_TYPES.map((type) => `${type}Id` as const).filter((field) => area[field] !== null);
  return query(
    collection(firestore, 'users'),
    ...areaFields.map((field) => where(field, '==', area[field])),
    // The rules refuse a query that could match a citizen.
    where('role', 'in', role ? [role] : OFFICIAL_ROLES),
    where('isActive', '==', isActive),
    // Sorted search results would need an entry for each search key in each of four composite indexes.
    searchKey ? where('searchKeys', 'array-contains', searchKey) : orderBy('name'),
  );
}
