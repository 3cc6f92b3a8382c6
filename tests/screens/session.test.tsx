import { screen, waitFor } from '@testing-library/react-native';
import { onAuthStateChanged } from 'firebase/auth';
import { TimeoutError } from 'p-timeout';

import { DEV_PROJECT_ID, EMULATOR_PORTS } from '@/dev/emulators';
import { officialClaimsSchema } from '@/domain/accounts/roles';
import { CITIZEN_OWNER_ID } from '@/lib/session/identity';
import { createRemoteGp } from '@/tests/e2e/support/remoteGp';
import { createArea } from '@/tests/support/areas';
import { fileComplaint } from '@/tests/support/complaints';
import { readUser } from '@/tests/support/documents';
import { createPosition } from '@/tests/support/requests';
import { createOfficial } from '@/tests/support/users';

import { fillField, pressButton, submitLogin } from './support/actions';
import { createCitizenPhone, createEnglishPhone, createOfficialPhone, type TestPhone } from './support/testPhone';

jest.mock('@/lib/logError');

const HOME_PATHS = {
  citizen: '/citizen/complaints',
  supervisor: '/supervisor/today',
  vdo: '/vdo/complaints/to-do',
  bdo: '/bdo/dashboard',
  ceo: '/ceo/dashboard',
  smd: '/smd/dashboard',
};
const GUARDED_DIRECTORIES = ['(shared)', '(official)', 'admin', ...Object.keys(HOME_PATHS)];

let fixture: Awaited<ReturnType<typeof createRemoteGp>>;
let phone: TestPhone;

beforeAll(async () => {
  fixture = await createRemoteGp();
});

it('"Use my location" preselects the nearest GP, in which the citizen is registered', async () => {
  phone = await createEnglishPhone();
  phone.device.location.getPosition.mockResolvedValue({ ...createPosition(), ...fixture.coordinates });
  await phone.launchApp();

  await pressButton('Continue as citizen');
  await pressButton('Use my location');
  await screen.findByText('Is this your Gram Panchayat?');
  await pressButton('Continue');
  await phone.getServices().queue.flush();

  expect(await readUser(fixture.context, phone.getCitizen().uid)).toMatchObject({ gpId: fixture.gp.id });
});

it('"Use my location" without the permission leads to the pickers', async () => {
  phone = await createEnglishPhone();
  phone.device.location.requestPermission.mockResolvedValue(false);
  await phone.launchApp('/location');

  await pressButton('Use my location');

  expect(await screen.findByText(/^Choose from the list below/)).toBeOnTheScreen();
});

describe('routing', () => {
  /** The root stack has only the routes whose guard is true. */
  function listOpenDirectories() {
    const { routeNames } = screen.getRouterState().routes[0].state;
    return GUARDED_DIRECTORIES.filter((name) => routeNames.includes(name));
  }

  it.each([
    ['supervisor', 'gp'],
    ['vdo', 'gp'],
    ['bdo', 'block'],
    ['ceo', 'district'],
    ['smd', null],
  ])("a %s signs in to that role's home and reaches no other", async (role, areaType) => {
    const official = await createOfficial(fixture.context, role, fixture[areaType]);
    phone = await createEnglishPhone();
    await phone.launchApp('/login');

    await submitLogin(official);

    await waitFor(() => expect(screen.getPathname()).toBe(HOME_PATHS[role]));
    expect(listOpenDirectories()).toEqual(['(shared)', '(official)', role]);
  });

  it("a citizen who starts the app from a VDO's link reaches only the citizen's home", async () => {
    phone = await createCitizenPhone(fixture);

    await phone.launchApp(HOME_PATHS.vdo);

    await screen.findByText('My complaints');
    expect(listOpenDirectories()).toEqual(['(shared)', 'citizen']);
  });

  it("a fresh install that starts from a complaint's link reaches only Welcome", async () => {
    phone = await createEnglishPhone();

    await phone.launchApp('/complaints/any');

    await screen.findByText('Continue as citizen');
    expect(screen.getPathname()).toBe('/');
  });
});

describe('Login', () => {
  beforeEach(async () => {
    phone = await createEnglishPhone();
    await phone.launchApp('/login');
  });

  it.each([{ password: 'incorrect' }, { officialId: 'vdo.unknown' }])('refuses %j', async (credentials) => {
    await submitLogin({ ...fixture.vdo, ...credentials });

    expect(await screen.findByText('Wrong ID or password')).toBeOnTheScreen();
  });

  it('says that the server is unreachable, and signs in on retry', async () => {
    phone.network.setMode('offline', ['auth']);
    await submitLogin(fixture.vdo);
    await screen.findByText(/^Could not reach the server/);

    phone.network.setMode('online');
    await pressButton('Try again');

    expect(await screen.findByLabelText('Account')).toBeOnTheScreen();
  });

  it('offers a retry after a timeout', async () => {
    jest.spyOn(phone.getServices().session, 'signInOfficial').mockRejectedValue(new TimeoutError());

    await submitLogin(fixture.vdo);

    await screen.findByText(/^Signing in is taking too long/);
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('sends a reset link to the address of the typed ID', async () => {
    await fillField('Official ID', fixture.vdo.officialId);
    await pressButton('Forgot password?');
    await pressButton('Send reset link');
    await screen.findByText('Check your department mail');

    const mailUrl = `http://127.0.0.1:${EMULATOR_PORTS.auth}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`;
    const { oobCodes } = await (await fetch(mailUrl)).json();
    const messages = oobCodes.filter(({ email }) => email.startsWith(`${fixture.vdo.officialId}@`));
    expect(messages).toMatchObject([{ requestType: 'PASSWORD_RESET' }]);
  });
});

describe('an official', () => {
  it('whose sign-in times out after 15 s is not left signed in by its late response', async () => {
    const { session } = (await createEnglishPhone()).getServices();
    const { auth } = session.getBackend(fixture.vdo.uid);
    const uids = [];
    onAuthStateChanged(auth, (user) => uids.push(user?.uid));

    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    const signIn = session.signInOfficial(fixture.vdo.officialId, fixture.vdo.password);
    jest.advanceTimersByTime(15_000);
    jest.useRealTimers();

    await expect(signIn).rejects.toBeInstanceOf(TimeoutError);
    await waitFor(() => expect(uids.slice(-2)).toEqual([fixture.vdo.uid, undefined]));
    expect(session.store.getState().official).toBeNull();
  });

  it("who is transferred sees the new GP's inbox, even when the claims change after the user document", async () => {
    const { context } = fixture;
    const gp = await createArea(context, 'gp', fixture.block);
    const vdo = await createOfficial(context, 'vdo', fixture.gp);
    await fileComplaint({ context, gp }, { type: 'sweeping' });
    phone = await createOfficialPhone(vdo);
    await phone.launchApp();
    const tokenRefreshes = jest.spyOn(await phone.getServices().session.getAuthUser(vdo.uid), 'getIdTokenResult');

    const claims = officialClaimsSchema.parse({ ...vdo, gpId: gp.id, accessVersion: vdo.accessVersion + 1 });
    await context.firestore.doc(`users/${vdo.uid}`).update(claims);
    await waitFor(() => tokenRefreshes.mock.results[0].value);
    await context.auth.setCustomUserClaims(vdo.uid, claims);

    expect(await screen.findByText('Road sweeping')).toBeOnTheScreen();
  });
});

describe("a citizen's anonymous identity", () => {
  let uid: string;

  beforeEach(async () => {
    phone = await createCitizenPhone(fixture);
    uid = phone.getCitizen().uid;
  });

  async function restartAndAuthenticate() {
    return (await phone.restartServices()).session.getAuthUser(CITIZEN_OWNER_ID);
  }

  it('survives a launch at which Auth answers with an error', async () => {
    const user = await phone.getServices().session.getAuthUser(CITIZEN_OWNER_ID);
    phone.network.setMode('rateLimited', ['auth']);
    await waitFor(() => expect(user.reload()).rejects.toMatchObject({ code: 'auth/too-many-requests' }));

    await expect(restartAndAuthenticate()).rejects.toThrow('rejected the stored citizen');
    phone.network.setMode('online');
    await expect(phone.getServices().session.getAuthUser(CITIZEN_OWNER_ID)).rejects.toThrow();

    expect((await restartAndAuthenticate()).uid).toBe(uid);
  });

  it('survives a token that the server rejects although the clock of the phone accepts it', async () => {
    const { values } = phone.device.storage;
    const key = 'firebase:authUser:emulator:citizen';
    values.set(key, values.get(key).replace(/"accessToken":"[^"]+"/, '"accessToken":"expired"'));

    expect((await restartAndAuthenticate()).uid).toBe(uid);
  });

  it('is replaced and registered again at the fifth launch after its account was deleted', async () => {
    await fixture.context.auth.deleteUser(uid);
    for (let launchCount = 0; launchCount < 4; launchCount += 1)
      await expect(restartAndAuthenticate()).rejects.toThrow();

    const newUser = await restartAndAuthenticate();

    expect(newUser.uid).not.toBe(uid);
    await waitFor(async () => expect(await readUser(fixture.context, newUser.uid)).toBeDefined());
  });
});
