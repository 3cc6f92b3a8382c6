import fc from 'fast-check';
import { computeDestinationPoint } from 'geolib';

import { getGridCell, listSurroundingCells, NEARBY_RADIUS_M } from './nearby';

const createRange = (min: number, max: number) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);

it('surrounds every point within the nearby radius, anywhere in India', () => {
  const origins = fc.record({ lat: createRange(6, 37), lng: createRange(68, 98) });

  fc.assert(
    fc.property(origins, createRange(0, 360), (origin, bearing) => {
      const { latitude, longitude } = computeDestinationPoint(origin, NEARBY_RADIUS_M, bearing);
      expect(listSurroundingCells(origin)).toContain(getGridCell({ lat: latitude, lng: longitude }));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
