import { collection, orderBy, query } from 'firebase/firestore';

import { complaintEventSchema, type ComplaintEvent } from '@/domain/complaints/complaint';
import { createSubmissionEvent, createTransitionEvent } from '@/domain/complaints/lifecycle';
import { useCachedList } from '@/lib/cache/useCachedList';
import { selectUnconfirmedItems, useQueueItems } from '@/lib/queue/useQueue';
import { useIdentity } from '@/lib/session/useIdentity';

import { getTransitionContext, type ComplaintView } from './complaintView';

const MAX_EVENT_COUNT = 100;

export interface TimelineEvent extends ComplaintEvent {
  isPending: boolean;
}

interface Timeline {
  /** Newest first. */
  events: TimelineEvent[];
  /** Whether the server's events are neither stored nor reachable. */
  isIncomplete: boolean;
}

export function useTimeline(complaint: ComplaintView): Timeline {
  const { role } = useIdentity();
  const stored = useCachedList(
    complaint.submissionStatus === 'sent'
      ? {
          key: `timeline/${complaint.id}`,
          itemSchema: complaintEventSchema,
          pageSize: MAX_EVENT_COUNT,
          createQuery: (firestore) =>
            query(collection(firestore, 'complaints', complaint.id, 'events'), orderBy('at', 'desc')),
        }
      : null,
  );

  const knownEvents = stored.data ?? [createSubmissionEvent(complaint)];
  const queuedEvents = selectUnconfirmedItems(useQueueItems(), 'transitionComplaint', stored.updatedAt)
    .filter((item) => item.operation.payload.complaintId === complaint.id)
    .filter((item) => !knownEvents.some((event) => event.id === item.id))
    .map((item) => ({
      ...createTransitionEvent(item.operation.payload, getTransitionContext(item, role)),
      isPending: item.delivery.status === 'pending',
    }))
    .reverse();

  const isPending = complaint.submissionStatus !== 'sent';
  return {
    events: [...queuedEvents, ...knownEvents.map((event) => ({ ...event, isPending }))],
    isIncomplete: complaint.submissionStatus === 'sent' && !stored.data && stored.status !== 'loading',
  };
}
