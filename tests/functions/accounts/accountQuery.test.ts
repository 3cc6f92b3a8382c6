import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getDocs, getFirestore } from 'firebase/firestore';

import { DEV_PROJECT_ID, EMULATOR_PORTS } from '@/dev/emulators';
import { createSearchKey } from '@/domain/accounts/searchKeys';
import { createAccountQuery } from '@/lib/accounts/accountQuery';
import { createArea, createAreas } from '@/tests/support/areas';
import { createUniqueId, sharedContext as context } from '@/tests/support/context';
import { signInOfficial } from '@/tests/support/http';
import { changeOfficial, createOfficial } from '@/tests/support/users';

const surname = createUniqueId();
let firestore, areas;

beforeAll(async () => {
  const { district, block, gp } = await createAreas(context);
  areas = { state: { districtId: null, blockId: null, gpId: null }, district, block, gp };
  const createNamed = (role, area, firstName) =>
    createOfficial(context, role, area, { name: `${firstName} ${surname}` });

  await createNamed('vdo', gp, 'Asha');
  await createNamed('vdo', await createArea(context, 'gp', block), 'Bhanu');
  await createNamed('ceo', district, 'Chetan');
  await createNamed('smd', null, 'Divya');
  await changeOfficial(context, await createNamed('supervisor', gp, 'Esha'), { isActive: false });

  const { idToken } = await signInOfficial(await createOfficial(context, 'smd', null, { isAdmin: true }));
  firestore = getFirestore(initializeApp({ projectId: DEV_PROJECT_ID }));
  connectFirestoreEmulator(firestore, '127.0.0.1', EMULATOR_PORTS.firestore, { mockUserToken: idToken });
});

afterAll(() => deleteApp(firestore.app));

async function findFirstNames(filter, searchText = '') {
  const query = createAccountQuery(
    firestore,
    { area: areas.district, role: null, isActive: true, ...filter },
    createSearchKey(searchText),
  );
  const names = (await getDocs(query)).docs.map((snapshot) => snapshot.get('name'));
  return names.filter((name) => name.endsWith(surname)).map((name) => name.split(' ')[0]);
}

describe.each([
  ['gp', ['Asha']],
  ['block', ['Asha', 'Bhanu']],
  ['district', ['Asha', 'Bhanu', 'Chetan']],
  ['state', ['Asha', 'Bhanu', 'Chetan', 'Divya']],
])('in a %s', (level, expected) => {
  it('lists the active accounts by name', async () => {
    expect(await findFirstNames({ area: areas[level] })).toEqual(expected);
  });

  it('searches those accounts only', async () => {
    expect((await findFirstNames({ area: areas[level] }, surname)).sort()).toEqual(expected);
  });
});

it('leaves out the accounts that a search does not match', async () => {
  expect(await findFirstNames({}, ' BHA')).toEqual(['Bhanu']);
});

it('filters by role', async () => {
  expect(await findFirstNames({ role: 'ceo' })).toEqual(['Chetan']);
});

it('lists deactivated accounts apart', async () => {
  expect(await findFirstNames({ isActive: false })).toEqual(['Esha']);
});
