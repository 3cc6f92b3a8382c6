import { collection, getCountFromServer, orderBy, query, where, type Firestore } from 'firebase/firestore';
import { z } from 'zod';

import type { AreaPath } from '@/domain/areas/area';
import { ASSIGNED_STATUSES, type ComplaintStatus } from '@/domain/complaints/complaint';
import { ALL_TIME_PERIOD } from '@/domain/stats/areaStats';
import { createAreaFilters } from '@/lib/areas/areaFilters';
import { useAreaCounts } from '@/lib/areas/useAreaCounts';
import { useCachedFetch } from '@/lib/cache/useCachedFetch';
import type { CachedListQuery } from '@/lib/cache/useCachedList';
import { useQueueItems } from '@/lib/queue/useQueue';
import { useIdentity } from '@/lib/session/useIdentity';

import { getQueuedCountChange, type ComplaintView } from './complaintView';
import { useComplaintList } from './useComplaintList';

export type InboxTab = 'toDo' | 'inProgress' | 'done';

export const INBOX_STATUSES: Record<InboxTab, ComplaintStatus[]> = {
  toDo: ['submitted', 'verified', 'reopened'],
  inProgress: ASSIGNED_STATUSES,
  done: ['resolved', 'closed', 'rejected', 'withdrawn'],
};

/** The VDO works through the to-do list offline, and only consults the others. */
const PAGE_SIZES: Record<InboxTab, number> = { toDo: 20, inProgress: 10, done: 10 };

function useInboxComplaints(tab: InboxTab, statuses = INBOX_STATUSES[tab]): CachedListQuery<ComplaintView> {
  return useComplaintList({
    key: 'inbox',
    filters: createAreaFilters(useIdentity().area),
    statuses,
    sortField: tab === 'done' ? 'createdAt' : 'dueAt',
    pageSize: PAGE_SIZES[tab],
  });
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

/** The number of complaints in `tab`; undefined until it is known. The server counts only a tab of several pages. */
export function useInboxCount(tab: InboxTab): number | undefined {
  const { area } = useIdentity();
  const items = useQueueItems();
  const firstPage = useInboxComplaints(tab);
  const gpCounts = useAreaCounts(firstPage.hasMore ? area.gpId : null, ALL_TIME_PERIOD).data;
  const sentCount = items.filter((item) => item.delivery.status === 'sent').length;
  const statuses = INBOX_STATUSES[tab];

  const serverCount = useCachedFetch(
    gpCounts
      ? {
          key: `inboxCount/${tab}`,
          schema: z.number(),
          // A change beyond the first page shows in the GP's counters, or else is the VDO's own.
          revision: [firstPage.data?.map(({ id }) => id), gpCounts.receivedCount, gpCounts.openCount, sentCount].join(),
          fetchData: ({ firestore }) => fetchCount(firestore, area, statuses),
        }
      : null,
  );

  if (!firstPage.hasMore) return firstPage.data?.length;
  if (serverCount.data === undefined) return undefined;
  return serverCount.data + getQueuedCountChange(items, statuses, serverCount.updatedAt);
}

async function fetchCount(firestore: Firestore, area: AreaPath, statuses: ComplaintStatus[]): Promise<number> {
  // The order lets the count use the list's index.
  const constraints = [...createAreaFilters(area), where('status', 'in', statuses), orderBy('dueAt')];
  const snapshot = await getCountFromServer(query(collection(firestore, 'complaints'), ...constraints));
  return snapshot.data().count;
}
