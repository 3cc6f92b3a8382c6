import { getPreciseCoordinates } from '@/domain/complaints/duplicates';
import { complaintSummarySchema, nearbyComplaintsSchema, type ComplaintSummary } from '@/domain/complaints/support';
import type { Position } from '@/domain/position';
import { useCachedCall } from '@/lib/cache/useCachedCall';
import { useCachedDocument } from '@/lib/cache/useCachedDocument';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';
import { selectUnconfirmedItems, useQueueItems } from '@/lib/queue/useQueue';

/** Neighbours' open complaints near `position`, of every type, so that the answer is ready before a type is chosen. */
export function useNearbyComplaints(position: Position | null): ComplaintSummary[] {
  const coordinates = position && getPreciseCoordinates(position);
  const nearby = useCachedCall(
    coordinates && { name: 'findNearbyComplaints', request: coordinates, schema: nearbyComplaintsSchema },
  );
  return nearby.status === 'live' && nearby.data ? nearby.data.complaints : [];
}

interface SupportedComplaint extends CachedQuery<ComplaintSummary | null> {
  isPending: boolean;
}

export function useSupportedComplaint(complaintId: string): SupportedComplaint {
  const item = selectUnconfirmedItems(useQueueItems(), 'supportComplaint', null).find(
    ({ operation }) => operation.payload.complaintId === complaintId,
  );
  const isPending = item?.delivery.status === 'pending';
  // The rules allow this read only once the server has the support.
  const stored = useCachedDocument(
    isPending ? null : { collectionName: 'complaintSummaries', id: complaintId, schema: complaintSummarySchema },
  );
  if (stored.data !== undefined || !item) return { ...stored, isPending };

  const { display } = item.operation;
  return { ...stored, isPending, data: { ...display, supporterCount: display.supporterCount + 1 } };
}
