import { addDaysToInstant } from '../time';
import { OPEN_STATUSES, type Complaint } from './complaint';
import { BDO_ESCALATION_LEVEL, RESOLUTION_PERIOD_DAYS } from './deadlines';

/** An open complaint reaches `level` at `ageDays` after its `createdAt`, and the officers of `role` are notified. */
export const ESCALATION_STEPS = [
  { level: 1, ageDays: RESOLUTION_PERIOD_DAYS, role: 'vdo' },
  { level: BDO_ESCALATION_LEVEL, ageDays: 15, role: 'bdo' },
  { level: 3, ageDays: 30, role: 'ceo' },
] as const;
type EscalationStep = (typeof ESCALATION_STEPS)[number];

/** Returns the steps that `complaint` has reached by `now` and not yet taken, lowest level first. */
export function getDueEscalationSteps(
  complaint: Pick<Complaint, 'status' | 'createdAt' | 'escalationLevel'>,
  now: Date,
): EscalationStep[] {
  if (!OPEN_STATUSES.includes(complaint.status)) return [];
  return ESCALATION_STEPS.filter(
    ({ level, ageDays }) =>
      level > complaint.escalationLevel && addDaysToInstant(complaint.createdAt, ageDays) <= now.toISOString(),
  );
}
