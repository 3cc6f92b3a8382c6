import { getDistanceM, type Coordinates, type Position } from '../position';
import type { Area } from './area';

/** Areas store no boundary, so this generous radius stands in for it. */
const GP_RADIUS_M = 10_000;

export function getCentroid({ centroidLat, centroidLng }: Area): Coordinates | null {
  return centroidLat === null || centroidLng === null ? null : { lat: centroidLat, lng: centroidLng };
}

/** Returns whether `position`, allowing for its accuracy, is over 10 km from the GP. False without a centroid. */
export function isFarFromGp(position: Position, gp: Area): boolean {
  const centroid = getCentroid(gp);
  return centroid !== null && getDistanceM(position, centroid) - position.accuracyM > GP_RADIUS_M;
}
