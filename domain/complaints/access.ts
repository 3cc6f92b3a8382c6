import type { Actor } from '../accounts/roles';
import { isWithinArea } from '../areas/area';
import type { Complaint } from './complaint';

/** The read rule for complaints, as functions apply it. firestore.rules states the same rule for direct reads. */
export function canReadComplaint(actor: Actor, complaint: Complaint): boolean {
  if (actor.role === 'citizen') return complaint.citizenId === actor.uid;
  if (actor.role === 'supervisor') return complaint.assigneeId === actor.uid;
  return isWithinArea(complaint, actor);
}
