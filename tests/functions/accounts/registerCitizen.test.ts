import { citizenUserSchema } from '@/domain/accounts/user';
import { registerCitizen } from '@/functions/src/accounts/registerCitizen';
import { createAreas } from '@/tests/support/areas';
import { sharedContext as context } from '@/tests/support/context';
import { readUser } from '@/tests/support/documents';
import { createCitizen, createOfficial } from '@/tests/support/users';

import { expectRefusal } from '../support/expectRefusal';

let areas;
beforeAll(async () => {
  areas = await createAreas(context);
});

function registerInGp(actor, gpId, fields = {}) {
  return registerCitizen(context, { actor, data: { gpId, language: 'en', ...fields }, now: new Date() });
}

it('stores the citizen with the block and district of the GP', async () => {
  const citizen = createCitizen();

  await registerInGp(citizen, areas.gp.id);

  expect(citizenUserSchema.parse(await readUser(context, citizen.uid))).toMatchObject({
    districtId: areas.district.id,
    blockId: areas.block.id,
    gpId: areas.gp.id,
    language: 'en',
    pushEnabled: true,
  });
});

it('changes only the area on a second call', async () => {
  const citizen = createCitizen();
  await registerInGp(citizen, areas.gp.id);
  await context.firestore.doc(`users/${citizen.uid}`).update({ pushEnabled: false });
  const user = await readUser(context, citizen.uid);
  const { district, block, gp } = await createAreas(context);

  await registerInGp(citizen, gp.id);

  expect(await readUser(context, citizen.uid)).toEqual({
    ...user,
    districtId: district.id,
    blockId: block.id,
    gpId: gp.id,
  });
});

it('ignores role and isAdmin in the request', async () => {
  const citizen = createCitizen();

  await registerInGp(citizen, areas.gp.id, { role: 'smd', isAdmin: true });

  expect(await readUser(context, citizen.uid)).toMatchObject({ role: 'citizen', isAdmin: false });
});

it('refuses the id of a block as gpId', async () => {
  await expectRefusal(registerInGp(createCitizen(), areas.block.id), 'unknownArea');
});

it('refuses an archived GP', async () => {
  const { gp } = await createAreas(context, { isArchived: true });

  await expectRefusal(registerInGp(createCitizen(), gp.id), 'unknownArea');
});

it('refuses an official', async () => {
  const vdo = await createOfficial(context, 'vdo', areas.gp);

  await expectRefusal(registerInGp(vdo, areas.gp.id), 'notAllowed');
});
