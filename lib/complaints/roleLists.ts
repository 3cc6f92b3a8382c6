import { where } from 'firebase/firestore';

import { useServices } from '@/context/services';
import { ASSIGNED_STATUSES, type ComplaintStatus } from '@/domain/complaints/complaint';
import { createAreaFilters } from '@/lib/areas/areaFilters';
import type { CachedListQuery } from '@/lib/cache/useCachedList';
import { useQueueItems } from '@/lib/queue/useQueue';
import { useIdentity } from '@/lib/session/useIdentity';

import { readCachedComplaints } from './cachedComplaints';
import { applyQueuedTransitions, type ComplaintView } from './complaintView';
import { useComplaintList } from './useComplaintList';

/** Staff carry their whole workload offline, so its first page is larger than other lists'. */
const WORKLOAD_PAGE_SIZE = 50;

export type InboxTab = 'toDo' | 'inProgress' | 'done';

export const INBOX_STATUSES: Record<InboxTab, ComplaintStatus[]> = {
  toDo: ['submitted', 'verified', 'reopened'],
  inProgress: ASSIGNED_STATUSES,
  done: ['resolved', 'closed', 'rejected', 'withdrawn'],
};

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
    pageSize: WORKLOAD_PAGE_SIZE,
  });
}

export function useInboxComplaints(tab: InboxTab, statuses = INBOX_STATUSES[tab]): CachedListQuery<ComplaintView> {
  const { area } = useIdentity();
  const source = { key: 'inbox', filters: createAreaFilters(area), statuses };
  return useComplaintList(
    tab === 'done'
      ? { ...source, sortField: 'createdAt' }
      : { ...source, sortField: 'dueAt', pageSize: WORKLOAD_PAGE_SIZE },
  );
}

/** Filters on the phone, which works offline, unless the tab has more complaints than are loaded. */
export function useFilteredInbox(tab: InboxTab, status: ComplaintStatus | null): CachedListQuery<ComplaintView> {
  const { hasMore, status: queryStatus } = useInboxComplaints(tab);
  const needsServerFilter = status !== null && hasMore && queryStatus === 'live';
  const complaints = useInboxComplaints(tab, needsServerFilter ? [status] : undefined);
  return {
    ...complaints,
    data: complaints.data?.filter((complaint) => status === null || complaint.status === status),
  };
}

export function useComplaintsByNumber(digits: string): CachedListQuery<ComplaintView> {
  const { area, ownerId, role } = useIdentity();
  const { cache } = useServices();
  const items = useQueueItems();
  const complaints = useComplaintList({
    key: `number/${digits}`,
    // ":" is the character after "9".
    filters: [...createAreaFilters(area), where('number', '>=', digits), where('number', '<', `${digits}:`)],
    sortField: 'number',
  });
  if (complaints.status === 'live') return complaints;

  const storedMatches = [...readCachedComplaints(cache, ownerId).values()]
    .filter((entry) => entry.data.number?.startsWith(digits))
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
