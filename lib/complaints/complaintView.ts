import type { CacheEntry } from '@/context/offline';
import type { Role } from '@/domain/accounts/roles';
import type { Complaint, ComplaintStatus } from '@/domain/complaints/complaint';
import { applyTransition, createComplaint, type TransitionContext } from '@/domain/complaints/lifecycle';
import { submissionResultSchema } from '@/domain/complaints/requests';
import type { QueueItem } from '@/domain/queue/queueItem';
import { selectFailedItems, selectUnconfirmedItems } from '@/lib/queue/useQueue';

/** A complaint as the user expects to see it: the server's record with their queued changes applied. */
export interface ComplaintView extends Complaint {
  /** The delivery of the request that filed the complaint. */
  submissionStatus: QueueItem['delivery']['status'];
  hasPendingChange: boolean;
}

export function getTransitionContext(item: QueueItem<'transitionComplaint'>, actorRole: Role): TransitionContext {
  const { assigneeName } = item.operation.display;
  return { eventId: item.id, actorId: item.ownerId, actorRole, assigneeName, at: item.capturedAt };
}

export function applyQueuedTransitions(entry: CacheEntry<Complaint>, items: QueueItem[], role: Role): ComplaintView {
  let complaint = entry.data;
  let hasPendingChange = false;

  for (const item of selectUnconfirmedItems(items, 'transitionComplaint', entry.updatedAt)) {
    const { payload } = item.operation;
    // Another `fromStatus` means that the record already has this change, or that the server will refuse it.
    if (payload.complaintId !== complaint.id || payload.fromStatus !== complaint.status) continue;
    complaint = applyTransition(complaint, payload, getTransitionContext(item, role));
    hasPendingChange ||= item.delivery.status === 'pending';
  }
  return { ...complaint, submissionStatus: 'sent', hasPendingChange };
}

/** Returns by how much queued transitions change a count of complaints in `statuses` that was made at `updatedAt`. */
export function getQueuedCountChange(
  items: QueueItem[],
  statuses: ComplaintStatus[],
  updatedAt: string | null,
): number {
  const transitions = selectUnconfirmedItems(items, 'transitionComplaint', updatedAt).map(
    (item) => item.operation.payload,
  );
  const addedCount = transitions.filter(({ toStatus }) => statuses.includes(toStatus)).length;
  const removedCount = transitions.filter(({ fromStatus }) => statuses.includes(fromStatus)).length;
  return addedCount - removedCount;
}

/** Returns the id of the existing complaint, if the server answered `item` with `duplicate`. */
export function getDuplicatedComplaintId({ delivery }: QueueItem): string | null {
  const result = delivery.status === 'sent' ? submissionResultSchema.safeParse(delivery.response).data : undefined;
  return result?.outcome === 'duplicate' ? result.complaintId : null;
}

/** Returns the complaints in the queue that a list confirmed at `updatedAt` may lack, failed ones included. */
export function listQueuedComplaints(items: QueueItem[], updatedAt: string | null): ComplaintView[] {
  const failedItems = selectFailedItems(items, 'submitComplaint');

  return [...selectUnconfirmedItems(items, 'submitComplaint', updatedAt), ...failedItems]
    .filter((item) => getDuplicatedComplaintId(item) === null)
    .map(({ id, ownerId, capturedAt, operation, delivery }) => {
      const context = { ...operation.display, id, number: null, citizenId: ownerId, capturedAt, createdAt: capturedAt };
      const entry = { data: createComplaint(operation.payload, context), updatedAt: capturedAt };
      return { ...applyQueuedTransitions(entry, items, 'citizen'), submissionStatus: delivery.status };
    });
}
