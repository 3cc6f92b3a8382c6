import { collection, orderBy, query, where, type QueryFieldFilterConstraint } from 'firebase/firestore';
import { useMemo } from 'react';

import { useServices } from '@/context/services';
import { complaintSchema, type Complaint, type ComplaintStatus } from '@/domain/complaints/complaint';
import { useCachedList, type CachedListQuery } from '@/lib/cache/useCachedList';
import { selectUnconfirmedItems, useQueueItems } from '@/lib/queue/useQueue';
import { useIdentity } from '@/lib/session/useIdentity';

import { COMPLAINT_LIST_KEY_PREFIX, readCachedComplaints } from './cachedComplaints';
import { applyQueuedTransitions, listQueuedComplaints, type ComplaintView } from './complaintView';

const SORT_DIRECTIONS = { createdAt: 'desc', updatedAt: 'desc', dueAt: 'asc', number: 'asc' } as const;

interface ComplaintListSource {
  /** Identifies `filters`. */
  key: string;
  filters: QueryFieldFilterConstraint[];
  /** `filters` as a predicate, for complaints with a queued change. Omit it if they select all that the user reads. */
  isMatch?: (complaint: Complaint) => boolean;
  /** Defaults to every status. */
  statuses?: ComplaintStatus[];
  sortField: keyof typeof SORT_DIRECTIONS;
  pageSize?: number;
}

/** A live, cached list of complaints with the user's queued changes applied. */
export function useComplaintList(source: ComplaintListSource): CachedListQuery<ComplaintView> {
  const { key, filters, isMatch, statuses, sortField, pageSize } = source;
  const { cache } = useServices();
  const { ownerId, role } = useIdentity();
  const items = useQueueItems();

  const statusFilters = statuses ? [where('status', 'in', statuses)] : [];
  const stored = useCachedList({
    key: `${COMPLAINT_LIST_KEY_PREFIX}${key}/${statuses?.join() ?? 'all'}`,
    itemSchema: complaintSchema,
    pageSize,
    createQuery: (firestore) =>
      query(
        collection(firestore, 'complaints'),
        ...filters,
        ...statusFilters,
        orderBy(sortField, SORT_DIRECTIONS[sortField]),
      ),
  });

  const views = useMemo(() => {
    const updatedAt = stored.updatedAt ?? '';
    const entries = (stored.data ?? []).map((data) => ({ data, updatedAt }));
    // A queued transition can move a complaint here from another list.
    const changedIds = selectUnconfirmedItems(items, 'transitionComplaint', updatedAt).map(
      (item) => item.operation.payload.complaintId,
    );
    const cachedComplaints = changedIds.length > 0 ? readCachedComplaints(cache, ownerId) : undefined;
    const changedEntries = changedIds.flatMap((id) => cachedComplaints?.get(id) ?? []);

    // Where ids repeat, the later view wins: this list's own record over another list's, and that over the queue's.
    const allViews = [
      ...listQueuedComplaints(items, updatedAt),
      ...[...changedEntries, ...entries].map((entry) => applyQueuedTransitions(entry, items, role)),
    ];
    return [...new Map(allViews.map((view) => [view.id, view])).values()];
  }, [cache, ownerId, role, items, stored.data, stored.updatedAt]);

  const sign = SORT_DIRECTIONS[sortField] === 'asc' ? 1 : -1;
  const data = views
    .filter((view) => statuses?.includes(view.status) ?? true)
    .filter((view) => isMatch?.(view) ?? true)
    .sort((first, second) => sign * ((first[sortField] ?? '') < (second[sortField] ?? '') ? -1 : 1));

  return { ...stored, data: stored.data || data.length > 0 ? data : undefined };
}
