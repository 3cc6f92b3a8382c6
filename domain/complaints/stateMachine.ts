import type { Role } from '../accounts/roles';
import type { Complaint, ComplaintStatus } from './complaint';
import { needsAttention } from './deadlines';
import type { TargetStatus } from './requests';

interface TransitionRule {
  from: ComplaintStatus;
  to: TargetStatus;
  role: Role | 'system';
}

// Within one status and role, the main action is last: screens show it as the filled button.
const TRANSITION_RULES: TransitionRule[] = [
  { from: 'submitted', to: 'withdrawn', role: 'citizen' },
  { from: 'submitted', to: 'rejected', role: 'vdo' },
  { from: 'submitted', to: 'verified', role: 'vdo' },
  { from: 'verified', to: 'assigned', role: 'vdo' },
  { from: 'assigned', to: 'assigned', role: 'vdo' },
  { from: 'assigned', to: 'inProgress', role: 'supervisor' },
  { from: 'inProgress', to: 'assigned', role: 'vdo' },
  { from: 'inProgress', to: 'resolved', role: 'supervisor' },
  { from: 'resolved', to: 'reopened', role: 'citizen' },
  { from: 'resolved', to: 'closed', role: 'citizen' },
  { from: 'resolved', to: 'closed', role: 'system' },
  { from: 'reopened', to: 'assigned', role: 'vdo' },
  // The open work of a deactivated or transferred supervisor returns to the VDO's to-do list.
  { from: 'assigned', to: 'verified', role: 'system' },
  { from: 'inProgress', to: 'verified', role: 'system' },
];

type ComplaintState = Pick<Complaint, 'status' | 'isFlagged' | 'escalationLevel'>;

/** Returns the statuses to which `role` may move `complaint`, given that the actor may read it. */
export function getAllowedStatuses(complaint: ComplaintState, role: Role | 'system'): TargetStatus[] {
  const effectiveRole = role === 'bdo' && needsAttention(complaint) ? 'vdo' : role;
  return TRANSITION_RULES.filter((rule) => rule.from === complaint.status && rule.role === effectiveRole).map(
    (rule) => rule.to,
  );
}
