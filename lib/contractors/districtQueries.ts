import { collection, orderBy, query, where } from 'firebase/firestore';

import { contractorSchema, projectSchema, type Contractor, type Project } from '@/domain/contractors/contractor';
import { contractorSummarySchema, UNFINISHED_STATUSES, type ContractorSummary } from '@/domain/contractors/projects';
import { getCalendarDate } from '@/domain/time';
import { useCachedCall } from '@/lib/cache/useCachedCall';
import { useCachedDocument } from '@/lib/cache/useCachedDocument';
import { useCachedList, type CachedListQuery } from '@/lib/cache/useCachedList';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';

export function useContractorSummary(districtId: string): CachedQuery<ContractorSummary> {
  return useCachedCall({ name: 'getContractorSummary', request: { districtId }, schema: contractorSummarySchema });
}

/** The longest overdue first. */
export function useOverdueProjects(districtId: string): CachedListQuery<Project> {
  return useCachedList({
    key: `projects/overdue/${districtId}`,
    itemSchema: projectSchema,
    createQuery: (firestore) =>
      query(
        collection(firestore, 'projects'),
        where('districtId', '==', districtId),
        where('isArchived', '==', false),
        where('status', 'in', UNFINISHED_STATUSES),
        where('dueDate', '<', getCalendarDate(new Date())),
        orderBy('dueDate'),
      ),
  });
}

export function useContractor(contractorId: string | null): CachedQuery<Contractor | null> {
  return useCachedDocument(
    contractorId ? { collectionName: 'contractors', id: contractorId, schema: contractorSchema } : null,
  );
}

export function useContractorProjects(contractorId: string): CachedListQuery<Project> {
  return useCachedList({
    key: `projects/contractor/${contractorId}`,
    itemSchema: projectSchema,
    createQuery: (firestore) =>
      query(
        collection(firestore, 'projects'),
        where('contractorId', '==', contractorId),
        where('isArchived', '==', false),
        orderBy('dueDate', 'desc'),
      ),
  });
}
