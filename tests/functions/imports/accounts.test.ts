import { DEV_EMAIL_DOMAIN } from '@/dev/emulators';
import { storedAccountSchema } from '@/domain/accounts/user';
import { createOfficialUid } from '@/functions/src/accounts/authAccounts';
import { readUser } from '@/tests/support/documents';
import { changeOfficial } from '@/tests/support/users';

import { expectRefusal } from '../support/expectRefusal';
import { findDocuments } from '../support/findDocuments';
import { createImportProject, DISTRICT_ADMIN } from './importProject';

const KAMLA = 'kamla.mohi,Kamla,supervisor,3';
const SUNITA = 'vdo.mohi,Sunita,VDO,3';
const uid = createOfficialUid('kamla.mohi');

let context, importLines, readCollection;

beforeEach(async () => {
  ({ context, importLines, readCollection } = await createImportProject());
});

function importAccounts(lines, options) {
  return importLines('accounts', ['official_id,name,role,gp_code', ...lines], options);
}

describe('a first account import', () => {
  it('creates an Auth account with claims and without a password', async () => {
    await importAccounts([KAMLA]);

    expect(await context.auth.getUser(uid)).toMatchObject({
      email: `kamla.mohi@${DEV_EMAIL_DOMAIN}`,
      passwordHash: undefined,
      customClaims: {
        role: 'supervisor',
        districtId: 'district-1',
        blockId: 'block-2',
        gpId: 'gp-3',
        accessVersion: 1,
      },
    });
  });

  it('stores a complete user document', async () => {
    await importAccounts([KAMLA]);

    expect(storedAccountSchema.parse(await readUser(context, uid))).toMatchObject({
      name: 'Kamla',
      isChangePending: false,
    });
  });

  it('starts a posting for the supervisor only', async () => {
    await importAccounts([KAMLA, SUNITA]);

    expect(await readCollection('postings')).toMatchObject([{ userId: uid, gpId: 'gp-3', endDate: null }]);
  });

  it('replaces a self-registered account that holds an address', async () => {
    const email = `kamla.mohi@${DEV_EMAIL_DOMAIN}`;
    await context.auth.createUser({ email, password: 'self-chosen' });

    await importAccounts([KAMLA]);

    expect(await context.auth.getUserByEmail(email)).toMatchObject({ uid, passwordHash: undefined });
  });

  it("writes nothing when one row is outside the administrator's district", async () => {
    const { problems } = await importAccounts([KAMLA, 'vdo.far,Usha,vdo,9'], { actor: DISTRICT_ADMIN });

    expect(problems).toEqual([{ row: 3, column: 'gp_code', cause: 'outsideArea', value: '9' }]);
    expect([...(await readCollection('users')), ...(await context.auth.listUsers()).users]).toEqual([]);
  });

  it('is finished by a second run after Auth has failed', async () => {
    jest.spyOn(context.auth, 'importUsers').mockRejectedValueOnce(new Error('Auth is unavailable'));
    await expect(importAccounts([KAMLA])).rejects.toThrow('Auth is unavailable');

    await importAccounts([KAMLA]);

    expect((await context.auth.getUser(uid)).customClaims).toMatchObject({ role: 'supervisor', accessVersion: 1 });
  });
});

describe('a later account import', () => {
  beforeEach(() => importAccounts([KAMLA]));

  it.each([
    ['an unchanged', KAMLA],
    ['a changed', 'kamla.mohi,Kamla Devi,vdo,4'],
  ])('keeps the password of %s account', async (_title, line) => {
    const { passwordHash } = await context.auth.updateUser(uid, { password: 'her-password' });

    await importAccounts([line, SUNITA]);

    expect((await context.auth.getUser(uid)).passwordHash).toEqual(expect.stringContaining(passwordHash));
  });

  it('previews each changed cell', async () => {
    const { records } = await importAccounts([SUNITA, 'kamla.mohi,Kamla,supervisor,4'], { isDryRun: true });

    expect(records).toEqual([
      {
        recordType: 'account',
        label: 'Kamla (kamla.mohi)',
        outcome: 'changed',
        changes: [{ column: 'gp_code', before: '3', after: '4' }],
      },
      { recordType: 'account', label: 'Sunita (vdo.mohi)', outcome: 'created', changes: [] },
    ]);
  });

  it('voids the tokens of an account that it transfers', async () => {
    await importAccounts(['kamla.mohi,Kamla,supervisor,4']);

    expect((await context.auth.getUser(uid)).customClaims).toMatchObject({ gpId: 'gp-4', accessVersion: 2 });
  });

  it('leaves a deactivated account deactivated', async () => {
    await changeOfficial(context, { uid }, { isActive: false });

    await importAccounts(['kamla.mohi,Kamla Devi,supervisor,3']);

    expect(await readUser(context, uid)).toMatchObject({ name: 'Kamla Devi', isActive: false });
  });
});

describe('importRecords', () => {
  it("is audited in the administrator's area", async () => {
    await importAccounts([KAMLA, SUNITA], { actor: DISTRICT_ADMIN });

    expect(await findDocuments(context, 'auditLog', 'actorId', DISTRICT_ADMIN.uid)).toMatchObject([
      { action: 'importRecords', districtId: 'district-1', changes: { name: 'accounts.csv', createdCount: 2 } },
    ]);
  });

  it('stores its progress for the administrator', async () => {
    await importAccounts([KAMLA, SUNITA], { actor: DISTRICT_ADMIN });

    expect(await readCollection('importProgress')).toMatchObject([
      { id: DISTRICT_ADMIN.uid, writtenCount: 2, totalCount: 2 },
    ]);
  });

  it('refuses areas to a district administrator', async () => {
    await expectRefusal(importLines('areas', [], { actor: DISTRICT_ADMIN }), 'notAllowed');
  });

  it('refuses a CEO without isAdmin', async () => {
    await expectRefusal(importAccounts([KAMLA], { actor: { ...DISTRICT_ADMIN, isAdmin: false } }), 'notAllowed');
  });
});
