import { addDaysToInstant } from '../time';
import type { Complaint, ComplaintEvent } from './complaint';
import { AUTO_CLOSE_PERIOD_DAYS, RESOLUTION_PERIOD_DAYS } from './deadlines';
import { checkProof } from './proof';
import type { ComplaintSubmission, ComplaintTransition } from './requests';

// The server stores what these functions return; the phone calls them to show queued changes before they are sent.

type SubmissionContext = Pick<
  Complaint,
  'id' | 'number' | 'citizenId' | 'districtId' | 'blockId' | 'gpName' | 'capturedAt' | 'createdAt'
>;

export function createComplaint(submission: ComplaintSubmission, context: SubmissionContext): Complaint {
  return {
    ...context,
    gpId: submission.gpId,
    type: submission.type,
    note: submission.note || null,
    photoUrls: submission.photoUrls,
    voiceNoteUrl: submission.voiceNoteUrl ?? null,
    lat: submission.position?.lat ?? null,
    lng: submission.position?.lng ?? null,
    accuracyM: submission.position?.accuracyM ?? null,
    openGridCell: null,
    supporterCount: 0,
    status: 'submitted',
    assigneeId: null,
    assigneeName: null,
    rejectReason: null,
    resolutionNote: null,
    resolutionPhotoUrl: null,
    proofDistanceM: null,
    proofFlag: null,
    resolvedAt: null,
    autoCloseAt: null,
    concernReason: null,
    reopenCount: 0,
    isFlagged: false,
    escalationLevel: 0,
    needsAttention: false,
    rating: null,
    updatedAt: context.createdAt,
    dueAt: addDaysToInstant(context.createdAt, RESOLUTION_PERIOD_DAYS),
  };
}

export function createSubmissionEvent(complaint: Complaint): ComplaintEvent {
  return {
    id: complaint.id,
    complaintId: complaint.id,
    fromStatus: null,
    toStatus: 'submitted',
    actorId: complaint.citizenId,
    actorRole: 'citizen',
    assigneeName: null,
    note: null,
    photoUrl: null,
    at: complaint.createdAt,
  };
}

export interface TransitionContext extends Pick<ComplaintEvent, 'actorId' | 'actorRole' | 'assigneeName' | 'at'> {
  eventId: string;
}

export function applyTransition(
  complaint: Complaint,
  transition: ComplaintTransition,
  context: TransitionContext,
): Complaint {
  return {
    ...complaint,
    status: transition.toStatus,
    updatedAt: context.at,
    autoCloseAt: null,
    ...getTransitionFields(complaint, transition, context),
  };
}

function getTransitionFields(
  complaint: Complaint,
  transition: ComplaintTransition,
  context: TransitionContext,
): Partial<Complaint> {
  switch (transition.toStatus) {
    case 'verified':
      return { assigneeId: null, assigneeName: null };
    case 'rejected':
      return { rejectReason: transition.note };
    case 'assigned':
      return { assigneeId: transition.assigneeId, assigneeName: context.assigneeName };
    case 'resolved':
      return {
        resolutionNote: transition.note,
        resolutionPhotoUrl: transition.photoUrl,
        ...checkProof(complaint, transition.position ?? null),
        resolvedAt: context.at,
        autoCloseAt: addDaysToInstant(context.at, AUTO_CLOSE_PERIOD_DAYS),
      };
    case 'reopened':
      return { concernReason: transition.note, reopenCount: complaint.reopenCount + 1, resolvedAt: null };
    case 'closed':
      return { rating: transition.rating ?? null };
    default:
      return {};
  }
}

export function createTransitionEvent(transition: ComplaintTransition, context: TransitionContext): ComplaintEvent {
  return {
    id: context.eventId,
    complaintId: transition.complaintId,
    fromStatus: transition.fromStatus,
    toStatus: transition.toStatus,
    actorId: context.actorId,
    actorRole: context.actorRole,
    assigneeName: context.assigneeName,
    note: transition.note || null,
    photoUrl: transition.toStatus === 'resolved' ? transition.photoUrl : null,
    at: context.at,
  };
}
