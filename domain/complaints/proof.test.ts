import { createPosition } from '@/tests/support/requests';

import { checkProof } from './proof';

const complaint = createPosition();

it.each([
  ['6 m away', createPosition({ distanceM: 6 }), { proofDistanceM: 6, proofFlag: null }],
  ['200 m away', createPosition({ distanceM: 200 }), { proofDistanceM: 200, proofFlag: null }],
  ['201 m away', createPosition({ distanceM: 201 }), { proofDistanceM: 201, proofFlag: 'distant' }],
  ['at a mocked position', createPosition({ isMocked: true }), { proofDistanceM: null, proofFlag: 'mocked' }],
  [
    'at an approximate position',
    createPosition({ accuracyM: 2000 }),
    { proofDistanceM: null, proofFlag: 'noPosition' },
  ],
  ['with location off', null, { proofDistanceM: null, proofFlag: 'noPosition' }],
])('checks an after photo taken %s', (_name, position, expected) => {
  expect(checkProof(complaint, position)).toEqual(expected);
});

it('does not blame the supervisor for a complaint that has no position', () => {
  const unlocatedComplaint = { lat: null, lng: null, accuracyM: null };

  expect(checkProof(unlocatedComplaint, createPosition())).toEqual({ proofDistanceM: null, proofFlag: null });
});
