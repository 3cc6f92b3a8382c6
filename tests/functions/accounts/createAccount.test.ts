import { DEV_EMAIL_DOMAIN } from '@/dev/emulators';
import { postingSchema } from '@/domain/accounts/posting';
import { officialUserSchema } from '@/domain/accounts/user';
import { createAccount } from '@/functions/src/accounts/createAccount';
import { createAreas } from '@/tests/support/areas';
import { createUniqueId, sharedContext as context } from '@/tests/support/context';
import { readUser } from '@/tests/support/documents';
import { callAuthApi, signInOfficial } from '@/tests/support/http';
import { setPassword } from '@/tests/support/passwords';
import { createCitizen, createOfficial } from '@/tests/support/users';

import { expectRefusal } from '../support/expectRefusal';
import { findDocuments } from '../support/findDocuments';

let district, block, gp, stateAdmin, districtAdmin;
beforeAll(async () => {
  ({ district, block, gp } = await createAreas(context));
  stateAdmin = await createOfficial(context, 'smd', null, { isAdmin: true });
  districtAdmin = await createOfficial(context, 'ceo', district, { isAdmin: true });
});

function requestAccount({ actor = stateAdmin, now = new Date(), ...fields } = {}) {
  const data = { officialId: createUniqueId(), name: 'Meena', role: 'vdo', areaId: gp.id, isAdmin: false, ...fields };
  return createAccount(context, { actor, data, now });
}

describe('a new account', () => {
  it('has the same role and area in its claims and its user document', async () => {
    const { uid } = await requestAccount();

    const expectedClaims = {
      role: 'vdo',
      isAdmin: false,
      districtId: district.id,
      blockId: block.id,
      gpId: gp.id,
      accessVersion: 1,
    };
    expect((await context.auth.getUser(uid)).customClaims).toEqual(expectedClaims);
    expect(officialUserSchema.parse(await readUser(context, uid))).toMatchObject(expectedClaims);
  });

  it('has no password', async () => {
    const { uid } = await requestAccount();

    expect((await context.auth.getUser(uid)).passwordHash).toBeUndefined();
  });

  it('signs in with a password set through resetLink', async () => {
    const officialId = createUniqueId();
    const { uid, resetLink } = await requestAccount({ officialId });

    await setPassword(resetLink, 'first-password');

    expect(await signInOfficial({ officialId, password: 'first-password' })).toMatchObject({ uid });
  });

  it('is recorded in the audit log of its area', async () => {
    const { uid } = await requestAccount();

    expect(await findDocuments(context, 'auditLog', 'documentPath', `users/${uid}`)).toMatchObject([
      { action: 'createAccount', actorId: stateAdmin.uid, districtId: district.id, changes: { role: 'vdo' } },
    ]);
  });

  it("starts a supervisor's posting on the date at +05:30", async () => {
    const { uid } = await requestAccount({ role: 'supervisor', now: new Date('2026-03-31T19:00:00Z') });

    const postings = postingSchema.array().parse(await findDocuments(context, 'postings', 'userId', uid));
    expect(postings).toMatchObject([{ gpId: gp.id, startDate: '2026-04-01', endDate: null }]);
  });

  it('starts no posting for an officer', async () => {
    const { uid } = await requestAccount();

    expect(await findDocuments(context, 'postings', 'userId', uid)).toEqual([]);
  });
});

describe('officialId', () => {
  it('is refused when taken, whatever its case and spacing', async () => {
    const officialId = ` ${districtAdmin.officialId.toUpperCase()} `;

    await expectRefusal(requestAccount({ officialId }), 'officialIdTaken');
  });

  it('goes to exactly one of two concurrent requests', async () => {
    const officialId = createUniqueId();

    const results = await Promise.allSettled([requestAccount({ officialId }), requestAccount({ officialId })]);

    const outcomes = results.map((result) => result.reason?.details.reason ?? 'created');
    expect(outcomes.sort()).toEqual(['created', 'officialIdTaken']);
  });

  it('replaces a self-registered account that holds its address', async () => {
    const officialId = createUniqueId();
    const registered = await callAuthApi('signUp', {
      email: `${officialId}@${DEV_EMAIL_DOMAIN}`,
      password: 'self-chosen',
    });

    await requestAccount({ officialId });

    await expect(context.auth.getUser(registered.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    await expect(signInOfficial({ officialId, password: 'self-chosen' })).rejects.toThrow('INVALID_PASSWORD');
  });
});

describe('permission', () => {
  it('lets a district administrator create a BDO in the district', async () => {
    const { uid } = await requestAccount({ actor: districtAdmin, role: 'bdo', areaId: block.id });

    expect(await readUser(context, uid)).toMatchObject({ role: 'bdo', blockId: block.id, gpId: null });
  });

  it('lets a state administrator create another', async () => {
    const { uid } = await requestAccount({ role: 'smd', areaId: null, isAdmin: true });

    expect(await readUser(context, uid)).toMatchObject({ role: 'smd', isAdmin: true, districtId: null });
  });

  it('refuses a district administrator in another district', async () => {
    const otherAreas = await createAreas(context);

    await expectRefusal(requestAccount({ actor: districtAdmin, areaId: otherAreas.gp.id }), 'outsideArea');
  });

  it.each(['ceo', 'smd'])('refuses role %s to a district administrator', async (role) => {
    await expectRefusal(requestAccount({ actor: districtAdmin, role, areaId: district.id }), 'notAllowed');
  });

  it('refuses an SMD without isAdmin', async () => {
    await expectRefusal(requestAccount({ actor: { ...stateAdmin, isAdmin: false } }), 'notAllowed');
  });

  it('refuses a citizen', async () => {
    await expectRefusal(requestAccount({ actor: createCitizen() }), 'notAllowed');
  });
});

it.each([
  ['isAdmin on a VDO', { isAdmin: true }, 'invalidRequest'],
  ['a VDO without an area', { areaId: null }, 'invalidRequest'],
  ['an SMD with an area', { role: 'smd' }, 'invalidRequest'],
  ['an officialId with "@"', { officialId: 'meena@example.test' }, 'invalidRequest'],
  ['a contractorId on a VDO', { contractorId: 'contractor-1' }, 'invalidRequest'],
  ['an unknown contractorId', { role: 'supervisor', contractorId: 'unknown' }, 'notFound'],
  ['a BDO posted to a GP', { role: 'bdo' }, 'unknownArea'],
])('refuses %s', async (_title, fields, reason) => {
  await expectRefusal(requestAccount(fields), reason);
});
