import { OPEN_STATUSES, type Complaint } from './complaint';

export const RESOLUTION_PERIOD_DAYS = 7;
export const AUTO_CLOSE_PERIOD_DAYS = 7;
export const FLAG_REOPEN_COUNT = 3;
export const BDO_ESCALATION_LEVEL = 2;

export function isOverdue(complaint: Pick<Complaint, 'status' | 'dueAt'>, now: Date): boolean {
  return OPEN_STATUSES.includes(complaint.status) && complaint.dueAt < now.toISOString();
}
