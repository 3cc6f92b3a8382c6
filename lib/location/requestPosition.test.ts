import { advanceUntilSettled, installFakeClock } from '@/tests/support/phone/fakeClock';

import { requestPosition } from './requestPosition';

installFakeClock();

it('F14: a position that never arrives is unavailable after 15 s', async () => {
  const startedAtMs = Date.now();
  const location = { requestPermission: async () => true, getPosition: () => new Promise<never>(() => {}) };

  const result = await advanceUntilSettled(requestPosition(location));

  expect(result).toEqual({ status: 'unavailable' });
  expect(Date.now() - startedAtMs).toBe(15_000);
});

it('F14: position 0,0 is unavailable', async () => {
  const getPosition = async () => ({ lat: 0, lng: 0, accuracyM: 5, isMocked: false });

  expect(await requestPosition({ requestPermission: async () => true, getPosition })).toEqual({
    status: 'unavailable',
  });
});
