import { officialClaimsSchema } from '@/domain/accounts/roles';
import { createOfficialUid } from '@/functions/src/accounts/authAccounts';
import { completeAccountChanges } from '@/functions/src/accounts/completeAccountChanges';
import { provisionAccount } from '@/functions/src/accounts/provisionAccount';
import { createIsolatedContext } from '@/tests/support/context';
import { readUser } from '@/tests/support/documents';
import { changeOfficial, createOfficial } from '@/tests/support/users';

const context = createIsolatedContext();

async function readClaims(uid) {
  return (await context.auth.getUser(uid)).customClaims;
}

async function failInAuth(methodName, sendRequest) {
  jest.spyOn(context.auth, methodName).mockRejectedValueOnce(new Error('Auth is unavailable'));
  await expect(sendRequest()).rejects.toThrow('Auth is unavailable');
}

describe('a change that fails between Firestore and Auth', () => {
  let director;

  beforeEach(async () => {
    director = await createOfficial(context, 'smd', null);
    await failInAuth('setCustomUserClaims', () => changeOfficial(context, director, { isAdmin: true }));
  });

  it('is completed by repeating it', async () => {
    await changeOfficial(context, director, { isAdmin: true });

    expect(await readClaims(director.uid)).toMatchObject({ isAdmin: true, accessVersion: 2 });
  });

  it('is completed by the schedule', async () => {
    await completeAccountChanges(context, new Date());

    expect(await readClaims(director.uid)).toMatchObject({ isAdmin: true, accessVersion: 2 });
  });
});

it('creates the Auth account of an interrupted creation on schedule', async () => {
  const request = { officialId: 'smd.interrupted', name: 'Asha', role: 'smd', isAdmin: false };
  await failInAuth('createUser', () => provisionAccount(context, request, { actorId: null, now: new Date() }));

  await completeAccountChanges(context, new Date());

  expect(await readClaims(createOfficialUid(request.officialId))).toMatchObject({ role: 'smd' });
});

it('leaves the claims of the latest document after concurrent changes', async () => {
  await createOfficial(context, 'smd', null, { isAdmin: true });
  const director = await createOfficial(context, 'smd', null);

  await Promise.all([
    changeOfficial(context, director, { isAdmin: true }),
    changeOfficial(context, director, { isActive: false }),
  ]);

  const storedClaims = officialClaimsSchema.parse(await readUser(context, director.uid));
  expect(await readClaims(director.uid)).toEqual({ ...storedClaims, accessVersion: 3 });
});
