import type { OfficialUser } from '@/domain/accounts/user';
import { ASSIGNED_STATUSES, type Complaint, type ComplaintStatus } from '@/domain/complaints/complaint';

import type { ServerContext } from '../core/context';
import { notifyOfficers, notifyRecipients, notifyUser } from '../notifications/notify';
import { notifySupporters } from '../supports/notifySupporters';
import { createComplaintMessage, type ComplaintMessageKind } from './complaintMessages';

type KindByRecipient = Partial<Record<'citizen' | 'assignee' | 'vdo', ComplaintMessageKind>>;

const MESSAGE_KINDS_BY_STATUS: Record<ComplaintStatus, KindByRecipient> = {
  submitted: {},
  verified: { citizen: 'complaintVerified' },
  rejected: { citizen: 'complaintRejected' },
  assigned: { citizen: 'complaintAssigned', assignee: 'workAssigned' },
  inProgress: {},
  resolved: { citizen: 'complaintResolved' },
  reopened: { vdo: 'complaintReopened' },
  closed: {},
  withdrawn: {},
};

/** Notifies `vdos` of a new complaint, or the BDO when the GP has none. */
export async function notifySubmission(
  context: ServerContext,
  complaint: Complaint,
  vdos: OfficialUser[],
): Promise<void> {
  if (vdos.length > 0) {
    await notifyRecipients(context, vdos, () => createComplaintMessage('complaintSubmitted', complaint));
  } else {
    await notifyOfficers(context, 'bdo', complaint, createComplaintMessage('complaintWithoutVdo', complaint));
  }
}

/** Sends the notifications for the transition that changed `previous` into `complaint`. */
export async function notifyStatusChange(
  context: ServerContext,
  previous: Complaint,
  complaint: Complaint,
): Promise<void> {
  const { citizenId, assigneeId, status } = complaint;
  const kinds = MESSAGE_KINDS_BY_STATUS[status];

  if (kinds.citizen) {
    await notifyUser(context, citizenId, createComplaintMessage(kinds.citizen, complaint));
  }
  if (kinds.assignee && assigneeId) {
    await notifyUser(context, assigneeId, createComplaintMessage(kinds.assignee, complaint));
  }
  if (ASSIGNED_STATUSES.includes(previous.status) && previous.assigneeId && previous.assigneeId !== assigneeId) {
    await notifyUser(context, previous.assigneeId, createComplaintMessage('workReassigned', complaint));
  }
  if (kinds.vdo) {
    await notifyOfficers(context, 'vdo', complaint, createComplaintMessage(kinds.vdo, complaint));
  }
  if (status === 'reopened' && complaint.isFlagged) {
    await notifyOfficers(context, 'bdo', complaint, createComplaintMessage('complaintReopened', complaint));
  }
  if (status === 'resolved' && complaint.proofFlag) {
    await notifyOfficers(context, 'vdo', complaint, createComplaintMessage('proofFlagged', complaint));
  }
  await notifySupporters(context, complaint);
}
