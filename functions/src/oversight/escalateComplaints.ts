import type { DocumentReference } from 'firebase-admin/firestore';

import { OPEN_STATUSES, type Complaint } from '@/domain/complaints/complaint';
import { ESCALATION_STEPS, getDueEscalationSteps } from '@/domain/complaints/escalation';
import { addDaysToInstant } from '@/domain/time';

import { createComplaintMessage } from '../complaints/complaintMessages';
import { writeComplaint } from '../complaints/writeComplaint';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { processInPages } from '../core/paging';
import { notifyOfficers } from '../notifications/notify';

/** Raises `escalationLevel` on open complaints by their age, and notifies the officers of each level reached. */
export async function escalateComplaints(context: ServerContext, now: Date): Promise<void> {
  const errors: unknown[] = [];

  // One query per step returns only complaints that will change, so the cost of a run is independent of the backlog.
  for (const { level, ageDays } of ESCALATION_STEPS) {
    const dueComplaints = getCollection(context, 'complaints')
      .where('escalationLevel', '==', level - 1)
      .where('status', 'in', OPEN_STATUSES)
      .where('createdAt', '<=', addDaysToInstant(now, -ageDays))
      .orderBy('createdAt');
    await processInPages(dueComplaints, ({ ref }) => escalateComplaint(context, ref, now)).catch((error) =>
      errors.push(error),
    );
  }

  if (errors.length > 0)
    throw new AggregateError(errors, `Failed to complete ${errors.length} escalation step(s): ${errors[0]}`);
}

async function escalateComplaint(context: ServerContext, ref: DocumentReference<Complaint>, now: Date): Promise<void> {
  const escalation = await context.firestore.runTransaction(async (transaction) => {
    // A transition or a concurrent run can have changed the complaint since the query.
    const before = (await transaction.get(ref)).data();
    const steps = before ? getDueEscalationSteps(before, now) : [];
    const highestStep = steps.at(-1);
    if (!before || !highestStep) return null;

    const after = { ...before, escalationLevel: highestStep.level, updatedAt: now.toISOString() };
    writeComplaint(context, transaction, { before, after });
    return { complaint: after, steps };
  });
  if (!escalation) return;

  const { complaint, steps } = escalation;
  for (const { role } of steps) {
    const message = createComplaintMessage(role === 'vdo' ? 'complaintOverdue' : 'complaintEscalated', complaint);
    await notifyOfficers(context, role, complaint, message);
  }
}
