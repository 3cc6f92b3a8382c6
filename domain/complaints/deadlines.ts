import { OPEN_STATUSES, type Complaint } from './complaint';

export const RESOLUTION_PERIOD_DAYS = 7;
export const AUTO_CLOSE_PERIOD_DAYS = 7;
export const FLAG_REOPEN_COUNT = 3;
export const BDO_ESCALATION_LEVEL = 2;

export function isOverdue(complaint: Pick<Complaint, 'status' | 'dueAt'>, now: Date): boolean {
  return OPEN_STATUSES.includes(complaint.status) && complaint.dueAt < now.toISOString();
}

/** Returns whether an open complaint is flagged or escalated to the BDO, who may then act on it. */
export function needsAttention(complaint: Pick<Complaint, 'status' | 'isFlagged' | 'escalationLevel'>): boolean {
  const isWithBdo = complaint.isFlagged || complaint.escalationLevel >= BDO_ESCALATION_LEVEL;
  return isWithBdo && OPEN_STATUSES.includes(complaint.status);
}
