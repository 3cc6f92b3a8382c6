import { getDistanceM, type Position } from '../position';
import type { Complaint } from './complaint';
import { getPreciseCoordinates } from './duplicates';

/** Two positions that are each accurate to 100 m can differ by this much at one spot. */
const MAX_PROOF_DISTANCE_M = 200;

/** Compares the position of an after photo with the complaint's. */
export function checkProof(
  complaint: Complaint,
  position: Position | null,
): Pick<Complaint, 'proofDistanceM' | 'proofFlag'> {
  if (position?.isMocked) return { proofDistanceM: null, proofFlag: 'mocked' };

  const photoCoordinates = position && getPreciseCoordinates(position);
  // Without this flag, switching location off would avoid the other two.
  if (!photoCoordinates) return { proofDistanceM: null, proofFlag: 'noPosition' };

  const complaintCoordinates = getPreciseCoordinates(complaint);
  if (!complaintCoordinates) return { proofDistanceM: null, proofFlag: null };

  const proofDistanceM = getDistanceM(complaintCoordinates, photoCoordinates);
  return { proofDistanceM, proofFlag: proofDistanceM > MAX_PROOF_DISTANCE_M ? 'distant' : null };
}
