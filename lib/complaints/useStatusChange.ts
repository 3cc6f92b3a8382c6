import type { Complaint } from '@/domain/complaints/complaint';
import type { ComplaintTransition } from '@/domain/complaints/requests';
import type { Operation } from '@/domain/queue/operation';
import { useEnqueue } from '@/lib/queue/useQueue';

type OmitFromEach<Union, Key extends PropertyKey> = Union extends unknown ? Omit<Union, Key> : never;

export type StatusChange = OmitFromEach<ComplaintTransition, 'complaintId' | 'fromStatus'>;

export function createTransitionOperation(
  complaint: Complaint,
  change: StatusChange,
  assigneeName: string | null = null,
): Operation {
  return {
    name: 'transitionComplaint',
    payload: { ...change, complaintId: complaint.id, fromStatus: complaint.status },
    display: { type: complaint.type, number: complaint.number, assigneeName },
  };
}

/** Returns a function that queues a status change behind the complaint's earlier writes. */
export function useStatusChange(
  complaint: Complaint,
): (change: StatusChange, assigneeName?: string) => Promise<unknown> {
  const enqueue = useEnqueue();
  return (change, assigneeName) =>
    enqueue(createTransitionOperation(complaint, change, assigneeName), { orderKey: complaint.id });
}
