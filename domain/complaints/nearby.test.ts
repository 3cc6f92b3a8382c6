import fc from 'fast-check';
import { computeDestinationPoint } from 'geolib';

import { getCoarseDistanceM, getGridCell, listSurroundingCells, NEARBY_RADIUS_M } from './nearby';

const createRange = (min: number, max: number) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);

/** Runs `assertPair` on pairs of points that are `NEARBY_RADIUS_M` apart, anywhere in India. */
function assertForNearbyPairs(assertPair) {
  const origins = fc.record({ lat: createRange(6, 37), lng: createRange(68, 98) });
  const property = fc.property(origins, createRange(0, 360), (origin, bearing) => {
    const { latitude, longitude } = computeDestinationPoint(origin, NEARBY_RADIUS_M, bearing);
    assertPair(origin, { lat: latitude, lng: longitude });
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
}

it('surrounds every point within the nearby radius', () => {
  assertForNearbyPairs((origin, point) => expect(listSurroundingCells(origin)).toContain(getGridCell(point)));
});

it('never puts a point within the nearby radius beyond it', () => {
  assertForNearbyPairs((origin, point) =>
    expect(getCoarseDistanceM(origin, point)).toBeLessThanOrEqual(NEARBY_RADIUS_M),
  );
});

it('gives two houses in one square the same distance', () => {
  const origin = { lat: 25.051, lng: 73.941 };

  expect(getCoarseDistanceM(origin, { lat: 25.0501, lng: 73.9401 })).toBe(
    getCoarseDistanceM(origin, { lat: 25.0504, lng: 73.9404 }),
  );
});
