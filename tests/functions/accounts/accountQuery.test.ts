import { getDocs, terminate } from 'firebase/firestore';

import { createClientFirestore } from '@/dev/clientFirestore';
import { createEmulatorContext } from '@/dev/functions/emulatorContext';
import { officialClaimsSchema } from '@/domain/accounts/roles';
import { createSearchKey } from '@/domain/accounts/searchKeys';
import { createAccountQuery } from '@/lib/accounts/accountQuery';
import { createArea, createAreas } from '@/tests/support/areas';
import { createUniqueId } from '@/tests/support/context';
import { changeOfficial, createOfficial } from '@/tests/support/users';

const SURNAME = 'Meena';

const projectId = `demo-${createUniqueId()}`;
const context = createEmulatorContext(projectId);
let firestore, areas;

beforeAll(async () => {
  const { district, block, gp } = await createAreas(context);
  areas = { state: { districtId: null, blockId: null, gpId: null }, district, block, gp };
  const createNamed = (role, area, firstName) =>
    createOfficial(context, role, area, { name: `${firstName} ${SURNAME}` });

  await createNamed('vdo', gp, 'Asha');
  await createNamed('vdo', await createArea(context, 'gp', block), 'Bhanu');
  await createNamed('ceo', district, 'Chetan');
  await changeOfficial(context, await createNamed('supervisor', gp, 'Esha'), { isActive: false });

  const administrator = await createOfficial(context, 'smd', null, { name: `Divya ${SURNAME}`, isAdmin: true });
  firestore = createClientFirestore(projectId, {
    ...officialClaimsSchema.parse(administrator),
    sub: administrator.uid,
    firebase: { sign_in_provider: 'password' },
  });
});

afterAll(() => terminate(firestore));

async function findFirstNames(filter, searchText = '') {
  const query = createAccountQuery(
    firestore,
    { area: areas.district, role: null, isActive: true, ...filter },
    createSearchKey(searchText),
  );
  return (await getDocs(query)).docs.map((snapshot) => snapshot.get('name').split(' ')[0]);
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
    expect((await findFirstNames({ area: areas[level] }, SURNAME)).sort()).toEqual(expected);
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
