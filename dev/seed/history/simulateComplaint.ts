import { randomUUID } from 'node:crypto';

import type { Area, GpPath } from '@/domain/areas/area';
import type { Complaint, ComplaintEvent, ComplaintType } from '@/domain/complaints/complaint';
import { FLAG_REOPEN_COUNT } from '@/domain/complaints/deadlines';
import { getDueEscalationSteps } from '@/domain/complaints/escalation';
import {
  applyTransition,
  createComplaint,
  createSubmissionEvent,
  createTransitionEvent,
} from '@/domain/complaints/lifecycle';
import { updateQueryFields } from '@/domain/complaints/queryFields';
import { complaintTransitionSchema } from '@/domain/complaints/requests';
import type { Position } from '@/domain/position';
import { addDaysToInstant } from '@/domain/time';

import { moveIntoDaytime } from './instants';
import type { PlannedStep } from './planSteps';

export interface ComplaintScenario {
  number: string;
  gp: Area & GpPath;
  vdoId: string;
  supervisor: { id: string; name: string };
  type: ComplaintType;
  note: string | null;
  position: Position | null;
  photoUrls: { dirty: string; clean: string };
  createdAt: string;
  steps: PlannedStep[];
}

export interface ComplaintHistory {
  complaint: Complaint;
  events: ComplaintEvent[];
}

/** Returns `complaint` as the scheduled functions would have left it by the instant `at`. */
function applyScheduledChanges(complaint: Complaint, at: string): Complaint {
  return {
    ...complaint,
    isFlagged: complaint.reopenCount >= FLAG_REOPEN_COUNT,
    escalationLevel: getDueEscalationSteps(complaint, new Date(at)).at(-1)?.level ?? complaint.escalationLevel,
  };
}

/** Runs a scenario through the domain's lifecycle functions, leaving out the steps that would come after `now`. */
export function simulateComplaint(scenario: ComplaintScenario, now: Date): ComplaintHistory {
  const { number, gp, supervisor, type, note, position, photoUrls, createdAt } = scenario;
  const actorIds = { citizen: `citizen-${number}`, vdo: scenario.vdoId, supervisor: supervisor.id, system: null };

  let complaint = createComplaint(
    { gpId: gp.id, type, note, position, photoUrls: [photoUrls.dirty] },
    {
      id: randomUUID(),
      number,
      citizenId: actorIds.citizen,
      districtId: gp.districtId,
      blockId: gp.blockId,
      gpName: { name: gp.name, nameHi: gp.nameHi },
      capturedAt: createdAt,
      createdAt,
    },
  );
  const events = [createSubmissionEvent(complaint)];

  for (const { delayDays, actorRole, ...step } of scenario.steps) {
    const at = moveIntoDaytime(addDaysToInstant(complaint.updatedAt, delayDays));
    if (at > now.toISOString()) break;

    // The schema drops the fields that this step's toStatus does not take.
    const transition = complaintTransitionSchema.parse({
      ...step,
      complaintId: complaint.id,
      fromStatus: complaint.status,
      assigneeId: supervisor.id,
      photoUrl: photoUrls.clean,
      position,
    });
    const assigneeName = step.toStatus === 'assigned' ? supervisor.name : null;
    const transitionContext = { eventId: randomUUID(), actorId: actorIds[actorRole], actorRole, assigneeName, at };
    complaint = applyTransition(applyScheduledChanges(complaint, at), transition, transitionContext);
    events.push(createTransitionEvent(transition, transitionContext));
  }

  return { complaint: updateQueryFields(applyScheduledChanges(complaint, now.toISOString())), events };
}
