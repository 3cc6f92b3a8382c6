import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { ASSIGNED_STATUSES, type Complaint, type ComplaintEvent } from '@/domain/complaints/complaint';
import { applyTransition, createTransitionEvent, type TransitionContext } from '@/domain/complaints/lifecycle';
import { updateQueryFields } from '@/domain/complaints/queryFields';
import type { ComplaintTransition } from '@/domain/complaints/requests';
import { complaintSummarySchema } from '@/domain/complaints/support';
import { getComplaintCounts } from '@/domain/stats/complaintCounts';
import { getCalendarMonth } from '@/domain/time';

import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { updateAreaStats } from '../stats/updateAreaStats';

interface ComplaintChange {
  /** The complaint as this transaction read it; null for a new one. */
  before: Complaint | null;
  after: Complaint;
  event?: ComplaintEvent;
}

/** Every write of a complaint goes through this function, which keeps the counts derived from it exact. */
export function writeComplaint(
  context: ServerContext,
  transaction: Transaction,
  { before, after, event }: ComplaintChange,
): void {
  const complaintRef = getCollection(context, 'complaints').doc(after.id);
  transaction.set(complaintRef, updateQueryFields(after));
  transaction.set(getCollection(context, 'complaintSummaries').doc(after.id), complaintSummarySchema.parse(after));
  if (event) transaction.create(complaintRef.collection('events').doc(event.id), event);

  updateOpenComplaintCounts(context, transaction, { before, after });
  updateAreaStats(context, transaction, {
    path: after,
    month: getCalendarMonth(after.createdAt),
    before: before ? getComplaintCounts(before) : {},
    after: getComplaintCounts(after),
  });
}

/** Writes an authorised status change with its event, and returns the changed complaint. */
export function writeTransition(
  context: ServerContext,
  transaction: Transaction,
  before: Complaint,
  transition: ComplaintTransition,
  transitionContext: TransitionContext,
): Complaint {
  const after = applyTransition(before, transition, transitionContext);
  writeComplaint(context, transaction, { before, after, event: createTransitionEvent(transition, transitionContext) });
  return after;
}

function updateOpenComplaintCounts(
  context: ServerContext,
  transaction: Transaction,
  { before, after }: ComplaintChange,
): void {
  const previousId = getOpenAssigneeId(before);
  const nextId = getOpenAssigneeId(after);
  if (previousId === nextId) return;

  const users = getCollection(context, 'users');
  if (previousId) transaction.update(users.doc(previousId), { openComplaintCount: FieldValue.increment(-1) });
  if (nextId) transaction.update(users.doc(nextId), { openComplaintCount: FieldValue.increment(1) });
}

function getOpenAssigneeId(complaint: Complaint | null): string | null {
  return complaint && ASSIGNED_STATUSES.includes(complaint.status) ? complaint.assigneeId : null;
}
