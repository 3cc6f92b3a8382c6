import { disableNetwork, terminate } from 'firebase/firestore';
import { computeDestinationPoint } from 'geolib';

import { createClientFirestore } from '@/dev/clientFirestore';
import { createEmulatorContext } from '@/dev/functions/emulatorContext';
import { runImport } from '@/functions/src/imports/runImport';
import { findNearestGp } from '@/lib/areas/findNearestGp';
import { createUniqueId } from '@/tests/support/context';

import { createAreaCsv, MOHI_ROW } from '../imports/areaCsv';

// Longitude 73.125 is an edge of every geohash cell that the search reads; this point is 4.1 km east of it.
const ORIGIN = { lat: 25.05, lng: 73.166 };
const EAST_DEGREES = 90;
const WEST_DEGREES = 270;

let context;
let firestore;

beforeEach(() => {
  const projectId = `demo-${createUniqueId()}`;
  context = createEmulatorContext(projectId);
  firestore = createClientFirestore(projectId);
});

afterEach(() => terminate(firestore));

async function createGp(distanceM, bearingDegrees = EAST_DEGREES) {
  const row = { ...MOHI_ROW, gp_code: distanceM, ...computeDestinationPoint(ORIGIN, distanceM, bearingDegrees) };
  await runImport(context, { kind: 'areas', bytes: createAreaCsv([row]), isDryRun: false });
  return { id: `gp-${distanceM}` };
}

describe('findNearestGp', () => {
  it('returns the nearest of several GPs', async () => {
    await createGp(2000, WEST_DEGREES);
    const nearestGp = await createGp(900);
    await createGp(1500);

    expect(await findNearestGp(firestore, ORIGIN)).toMatchObject(nearestGp);
  });

  it('prefers a nearer GP outside the first geohash cells to a farther one inside them', async () => {
    await createGp(4600, EAST_DEGREES);
    const nearestGp = await createGp(4300, WEST_DEGREES);

    expect(await findNearestGp(firestore, ORIGIN)).toMatchObject(nearestGp);
  });

  it('finds a GP 49 km away', async () => {
    const gp = await createGp(49_000);

    expect(await findNearestGp(firestore, ORIGIN)).toMatchObject(gp);
  });

  it('returns null when the nearest GP is 51 km away', async () => {
    await createGp(51_000);

    expect(await findNearestGp(firestore, ORIGIN)).toBeNull();
  });

  it('rejects offline instead of reporting that no GP is near', async () => {
    await disableNetwork(firestore);

    await expect(findNearestGp(firestore, ORIGIN)).rejects.toMatchObject({ code: 'unavailable' });
  });
});
