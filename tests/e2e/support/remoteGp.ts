import { geohashForLocation } from 'geofire-common';

import { sharedContext } from '@/tests/support/context';
import { createStaffedGp } from '@/tests/support/staffedGp';

/** Creates a staffed GP with no complaints, far from every other, so that "Use my location" finds it. */
export async function createRemoteGp() {
  const coordinates = { lat: 10 + Math.random() * 8, lng: 76 + Math.random() * 4 };
  const fixture = await createStaffedGp(sharedContext, {
    name: 'Amarpura',
    nameHi: 'अमरपुरा',
    centroidLat: coordinates.lat,
    centroidLng: coordinates.lng,
    geohash: geohashForLocation([coordinates.lat, coordinates.lng]),
  });
  return { ...fixture, coordinates };
}
