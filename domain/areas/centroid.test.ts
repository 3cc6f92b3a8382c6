import { createPosition } from '@/tests/support/requests';

import { isFarFromGp } from './centroid';

const { lat, lng } = createPosition();

it.each([
  [{ distanceM: 9_900, accuracyM: 10 }, false],
  [{ distanceM: 10_100, accuracyM: 10 }, true],
  [{ distanceM: 11_000, accuracyM: 2_000 }, false],
])('isFarFromGp at %j is %s', (positionOptions, expected) => {
  expect(isFarFromGp(createPosition(positionOptions), { centroidLat: lat, centroidLng: lng })).toBe(expected);
});

it('no position is far from a GP without a centroid', () => {
  expect(isFarFromGp(createPosition(), { centroidLat: null, centroidLng: null })).toBe(false);
});
