import { where } from 'firebase/firestore';

import { useServices } from '@/context/services';
import { ASSIGNED_STATUSES, type Complaint } from '@/domain/complaints/complaint';
import { createAreaFilters } from '@/lib/areas/areaFilters';
import type { CachedListQuery } from '@/lib/cache/useCachedList';
import { useQueueItems } from '@/lib/queue/useQueue';
import { useIdentity, useOfficial } from '@/lib/session/useIdentity';

import { readCachedComplaints } from './cachedComplaints';
import { applyQueuedTransitions, getQueuedCountChange, type ComplaintView } from './complaintView';
import { useComplaintList } from './useComplaintList';

/** Supervisors work through their jobs offline, so this page is larger than other lists'. */
const JOB_PAGE_SIZE = 50;

export function useCitizenComplaints(): CachedListQuery<ComplaintView> {
  const { uid } = useIdentity();
  const complaints = useComplaintList({ key: 'own', filters: [where('citizenId', '==', uid)], sortField: 'createdAt' });
  // A citizen who has not been signed in yet has nothing on the server to wait for.
  return uid === null ? { ...complaints, data: complaints.data ?? [] } : complaints;
}

export function useAssignedComplaints(): CachedListQuery<ComplaintView> {
  const { uid } = useIdentity();
  return useComplaintList({
    key: 'assigned',
    filters: [where('assigneeId', '==', uid)],
    statuses: ASSIGNED_STATUSES,
    sortField: 'dueAt',
    pageSize: JOB_PAGE_SIZE,
  });
}

/** The number of the supervisor's open jobs, also when `jobs` holds only the first of them. */
export function useJobCount(jobs: CachedListQuery<ComplaintView>): number {
  const { openComplaintCount } = useOfficial();
  const items = useQueueItems();
  if (!jobs.hasMore) return jobs.data?.length ?? 0;
  return openComplaintCount + getQueuedCountChange(items, ASSIGNED_STATUSES, jobs.updatedAt);
}

export function useComplaintsByNumber(digits: string): CachedListQuery<ComplaintView> {
  const { area, ownerId, role } = useIdentity();
  const { cache } = useServices();
  const items = useQueueItems();
  const isMatch = ({ number }: Complaint): boolean => number?.startsWith(digits) ?? false;
  const complaints = useComplaintList({
    key: `number/${digits}`,
    // ":" is the character after "9".
    filters: [...createAreaFilters(area), where('number', '>=', digits), where('number', '<', `${digits}:`)],
    isMatch,
    sortField: 'number',
  });
  if (complaints.status === 'live') return complaints;

  const storedMatches = [...readCachedComplaints(cache, ownerId).values()]
    .filter((entry) => isMatch(entry.data))
    .map((entry) => applyQueuedTransitions(entry, items, role));
  return storedMatches.length > 0 ? { ...complaints, data: storedMatches } : complaints;
}

export function useResolvedComplaints(): CachedListQuery<ComplaintView> {
  const { uid } = useIdentity();
  return useComplaintList({
    key: 'assigned',
    filters: [where('assigneeId', '==', uid)],
    statuses: ['resolved', 'closed'],
    sortField: 'updatedAt',
  });
}
