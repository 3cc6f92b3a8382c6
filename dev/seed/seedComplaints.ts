import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { computeDestinationPoint } from 'geolib';

import type { Actor } from '@/domain/accounts/roles';
import type { ComplaintStatus } from '@/domain/complaints/complaint';
import { complaintTransitionSchema } from '@/domain/complaints/requests';
import { DEFAULT_LANGUAGE } from '@/domain/language';
import type { Position } from '@/domain/position';
import { registerCitizen } from '@/functions/src/accounts/registerCitizen';
import { submitComplaint } from '@/functions/src/complaints/submitComplaint';
import { transitionComplaint } from '@/functions/src/complaints/transitionComplaint';
import type { ServerContext } from '@/functions/src/core/context';
import { uploadPhoto } from '@/tests/support/photos';
import { createQueuedFields } from '@/tests/support/requests';

import { renderPicture } from './pictures/renderPicture';
import { MOHI_COORDINATES, MOHI_GP_ID } from './sampleAreas';
import { SAMPLE_COMPLAINTS, type SampleComplaint } from './sampleComplaints';
import { readSeededActor } from './seedAccounts';

const AFTER_PHOTO_OFFSET_M = 6;

const ROLE_BY_STATUS = {
  verified: 'vdo',
  rejected: 'vdo',
  assigned: 'vdo',
  inProgress: 'supervisor',
  resolved: 'supervisor',
  reopened: 'citizen',
  closed: 'citizen',
} as const;

interface ComplaintScenario extends SampleComplaint {
  index: number;
  citizen: Actor;
  createdAt: Date;
}

/** Returns a point on a spiral around the village centre. */
function createPosition(index: number, offsetM = 0): Position {
  const { latitude, longitude } = computeDestinationPoint(MOHI_COORDINATES, 150 + index * 40 + offsetM, index * 100);
  return { lat: latitude, lng: longitude, accuracyM: 8, isMocked: false };
}

async function submitScenario(context: ServerContext, scenario: ComplaintScenario): Promise<string> {
  const { type, note, index, citizen, createdAt: now } = scenario;
  const photoUrl = await uploadPhoto(context, citizen, { content: await renderPicture(type, 'dirty', index), now });
  const submission = { gpId: MOHI_GP_ID, type, note, photoUrls: [photoUrl], position: createPosition(index) };
  const data = { ...submission, ...createQueuedFields(now) };
  return (await submitComplaint(context, { actor: citizen, data, now })).complaintId;
}

async function applySteps(context: ServerContext, scenario: ComplaintScenario, complaintId: string): Promise<void> {
  const actors = {
    citizen: scenario.citizen,
    vdo: await readSeededActor(context, 'vdo'),
    supervisor: await readSeededActor(context, scenario.supervisor),
  };
  const uploadAfterPhoto = async (now: Date): Promise<string> =>
    uploadPhoto(context, actors.supervisor, {
      content: await renderPicture(scenario.type, 'clean', scenario.index),
      now,
    });

  let fromStatus: ComplaintStatus = 'submitted';
  for (const [stepIndex, step] of scenario.steps.entries()) {
    const now = addHours(scenario.createdAt, (stepIndex + 1) * scenario.stepHours);
    // The schema drops the fields that this step's toStatus does not take.
    const transition = complaintTransitionSchema.parse({
      ...step,
      complaintId,
      fromStatus,
      assigneeId: actors.supervisor.uid,
      position: createPosition(scenario.index, AFTER_PHOTO_OFFSET_M),
      photoUrl: step.toStatus === 'resolved' ? await uploadAfterPhoto(now) : undefined,
    });
    const actor = actors[ROLE_BY_STATUS[step.toStatus]];
    await transitionComplaint(context, { actor, data: { ...transition, ...createQueuedFields(now) }, now });
    fromStatus = step.toStatus;
  }
}

/** Files the sample complaints in Mohi. Pass the `uid` of the app's anonymous user to fill its "My complaints". */
export async function seedComplaints(
  context: ServerContext,
  now: Date,
  { uid, language } = { uid: 'seed-citizen', language: DEFAULT_LANGUAGE },
): Promise<void> {
  const citizen: Actor = { role: 'citizen', uid };
  await registerCitizen(context, { actor: citizen, data: { gpId: MOHI_GP_ID, language }, now });

  for (const [index, sample] of SAMPLE_COMPLAINTS.entries()) {
    const scenario = { ...sample, index, citizen, createdAt: subHours(now, sample.ageHours) };
    await applySteps(context, scenario, await submitScenario(context, scenario));
  }
}
