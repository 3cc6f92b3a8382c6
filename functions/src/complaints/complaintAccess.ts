import type { Actor } from '@/domain/accounts/roles';
import { canReadComplaint } from '@/domain/complaints/access';
import type { Complaint } from '@/domain/complaints/complaint';

import { assertWithinArea } from '../areas/assertWithinArea';
import { createRefusal } from '../core/refusal';

export function assertCanReadComplaint(actor: Actor, complaint: Complaint): void {
  if (canReadComplaint(actor, complaint)) return;

  if (actor.role === 'citizen') {
    throw createRefusal('notAllowed', `Complaint "${complaint.id}" belongs to another citizen`);
  }
  assertWithinArea(actor, complaint);
  throw createRefusal('notAssignee', `Complaint "${complaint.id}" is not assigned to uid "${actor.uid}"`);
}
