import { COMPLAINT_TYPES, type Complaint } from '@/domain/complaints/complaint';
import { getPreciseCoordinates } from '@/domain/complaints/duplicates';
import { getCoarseDistanceM, listSurroundingCells, NEARBY_RADIUS_M } from '@/domain/complaints/nearby';
import { nearbyComplaintsSchema } from '@/domain/complaints/support';
import { coordinatesSchema, type Coordinates } from '@/domain/position';

import { getCollection } from '../core/collections';
import { defineHandler } from '../core/handler';

/** Far more open complaints than nine grid cells of a village have; it bounds the cost of a flood of them. */
const MAX_CANDIDATE_COUNT = 100;

export const findNearbyComplaints = defineHandler(
  { roles: ['citizen'], schema: coordinatesSchema },
  async (context, { actor, data: coordinates }) => {
    const { docs } = await getCollection(context, 'complaints')
      .where('openGridCell', 'in', listSurroundingCells(coordinates))
      .limit(MAX_CANDIDATE_COUNT)
      .get();

    const complaintsByDistance = docs
      .map((snapshot) => snapshot.data())
      .map((complaint) => ({ ...complaint, distanceM: measureDistanceM(complaint, coordinates) }))
      .filter(({ citizenId, distanceM }) => citizenId !== actor.uid && distanceM <= NEARBY_RADIUS_M)
      .sort((first, second) => first.distanceM - second.distanceM);

    // Parsing drops every field that a summary does not have.
    return nearbyComplaintsSchema.parse({
      complaints: COMPLAINT_TYPES.flatMap(
        (type) => complaintsByDistance.find((complaint) => complaint.type === type) ?? [],
      ),
    });
  },
);

function measureDistanceM(complaint: Complaint, origin: Coordinates): number {
  const coordinates = getPreciseCoordinates(complaint);
  return coordinates ? getCoarseDistanceM(origin, coordinates) : Infinity;
}
