import { officialClaimsSchema } from '@/domain/accounts/roles';
import { createPasswordLink } from '@/functions/src/accounts/createPasswordLink';
import { registerCitizen } from '@/functions/src/accounts/registerCitizen';
import { updateAccount } from '@/functions/src/accounts/updateAccount';
import { createArea, createAreas } from '@/tests/support/areas';
import { sharedContext as context } from '@/tests/support/context';
import { readUser } from '@/tests/support/documents';
import { signInOfficial } from '@/tests/support/http';
import { setPassword } from '@/tests/support/passwords';
import { createCitizen, createOfficial } from '@/tests/support/users';

import { expectRefusal } from '../support/expectRefusal';
import { findDocuments } from '../support/findDocuments';

let areas, otherAreas, stateAdmin, districtAdmin, vdo, outOfScopeOfficials;

beforeAll(async () => {
  [areas, otherAreas] = await Promise.all([createAreas(context), createAreas(context)]);
  stateAdmin = await createOfficial(context, 'smd', null, { isAdmin: true });
  districtAdmin = await createOfficial(context, 'ceo', areas.district, { isAdmin: true });
  outOfScopeOfficials = {
    otherVdo: await createOfficial(context, 'vdo', otherAreas.gp),
    ceo: districtAdmin,
    smd: stateAdmin,
  };
});

beforeEach(async () => {
  vdo = await createOfficial(context, 'vdo', areas.gp);
});

function requestUpdate({ uid }, changes, actor = stateAdmin) {
  return updateAccount(context, { actor, data: { uid, ...changes }, now: new Date() });
}

function requestLink({ uid }, actor = districtAdmin) {
  return createPasswordLink(context, { actor, data: { uid }, now: new Date() });
}

describe('updateAccount', () => {
  it('gives a promoted officer the new role and area in the claims and the user document', async () => {
    await requestUpdate(vdo, { role: 'bdo', areaId: areas.block.id }, districtAdmin);

    const { customClaims } = await context.auth.getUser(vdo.uid);
    expect(customClaims).toMatchObject({ role: 'bdo', blockId: areas.block.id, gpId: null, accessVersion: 2 });
    expect(customClaims).toEqual(officialClaimsSchema.parse(await readUser(context, vdo.uid)));
  });

  it('makes a state administrator without an areaId', async () => {
    await requestUpdate(vdo, { role: 'smd', isAdmin: true });

    expect(await readUser(context, vdo.uid)).toMatchObject({ role: 'smd', isAdmin: true, districtId: null });
  });

  it('makes a renamed account searchable by its new name', async () => {
    await requestUpdate(vdo, { name: 'Geeta Bhil' });

    expect(await readUser(context, vdo.uid)).toMatchObject({
      name: 'Geeta Bhil',
      searchKeys: expect.arrayContaining(['bhil']),
    });
  });

  it('stops a deactivated officer from signing in', async () => {
    await requestUpdate(vdo, { isActive: false });

    await expect(signInOfficial(vdo)).rejects.toThrow('USER_DISABLED');
  });

  it('lets a reactivated officer sign in with the same password', async () => {
    await requestUpdate(vdo, { isActive: false });
    await requestUpdate(vdo, { isActive: true });

    expect(await signInOfficial(vdo)).toMatchObject({ uid: vdo.uid });
  });

  it('deactivates an officer of an archived GP', async () => {
    const gp = await createArea(context, 'gp', areas.block);
    await requestUpdate(vdo, { areaId: gp.id });
    await context.firestore.doc(`areas/${gp.id}`).update({ isArchived: true });

    await requestUpdate(vdo, { isActive: false });

    expect(await readUser(context, vdo.uid)).toMatchObject({ isActive: false });
  });

  it('audits a repeated request once', async () => {
    await requestUpdate(vdo, { isActive: false });
    await requestUpdate(vdo, { isActive: false });

    const entries = await findDocuments(context, 'auditLog', 'documentPath', `users/${vdo.uid}`);
    expect(entries.filter(({ action }) => action === 'updateAccount')).toMatchObject([
      { actorId: stateAdmin.uid, districtId: areas.district.id, changes: { isActive: false } },
    ]);
  });

  it.each([
    ['isAdmin on a VDO', { isAdmin: true }, 'invalidRequest'],
    ['a promotion that leaves a BDO in a GP', { role: 'bdo' }, 'unknownArea'],
  ])('refuses %s', async (_title, changes, reason) => {
    await expectRefusal(requestUpdate(vdo, changes), reason);
  });

  it('refuses to give a citizen a role', async () => {
    const citizen = createCitizen();
    await registerCitizen(context, { actor: citizen, data: { gpId: areas.gp.id, language: 'hi' }, now: new Date() });

    await expectRefusal(requestUpdate(citizen, { role: 'vdo' }), 'notFound');
  });

  it('refuses an SMD without isAdmin', async () => {
    await expectRefusal(requestUpdate(vdo, { name: 'Geeta' }, { ...stateAdmin, isAdmin: false }), 'notAllowed');
  });
});

describe('a district administrator', () => {
  it.each(['ceo', 'smd'])('cannot raise a role to %s', async (role) => {
    await expectRefusal(requestUpdate(vdo, { role, areaId: areas.district.id }, districtAdmin), 'notAllowed');
  });

  it('cannot transfer an officer out of the district', async () => {
    await expectRefusal(requestUpdate(vdo, { areaId: otherAreas.gp.id }, districtAdmin), 'outsideArea');
  });

  describe.each([
    ['otherVdo', 'outsideArea'],
    ['ceo', 'notAllowed'],
    ['smd', 'notAllowed'],
  ])('with the account of the %s', (name, reason) => {
    it('cannot change it', async () => {
      await expectRefusal(
        requestUpdate(outOfScopeOfficials[name], { role: 'vdo', areaId: areas.gp.id }, districtAdmin),
        reason,
      );
    });

    it('gets no password link', async () => {
      await expectRefusal(requestLink(outOfScopeOfficials[name]), reason);
    });
  });
});

describe('createPasswordLink', () => {
  it('returns a link that sets a new password', async () => {
    await setPassword((await requestLink(vdo)).resetLink, 'second-password');

    expect(await signInOfficial({ ...vdo, password: 'second-password' })).toMatchObject({ uid: vdo.uid });
  });

  it('is audited without the link', async () => {
    await requestLink(vdo);

    expect(await findDocuments(context, 'auditLog', 'documentPath', `users/${vdo.uid}`)).toContainEqual(
      expect.objectContaining({
        action: 'createPasswordLink',
        actorId: districtAdmin.uid,
        changes: { name: vdo.name },
      }),
    );
  });

  it('refuses a deactivated account', async () => {
    await requestUpdate(vdo, { isActive: false });

    await expectRefusal(requestLink(vdo), 'notAllowed');
  });
});
