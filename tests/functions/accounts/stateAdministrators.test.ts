import { queryStateAdministrators } from '@/functions/src/accounts/accountAccess';
import { createStateAdministrator } from '@/functions/src/accounts/createStateAdministrator';
import { updateAccount } from '@/functions/src/accounts/updateAccount';
import { createArea } from '@/tests/support/areas';
import { runScript } from '@/tests/support/scripts';
import { createIsolatedContext } from '@/tests/support/context';
import { createOfficial } from '@/tests/support/users';

import { expectRefusal } from '../support/expectRefusal';

let context;

beforeEach(() => {
  context = createIsolatedContext();
});

function createAdministrator() {
  return createOfficial(context, 'smd', null, { isAdmin: true });
}

function requestUpdate(actor, { uid }, changes) {
  return updateAccount(context, { actor, data: { uid, ...changes }, now: new Date() });
}

async function countDocuments(query) {
  return (await query.get()).size;
}

describe('the last state administrator', () => {
  it.each([{ isActive: false }, { isAdmin: false }])('cannot be given %j', async (changes) => {
    const administrator = await createAdministrator();

    await expectRefusal(requestUpdate(administrator, administrator, changes), 'lastAdministrator');
  });

  it('cannot become a district administrator', async () => {
    const administrator = await createAdministrator();
    const district = await createArea(context, 'district', null);

    await expectRefusal(
      requestUpdate(administrator, administrator, { role: 'ceo', areaId: district.id }),
      'lastAdministrator',
    );
  });

  it('remains when two deactivate each other concurrently', async () => {
    const [first, second] = await Promise.all([createAdministrator(), createAdministrator()]);

    await Promise.allSettled([
      requestUpdate(first, second, { isActive: false }),
      requestUpdate(second, first, { isActive: false }),
    ]);

    expect(await countDocuments(queryStateAdministrators(context))).toBe(1);
  });
});

describe('createStateAdministrator', () => {
  it('issues a new link for an existing state administrator', async () => {
    const administrator = await createAdministrator();

    expect(await createStateAdministrator(context, administrator, new Date())).toContain('mode=resetPassword');
  });

  it('does not promote another official who has the ID', async () => {
    const director = await createOfficial(context, 'smd', null);

    await expectRefusal(createStateAdministrator(context, director, new Date()), 'officialIdTaken');
  });
});

describe('npm run create-admin', () => {
  const runCreateAdmin = (env) =>
    runScript('createAdmin', ['smd.first', 'Asha Rathore'], {
      GOOGLE_CLOUD_PROJECT: context.auth.app.options.projectId,
      ...env,
    });

  it('gives an empty project its administrator, schemes and checklist', async () => {
    await runCreateAdmin();

    expect(await countDocuments(queryStateAdministrators(context))).toBe(1);
    expect(await countDocuments(context.firestore.collection('checklists'))).toBe(1);
    expect(await countDocuments(context.firestore.collection('schemes'))).toBeGreaterThan(0);
  });

  it("refuses an email domain that differs from the existing administrator's", async () => {
    await createAdministrator();

    await expect(runCreateAdmin({ OFFICIAL_EMAIL_DOMAIN: 'mistyped.test' })).rejects.toThrow('is not the domain of');
  });
});
