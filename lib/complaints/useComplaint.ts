import { useMemo } from 'react';

import { useServices } from '@/context/services';
import { complaintSchema } from '@/domain/complaints/complaint';
import { useCachedDocument } from '@/lib/cache/useCachedDocument';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';
import { useQueueItems } from '@/lib/queue/useQueue';
import { useIdentity } from '@/lib/session/useIdentity';

import { readCachedComplaints } from './cachedComplaints';
import { applyQueuedTransitions, listQueuedComplaints, type ComplaintView } from './complaintView';

/** One complaint from the newest source that has it: the server, its own stored copy, a stored list or the queue. */
export function useComplaint(complaintId: string): CachedQuery<ComplaintView | null> {
  const { cache } = useServices();
  const { ownerId, role } = useIdentity();
  const items = useQueueItems();

  const queuedView = listQueuedComplaints(items, null).find((view) => view.id === complaintId);
  const isOnServer = queuedView === undefined || queuedView.submissionStatus === 'sent';
  const stored = useCachedDocument(
    isOnServer ? { collectionName: 'complaints', id: complaintId, schema: complaintSchema } : null,
  );
  const listEntry = useMemo(() => readCachedComplaints(cache, ownerId).get(complaintId), [cache, ownerId, complaintId]);

  // A supervisor loses access when the job is reassigned; the stored copy must not offer them its actions.
  if (stored.status === 'error') return { ...stored, data: undefined, updatedAt: null };
  if (stored.data === null) return { ...stored, data: null };

  const documentEntry = stored.data && { data: stored.data, updatedAt: stored.updatedAt ?? '' };
  const entry =
    listEntry && listEntry.updatedAt > (stored.updatedAt ?? '') && stored.status !== 'live' ? listEntry : documentEntry;
  if (!entry) return { ...stored, data: queuedView };
  return { ...stored, updatedAt: entry.updatedAt, data: applyQueuedTransitions(entry, items, role) };
}
