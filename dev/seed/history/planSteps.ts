import type { ComplaintType } from '@/domain/complaints/complaint';
import { AUTO_CLOSE_PERIOD_DAYS } from '@/domain/complaints/deadlines';
import type { TargetStatus } from '@/domain/complaints/requests';

import type { Random } from './random';
import { CONCERN_NOTES, REJECTION_NOTES, RESOLUTION_NOTES } from './sampleNotes';

const WITHDRAWAL_PROBABILITY = 0.02;
const RATING_PROBABILITY = 0.55;

export interface PlannedStep {
  toStatus: TargetStatus;
  actorRole: 'citizen' | 'vdo' | 'supervisor' | 'system';
  /** The time since the previous event. */
  delayDays: number;
  note?: string;
  rating?: number;
}

/** From submission to resolution in four steps of `delayDays` each. */
export function planResolution(type: ComplaintType, delayDays: number): PlannedStep[] {
  return [{ toStatus: 'verified', actorRole: 'vdo', delayDays }, ...planWork(type, delayDays)];
}

/** From one resolution to the next in four steps of `delayDays` each. */
export function planReopening(type: ComplaintType, delayDays: number, note: string): PlannedStep[] {
  return [{ toStatus: 'reopened', actorRole: 'citizen', delayDays, note }, ...planWork(type, delayDays)];
}

function planWork(type: ComplaintType, delayDays: number): PlannedStep[] {
  return [
    { toStatus: 'assigned', actorRole: 'vdo', delayDays },
    { toStatus: 'inProgress', actorRole: 'supervisor', delayDays },
    { toStatus: 'resolved', actorRole: 'supervisor', delayDays, note: RESOLUTION_NOTES[type] },
  ];
}

/** Plans a complaint to its final status. `quality`, from 0 to 1, is the probability of a resolution in time. */
export function planSteps(random: Random, type: ComplaintType, quality: number): PlannedStep[] {
  if (random.getBoolean(WITHDRAWAL_PROBABILITY)) {
    return [{ toStatus: 'withdrawn', actorRole: 'citizen', delayDays: random.getNumber(0.01, 0.2) }];
  }
  if (random.getBoolean((1 - quality) / 4)) {
    const note = random.pickItem(REJECTION_NOTES);
    return [{ toStatus: 'rejected', actorRole: 'vdo', delayDays: random.getNumber(0.2, 3), note }];
  }

  const isOnTime = random.getBoolean(quality);
  const steps = planResolution(type, isOnTime ? random.getNumber(0.05, 0.8) : random.getNumber(1.9, 4));
  if (random.getBoolean((1 - quality) / 3)) {
    steps.push(...planReopening(type, random.getNumber(0.1, 0.8), random.pickItem(CONCERN_NOTES)));
  }

  const rating = random.pickItem(isOnTime ? [3, 4, 4, 5, 5, 5] : [1, 2, 3, 3]);
  const closing: PlannedStep = random.getBoolean(RATING_PROBABILITY)
    ? { toStatus: 'closed', actorRole: 'citizen', delayDays: random.getNumber(0.05, 1.5), rating }
    : { toStatus: 'closed', actorRole: 'system', delayDays: AUTO_CLOSE_PERIOD_DAYS };
  return [...steps, closing];
}
