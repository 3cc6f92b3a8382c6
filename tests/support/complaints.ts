import type { Actor } from '@/domain/accounts/roles';
import type { Complaint, ComplaintStatus } from '@/domain/complaints/complaint';
import type { ComplaintSubmission, ComplaintTransition, TargetStatus } from '@/domain/complaints/requests';
import type { Position } from '@/domain/position';
import type { QueuedRequest } from '@/domain/schemas';
import { submitComplaint } from '@/functions/src/complaints/submitComplaint';
import { transitionComplaint } from '@/functions/src/complaints/transitionComplaint';

import { readComplaint } from './documents';
import { uploadPhoto } from './photos';
import { createPosition, createQueuedFields } from './requests';
import type { StaffedGp } from './staffedGp';
import { createCitizen, type TestCitizen } from './users';

type SubmissionRequest = ComplaintSubmission & QueuedRequest;
type SubmissionOptions = Partial<SubmissionRequest> & { citizen?: TestCitizen; now?: Date };

interface TransitionOptions extends Partial<QueuedRequest> {
  actor?: Actor;
  now?: Date;
  note?: string;
  assigneeId?: string;
  photoUrl?: string;
  position?: Position | null;
  rating?: number;
}

const PREVIOUS_STATUS: Record<TargetStatus, ComplaintStatus> = {
  verified: 'submitted',
  rejected: 'submitted',
  withdrawn: 'submitted',
  assigned: 'verified',
  inProgress: 'assigned',
  resolved: 'inProgress',
  reopened: 'resolved',
  closed: 'resolved',
};

const DEFAULT_NOTES: Partial<Record<TargetStatus, string>> = {
  rejected: 'This is private land',
  resolved: 'Drain cleared',
  reopened: 'Still blocked',
};

/** Uploads a photo as `citizen` and returns a valid submitComplaint request without a position. */
export async function createSubmission(
  { context, gp }: Pick<StaffedGp, 'context' | 'gp'>,
  citizen: TestCitizen,
  { now = new Date(), ...overrides }: Omit<SubmissionOptions, 'citizen'> = {},
): Promise<SubmissionRequest> {
  const photoUrls = overrides.photoUrls ?? [await uploadPhoto(context, citizen, { now })];
  return { ...createQueuedFields(now), gpId: gp.id, type: 'drainage', position: null, photoUrls, ...overrides };
}

/** Files a complaint, by default as a new citizen. For a duplicate it returns the existing complaint. */
export async function fileComplaint(
  fixture: Pick<StaffedGp, 'context' | 'gp'>,
  { citizen = createCitizen(), now = new Date(), ...overrides }: SubmissionOptions = {},
): Promise<Complaint> {
  const data = await createSubmission(fixture, citizen, { now, ...overrides });
  const { complaintId } = await submitComplaint(fixture.context, { actor: citizen, data, now });
  return readComplaint(fixture.context, complaintId);
}

/** Makes one transition, by default as the user who normally makes it and with valid fields. */
export async function changeStatus(
  fixture: StaffedGp,
  complaint: Complaint,
  toStatus: TargetStatus,
  { actor = getDefaultActor(fixture, complaint, toStatus), now = new Date(), ...overrides }: TransitionOptions = {},
): Promise<Complaint> {
  const { context, supervisor } = fixture;
  const data = {
    ...createQueuedFields(now),
    complaintId: complaint.id,
    fromStatus: complaint.status,
    toStatus,
    note: DEFAULT_NOTES[toStatus],
    assigneeId: toStatus === 'assigned' ? supervisor.uid : undefined,
    photoUrl: toStatus === 'resolved' ? await uploadPhoto(context, actor, { now }) : undefined,
    position: createPosition(),
    ...overrides,
  } as ComplaintTransition & QueuedRequest;

  await transitionComplaint(context, { actor, data, now });
  return readComplaint(context, complaint.id);
}

/** Files a complaint and takes it to `status` by the shortest route. With `now`, the steps are 1 ms apart. */
export async function createComplaintInStatus(
  fixture: StaffedGp,
  status: ComplaintStatus,
  options: SubmissionOptions = {},
): Promise<Complaint> {
  if (status === 'submitted') return fileComplaint(fixture, options);

  const complaint = await createComplaintInStatus(fixture, PREVIOUS_STATUS[status], options);
  const now = options.now && new Date(Date.parse(complaint.updatedAt) + 1);
  return changeStatus(fixture, complaint, status, { now });
}

function getDefaultActor({ vdo, supervisor }: StaffedGp, complaint: Complaint, toStatus: TargetStatus): Actor {
  if (['verified', 'rejected', 'assigned'].includes(toStatus)) return vdo;
  if (['inProgress', 'resolved'].includes(toStatus)) return supervisor;
  return createCitizen(complaint.citizenId);
}
