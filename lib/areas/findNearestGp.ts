import { collection, endBefore, getDocsFromServer, orderBy, query, startAt, type Firestore } from 'firebase/firestore';
import { geohashQueryBounds } from 'geofire-common';

import { areaSchema, type Area } from '@/domain/areas/area';
import { getCentroid } from '@/domain/areas/centroid';
import { getDistanceM, type Coordinates } from '@/domain/position';

// Most villages are this close to a GP's centroid, so the first round trip is usually the last.
const INITIAL_RADIUS_M = 4_000;
const RADIUS_GROWTH_FACTOR = 4;
const MAX_RADIUS_M = 50_000;

interface Candidate {
  gp: Area;
  distanceM: number;
}

/** Reads, in parallel, the geohash cells that cover the circle. They reach past it, so the result can lie outside it. */
async function findNearestInCells(
  firestore: Firestore,
  center: Coordinates,
  radiusM: number,
): Promise<Candidate | null> {
  const snapshots = await Promise.all(
    geohashQueryBounds([center.lat, center.lng], radiusM).map(([start, end]) =>
      getDocsFromServer(query(collection(firestore, 'areas'), orderBy('geohash'), startAt(start), endBefore(end))),
    ),
  );

  let nearest: Candidate | null = null;
  for (const document of snapshots.flatMap((snapshot) => snapshot.docs)) {
    const gp = areaSchema.parse(document.data());
    const centroid = getCentroid(gp);
    if (!centroid) continue;
    const distanceM = getDistanceM(center, centroid);
    if (!nearest || distanceM < nearest.distanceM) nearest = { gp, distanceM };
  }
  return nearest;
}

/** Returns the GP whose centroid is nearest to `coordinates`, or null when none is within 50 km. Rejects offline. */
export async function findNearestGp(firestore: Firestore, coordinates: Coordinates): Promise<Area | null> {
  let radiusM = INITIAL_RADIUS_M;
  for (;;) {
    const nearest = await findNearestInCells(firestore, coordinates, radiusM);
    if (nearest && nearest.distanceM <= radiusM) return nearest.gp;
    if (radiusM === MAX_RADIUS_M) return null;
    // An unread cell can hold a GP nearer than a candidate outside the circle; a circle through the candidate covers it.
    radiusM = Math.min(nearest?.distanceM ?? radiusM * RADIUS_GROWTH_FACTOR, MAX_RADIUS_M);
  }
}
