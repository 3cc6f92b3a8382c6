import { act, renderHook, screen } from '@testing-library/react-native';
import { collection, disableNetwork, getDocs, limit, query } from 'firebase/firestore';
import { z } from 'zod';

import { ServicesContext } from '@/context/services';
import { saveCitizenLocation } from '@/lib/account/profile';
import { useCachedQuery } from '@/lib/cache/useCachedQuery';
import { CITIZEN_OWNER_ID } from '@/lib/session/identity';
import { changeStatus, createComplaintInStatus, fileComplaint } from '@/tests/support/complaints';
import { readGpComplaints } from '@/tests/support/documents';
import { enqueueComplaint } from '@/tests/support/phone/queuedComplaint';
import { createJpeg } from '@/tests/support/photos';
import { createStaffedGp, type StaffedGp } from '@/tests/support/staffedGp';

import { submitNewComplaint } from './support/actions';
import { createCitizenPhone, createEnglishPhone, createOfficialPhone, type TestPhone } from './support/testPhone';
import { waitForComplaint, waitForTextCount } from './support/waits';

jest.mock('@/lib/logError');

let fixture: StaffedGp;
let phone: TestPhone;

beforeEach(async () => {
  fixture = await createStaffedGp();
});

function readComplaints() {
  return readGpComplaints(fixture.context, fixture.gp.id);
}

function replaceInStorage(pattern: RegExp, replacement: string): void {
  const { values } = phone.device.storage;
  for (const [key, text] of values) values.set(key, text.replace(pattern, replacement));
}

describe('a citizen', () => {
  beforeEach(async () => {
    phone = await createCitizenPhone(fixture);
  });

  const fileOwnComplaint = () => fileComplaint(fixture, { citizen: phone.getCitizen() });
  const getFirestore = () => phone.getServices().session.getBackend(CITIZEN_OWNER_ID).firestore;
  const queueComplaint = async () =>
    enqueueComplaint(phone.getServices(), { gp: fixture.gp, photos: [await createJpeg()] });

  it('F1: sees the 3 complaints cached at 09:00 after an offline cold start, with storage unchanged', async () => {
    for (let count = 0; count < 3; count += 1) await fileOwnComplaint();
    await phone.launchApp();
    await waitForTextCount('Submitted', 3);
    await phone.killApp();
    replaceInStorage(/"updatedAt":"[^"]+"/g, '"updatedAt":"2026-01-14T03:30:00.000Z"');
    const expectedEntries = phone.listStoredEntries('cache');

    phone.network.setMode('offline');
    await phone.launchApp();
    await phone.emitEvent('network', false);
    // This resolves when the SDK gives up on the server, which is when it emits the empty snapshots.
    expect((await getDocs(query(collection(getFirestore(), 'areas'), limit(1)))).metadata.fromCache).toBe(true);

    expect(await screen.findByText('No internet · last updated 14 January 2026, 9:00 am')).toBeOnTheScreen();
    expect(screen.getAllByText('Submitted')).toHaveLength(3);
    expect(phone.listStoredEntries('cache')).toEqual(expectedEntries);
  });

  it('F2: keeps the uid and the complaint through a restart offline and one online', async () => {
    const complaint = await fileOwnComplaint();
    await phone.launchApp();
    await screen.findByText('Submitted');

    phone.network.setMode('offline');
    await phone.restartApp();
    await phone.getServices().session.getAuthUser(CITIZEN_OWNER_ID);
    expect(await screen.findByText('Submitted')).toBeOnTheScreen();

    await changeStatus(fixture, complaint, 'verified');
    await phone.killApp();
    phone.network.setMode('online');
    await phone.launchApp();
    expect(await screen.findByText('Verified')).toBeOnTheScreen();
    expect(phone.getCitizen().uid).toBe(complaint.citizenId);
  });

  it('F3: keeps 2 sent complaints and 1 queued while a VDO signs in and out, and sees no VDO data', async () => {
    const { session, queue } = phone.getServices();
    await fileComplaint(fixture, { type: 'sweeping' });
    for (let count = 0; count < 2; count += 1) await fileOwnComplaint();
    phone.network.setMode('offline', ['functions']);
    const queuedId = await queueComplaint();
    await session.signInOfficial(fixture.vdo.officialId, fixture.vdo.password);
    phone.network.setMode('online');
    await queue.flush();
    await phone.launchApp();
    await screen.findAllByLabelText('Complaint photo');

    await session.signOutOfficial();

    await screen.findByText('My complaints');
    await waitForTextCount('Submitted', 3);
    await waitForComplaint(queuedId, { citizenId: phone.getCitizen().uid });
    expect(screen.queryByText('Road sweeping')).toBeNull();
    expect(phone.listStoredEntries(`cache/${fixture.vdo.uid}`)).toEqual([]);
    expect((await phone.device.cacheFiles.list()).join()).not.toContain(fixture.vdo.uid);
  });

  it('F4: sees a status that changed while the listener was dead on returning to the app', async () => {
    const complaint = await fileOwnComplaint();
    await phone.launchApp();
    await screen.findByText('Submitted');
    await phone.emitEvent('foreground', false);
    await disableNetwork(getFirestore());
    await changeStatus(fixture, complaint, 'verified');

    await phone.emitEvent('foreground', true);

    expect(await screen.findByText('Verified')).toBeOnTheScreen();
  });

  it('F7: has 2 stored items sent once each when a connectivity event arrives during a slow storage read', async () => {
    const { storage, uploadBytes } = phone.device;
    const { multiGet } = storage;
    phone.network.setMode('offline');
    await Promise.all([queueComplaint(), queueComplaint()]);
    await phone.killApp();
    uploadBytes.mockClear();
    storage.multiGet = (keys) => new Promise((resolve) => setTimeout(() => resolve(multiGet(keys)), 500));

    phone.network.setMode('online');
    const { api, queue, start } = phone.getServices();
    const functionCalls = jest.spyOn(api, 'callFunction');
    setTimeout(() => phone.emitEvent('network', true).then(queue.flush), 10);
    await start();
    await queue.flush();

    expect(await readComplaints()).toHaveLength(2);
    expect(uploadBytes).toHaveBeenCalledTimes(2);
    expect(functionCalls).toHaveBeenCalledTimes(2);
  });

  it('F8: has a queued photo uploaded after the cache is purged and the document directory moves', async () => {
    const { cacheFiles, documentFiles } = phone.device;
    phone.network.setMode('offline');
    await phone.launchApp();
    await submitNewComplaint();
    await screen.findByText('Pending upload');
    await phone.killApp();
    expect(phone.listStoredEntries('queue').join()).not.toContain(documentFiles.directoryUri);

    cacheFiles.files.clear();
    documentFiles.directoryUri = 'file:///data/moved';
    phone.network.setMode('online');
    await (await phone.restartServices()).queue.flush();

    const [{ photoUrls }] = await readComplaints();
    expect(await fixture.context.mediaStore.get(photoUrls[0])).not.toBeNull();
  });

  it('F9: has a complaint submitted while NetInfo reports offline and the server works', async () => {
    await phone.launchApp();
    await phone.emitEvent('network', false);

    await submitNewComplaint();

    expect(await screen.findByText('Submitted')).toBeOnTheScreen();
  });

  it("F9: is signed in after 15 s when Auth's request at launch hangs", async () => {
    const expectedUid = phone.getCitizen().uid;
    await phone.killApp();
    phone.network.setMode('hanging', ['auth']);
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

    const user = phone.getServices().session.getAuthUser(CITIZEN_OWNER_ID);
    await jest.advanceTimersByTimeAsync(15_000);
    jest.useRealTimers();

    expect((await user).uid).toBe(expectedUid);
  });

  it('F9: is told after 10 s that a hanging query is offline, and again after asking for its next page', () => {
    const wrapper = ({ children }) => <ServicesContext value={phone.getServices()}>{children}</ServicesContext>;
    const source = { key: 'hanging', schema: z.string(), subscribe: () => () => {} };
    jest.useFakeTimers();
    const hook = renderHook((revision) => useCachedQuery({ ...source, revision }).status, {
      wrapper,
      initialProps: 20,
    });

    const statuses = [20, 40].map((pageLimit) => {
      hook.rerender(pageLimit);
      act(() => jest.advanceTimersByTime(10_000));
      return hook.result.current;
    });
    jest.useRealTimers();

    expect(statuses).toEqual(['offline', 'offline']);
  });
});

it('a citizen whose anonymous sign-in is refused queues a complaint, which is sent once it succeeds', async () => {
  phone = await createEnglishPhone();
  phone.network.setMode('rateLimited', ['auth']);
  const { district, block, gp } = fixture;
  await saveCitizenLocation(phone.getServices(), { district, block, gp });
  await phone.launchApp();

  await submitNewComplaint();
  await screen.findByText('Pending upload');
  const signIn = phone.getServices().session.getAuthUser(CITIZEN_OWNER_ID);
  await expect(signIn).rejects.toMatchObject({ code: 'auth/too-many-requests' });
  phone.network.setMode('online');
  await phone.getServices().queue.flush();

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
});

it('F13: a supervisor sees the tabs, cached jobs and photos offline with an expired ID token', async () => {
  await createComplaintInStatus(fixture, 'assigned');
  phone = await createOfficialPhone(fixture.supervisor);
  await phone.launchApp();
  await screen.findByLabelText('Complaint photo');
  await phone.setAirplaneMode(true);
  replaceInStorage(/"expirationTime":\d+/, '"expirationTime":1');

  await phone.restartApp();
  const user = await phone.getServices().session.getAuthUser(fixture.supervisor.uid);

  await expect(user.getIdToken()).rejects.toMatchObject({ code: 'auth/network-request-failed' });
  expect(await screen.findByLabelText('Complaint photo')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start work' })).toBeOnTheScreen();
});
