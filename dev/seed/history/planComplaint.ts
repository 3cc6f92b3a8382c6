import { computeDestinationPoint } from 'geolib';

import type { Area } from '@/domain/areas/area';
import type { ComplaintType } from '@/domain/complaints/complaint';
import { COMPLAINT_NUMBER_LENGTH } from '@/domain/complaints/complaintNumber';
import type { Coordinates, Position } from '@/domain/position';

import { planSteps } from './planSteps';
import type { Random } from './random';
import { CITIZEN_NOTES } from './sampleNotes';
import type { ComplaintScenario } from './simulateComplaint';

const VILLAGE_RADIUS_M = 900;

/** A type appears here in proportion to its frequency. */
const WEIGHTED_TYPES: ComplaintType[] = [
  ...Array<ComplaintType>(5).fill('drainage'),
  ...Array<ComplaintType>(4).fill('doorToDoor'),
  ...Array<ComplaintType>(3).fill('sweeping'),
  ...Array<ComplaintType>(2).fill('rrcDump'),
  'csc',
];

type ComplaintPlan = Pick<ComplaintScenario, 'number' | 'type' | 'note' | 'position' | 'steps'>;

export function pickPositionNear(random: Random, centre: Coordinates, radiusM: number): Position {
  const point = computeDestinationPoint(centre, random.getNumber(0, radiusM), random.getNumber(0, 360));
  return { lat: point.latitude, lng: point.longitude, accuracyM: 10, isMocked: false };
}

/** Draws the random parts of a scenario in `gp`. */
export function planComplaint(random: Random, gp: Area, quality: number): ComplaintPlan {
  const { centroidLat: lat, centroidLng: lng } = gp;
  const type = random.pickItem(WEIGHTED_TYPES);
  return {
    // The generator repeats no value within its period, so neither does the number.
    number: random.getNumber(10 ** (COMPLAINT_NUMBER_LENGTH - 1), 10 ** COMPLAINT_NUMBER_LENGTH - 1).toFixed(0),
    type,
    note: random.pickItem(CITIZEN_NOTES[type]),
    position: lat === null || lng === null ? null : pickPositionNear(random, { lat, lng }, VILLAGE_RADIUS_M),
    steps: planSteps(random, type, quality),
  };
}
