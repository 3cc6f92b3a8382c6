import type { Firestore } from 'firebase/firestore';

import { useServices } from '@/context/services';
import type { CitizenLocation } from '@/context/session';
import { areaSchema } from '@/domain/areas/area';
import type { Coordinates } from '@/domain/position';
import { fetchDocument } from '@/lib/api/fetchDocument';
import { applyTimeout } from '@/lib/api/timeout';
import { requestPosition } from '@/lib/location/requestPosition';
import { CITIZEN_OWNER_ID } from '@/lib/session/identity';

import { findNearestGp } from './findNearestGp';

const LOOKUP_TIMEOUT_MS = 30_000;

export type LocationSuggestion =
  { status: 'found'; location: CitizenLocation } | { status: 'denied' | 'unavailable' | 'noneNearby' | 'offline' };

/** Returns a function that finds the GP nearest to the phone, with its block and district. It never rejects. */
export function useLocationSuggestion(): () => Promise<LocationSuggestion> {
  const { device, session } = useServices();

  return async () => {
    const result = await requestPosition(device.location);
    if (result.status !== 'found') return result;
    const { firestore } = session.getBackend(CITIZEN_OWNER_ID);
    return applyTimeout(fetchSuggestion(firestore, result.position), LOOKUP_TIMEOUT_MS).catch(() => ({
      status: 'offline',
    }));
  };
}

async function fetchSuggestion(firestore: Firestore, coordinates: Coordinates): Promise<LocationSuggestion> {
  const gp = await findNearestGp(firestore, coordinates);
  if (!gp) return { status: 'noneNearby' };
  const [district, block] = await Promise.all([
    fetchDocument(firestore, `areas/${gp.districtId}`, areaSchema),
    fetchDocument(firestore, `areas/${gp.blockId}`, areaSchema),
  ]);
  return { status: 'found', location: { district, block, gp } };
}
