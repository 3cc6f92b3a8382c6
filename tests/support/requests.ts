import { randomUUID } from 'node:crypto';

import { computeDestinationPoint } from 'geolib';

import type { Position } from '@/domain/position';
import type { QueuedRequest } from '@/domain/schemas';

const ORIGIN = { lat: 26.9124, lng: 75.7873 };

/** Returns the fields that the upload queue adds, for a request that is captured and sent at `now`. */
export function createQueuedFields(now = new Date()): QueuedRequest {
  return { requestId: randomUUID(), capturedAt: now.toISOString(), sentAt: now.toISOString() };
}

/** Returns a position `distanceM` north of a fixed origin. */
export function createPosition({ distanceM = 0, accuracyM = 10, isMocked = false } = {}): Position {
  const { latitude, longitude } = computeDestinationPoint(ORIGIN, distanceM, 0);
  return { lat: latitude, lng: longitude, accuracyM, isMocked };
}
