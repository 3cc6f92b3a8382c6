import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createWrites, writeDocuments } from '@/dev/seed/history/writeDocuments';
import { formatComplaintNumber } from '@/domain/complaints/complaintNumber';
import { createTransitionOperation } from '@/lib/complaints/useStatusChange';
import { createArea } from '@/tests/support/areas';
import { changeStatus, createComplaintInStatus, fileComplaint } from '@/tests/support/complaints';
import { createUniqueId } from '@/tests/support/context';
import { readComplaint, readGpComplaints } from '@/tests/support/documents';
import { createPosition } from '@/tests/support/requests';
import { createStaffedGp, type StaffedGp } from '@/tests/support/staffedGp';
import { createOfficial } from '@/tests/support/users';

import { fillComplaintForm, fillField, pressButton, pressControl, submitNewComplaint } from './support/actions';
import { launchAsOfficial } from './support/launch';
import { createCitizenPhone, type TestPhone } from './support/testPhone';
import { waitForComplaint } from './support/waits';

let fixture: StaffedGp;
let phone: TestPhone;

beforeEach(async () => {
  fixture = await createStaffedGp();
});

function storeCopies(complaint, count: number) {
  const copies = Array.from({ length: count }, () => ({ ...complaint, id: createUniqueId() }));
  return writeDocuments(fixture.context, createWrites('complaints', copies));
}

describe('a citizen', () => {
  beforeEach(async () => {
    phone = await createCitizenPhone(fixture);
  });

  const readComplaints = () => readGpComplaints(fixture.context, fixture.gp.id);
  const fileNearbyComplaint = () =>
    fileComplaint(fixture, { citizen: phone.getCitizen(), position: createPosition({ distanceM: 30 }) });

  async function confirmGp() {
    await screen.findByText(`Is this problem in ${fixture.gp.name}?`);
    await pressButton('Yes, submit');
    await screen.findByText('Submitted');
  }

  async function expectExistingComplaint(number: string) {
    await screen.findByText('You already reported this');
    expect(screen.getByText(`No. ${formatComplaintNumber(number)}`)).toBeOnTheScreen();
    expect(await readComplaints()).toHaveLength(1);
  }

  describe('who denies the camera', () => {
    beforeEach(async () => {
      phone.device.camera.requestPermission.mockResolvedValue(false);
      await phone.launchApp('/citizen/new-complaint');
      await pressButton('Open Settings');
    });

    it('is led to Settings', () => {
      expect(phone.device.openSettings).toHaveBeenCalled();
    });

    it('gets the camera on returning with the permission', async () => {
      expect(screen.queryByTestId('viewfinder')).toBeNull();

      await phone.emitEvent('foreground', false);
      await phone.emitEvent('foreground', true);

      expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
    });
  });

  it('cannot submit without a photo and a type', async () => {
    await phone.launchApp('/citizen/new-complaint');
    await pressButton('Take photo');
    await pressButton('Remove photo 1');

    await pressButton('Submit');

    expect(screen.getByText('Add at least one photo.')).toBeOnTheScreen();
    expect(screen.getByText('Tap the picture that matches the problem.')).toBeOnTheScreen();
  });

  it('is offered no fourth photo', async () => {
    await phone.launchApp('/citizen/new-complaint');
    await pressButton('Take photo');

    for (const addLabel of ['1 of 3', '2 of 3']) {
      await pressButton(addLabel);
      await pressButton('Take photo');
    }

    await screen.findByRole('button', { name: 'Remove photo 3' });
    expect(screen.queryByText('Add')).toBeNull();
  });

  it('can type a note of at most 300 characters', async () => {
    await phone.launchApp('/citizen/new-complaint');

    await pressButton('Take photo');

    expect(await screen.findByLabelText('Add a note (optional)')).toHaveProp('maxLength', 300);
  });

  it('sees their newest complaint first', async () => {
    await fileComplaint(fixture, { citizen: phone.getCitizen(), type: 'drainage' });
    await fileComplaint(fixture, { citizen: phone.getCitizen(), type: 'sweeping' });

    await phone.launchApp();

    const titles = await screen.findAllByText(/^(Drainage|Road sweeping)$/);
    expect(titles.map((title) => title.props.children)).toEqual(['Road sweeping', 'Drainage']);
  });

  it('who denies location confirms the GP and files without a position', async () => {
    phone.device.location.requestPermission.mockResolvedValue(false);
    await phone.launchApp();

    await fillComplaintForm();
    await screen.findByText('Location is not allowed. You can still submit.');
    await pressButton('Submit');
    await confirmGp();

    expect(await readComplaints()).toMatchObject([{ lat: null, lng: null }]);
  });

  it('F14: whose position is unavailable keeps the photo and confirms the GP, and 0,0 is not stored', async () => {
    phone.device.location.getPosition.mockResolvedValue({ ...createPosition(), lat: 0, lng: 0 });
    await phone.launchApp();

    await submitNewComplaint();
    await confirmGp();

    expect(await readComplaints()).toMatchObject([{ lat: null, lng: null, photoUrls: [expect.any(String)] }]);
  });

  it('who repeats a complaint that the phone knows is shown the existing one, with no upload', async () => {
    const { number } = await fileNearbyComplaint();
    await phone.launchApp();
    await screen.findByText('Submitted');

    await submitNewComplaint();

    await expectExistingComplaint(number);
    expect(phone.device.uploadBytes).not.toHaveBeenCalled();
  });

  it('who repeats a complaint that only the server knows is shown the existing one', async () => {
    await phone.launchApp();
    await phone.setAirplaneMode(true);
    const { number } = await fileNearbyComplaint();

    await submitNewComplaint();
    await screen.findByText('Pending upload');
    await phone.setAirplaneMode(false);

    await expectExistingComplaint(number);
  });

  it('withdraws a submitted complaint after confirming', async () => {
    const complaint = await fileNearbyComplaint();
    await phone.launchApp(`/complaints/${complaint.id}`);

    await pressButton('Withdraw complaint');
    await pressButton('Withdraw');

    await waitForComplaint(complaint.id, { status: 'withdrawn' });
  });

  it('withdraws a complaint that is still queued', async () => {
    phone.network.setMode('offline');
    await phone.launchApp();
    await submitNewComplaint();

    await pressButton('Pending upload');
    await pressButton('Withdraw complaint');
    await pressButton('Withdraw');
    phone.network.setMode('online');
    await phone.getServices().queue.flush();

    expect(await readComplaints()).toMatchObject([{ status: 'withdrawn' }]);
  });
});

it('a citizen who is warned of the distance from their GP files in another one', async () => {
  const { lat, lng } = createPosition({ distanceM: 15_000 });
  const distantGp = await createArea(fixture.context, 'gp', fixture.block, { centroidLat: lat, centroidLng: lng });
  phone = await createCitizenPhone({ ...fixture, gp: distantGp });
  await phone.launchApp();
  await fillComplaintForm();

  await pressButton(`You are far from ${distantGp.name}`);
  await pressButton(`Gram Panchayat: ${distantGp.name}`);
  await pressButton(fixture.gp.name);
  await pressButton('Continue');
  await pressButton('Submit');

  await screen.findByText('Submitted');
  expect(await readGpComplaints(fixture.context, fixture.gp.id)).toHaveLength(1);
});

describe('a VDO', () => {
  async function openInbox() {
    phone = await launchAsOfficial(fixture.vdo);
    await screen.findByText('Road sweeping');
  }

  let submittedId: string;

  beforeEach(async () => {
    submittedId = (await fileComplaint(fixture, { type: 'sweeping' })).id;
  });

  it('filters the to-do list by status', async () => {
    await createComplaintInStatus(fixture, 'verified', { type: 'drainage' });
    await openInbox();

    await pressControl('checkbox', 'Verified');

    expect(screen.getByText('Drainage')).toBeOnTheScreen();
    expect(screen.queryByText('Road sweeping')).toBeNull();
  });

  it('finds a finished complaint only in the Done tab', async () => {
    await createComplaintInStatus(fixture, 'withdrawn', { type: 'drainage' });
    await openInbox();
    expect(screen.queryByText('Drainage')).toBeNull();

    await pressControl('tab', 'Done');

    expect(await screen.findByText('Drainage')).toBeOnTheScreen();
  });

  it('finds a complaint by its number as it is printed', async () => {
    const { number } = await createComplaintInStatus(fixture, 'withdrawn', { type: 'drainage' });
    await openInbox();

    await pressButton('Find a complaint');
    await fillField('Complaint number', formatComplaintNumber(number));

    expect(await screen.findByText('Drainage')).toBeOnTheScreen();
    expect(screen.queryByText('Road sweeping')).toBeNull();
  });

  it('does not find another complaint, whose change is queued, by a number', async () => {
    const { number } = await createComplaintInStatus(fixture, 'withdrawn', { type: 'drainage' });
    await openInbox();
    phone.network.setMode('offline', ['functions']);
    await pressButton('Verify');

    await pressButton('Find a complaint');
    await fillField('Complaint number', number);

    await screen.findByText('Drainage');
    expect(screen.queryByText('Road sweeping')).toBeNull();
  });

  describe('with more to do than one page', () => {
    beforeEach(async () => {
      await storeCopies(await readComplaint(fixture.context, submittedId), 24);
      phone = await launchAsOfficial(fixture.vdo);
      await screen.findAllByText('To do (25)');
    });

    it('sees a new complaint beyond that page in the count', async () => {
      await fileComplaint(fixture);

      expect(await screen.findByRole('tab', { name: 'To do (26)' })).toBeOnTheScreen();
    });

    it('keeps the scrolled list in storage when its first page changes', async () => {
      const writeCache = jest.spyOn(phone.getServices().cache, 'write');
      const listStoredLengths = () =>
        writeCache.mock.calls.filter(([, key]) => key.includes('inbox/submitted')).map(([, , { data }]) => data.length);
      fireEvent((await screen.findAllByText('Road sweeping'))[0], 'endReached');
      await waitFor(() => expect(listStoredLengths()).toContain(25));
      writeCache.mockClear();

      await createComplaintInStatus(fixture, 'submitted', { now: new Date('2021-03-01T06:00:00Z') });
      await waitFor(() => expect(listStoredLengths()).toContain(26));

      expect(listStoredLengths()).not.toContain(20);
    });

    it('sees a rejection that is queued offline in the count', async () => {
      await phone.setAirplaneMode(true);
      const change = { toStatus: 'rejected', note: 'Private land' } as const;
      const operation = createTransitionOperation(await readComplaint(fixture.context, submittedId), change);

      await phone.getServices().queue.enqueue(fixture.vdo.uid, operation);

      expect(await screen.findByRole('tab', { name: 'To do (24)' })).toBeOnTheScreen();
    });
  });

  it('is told that a link with a slash in its id cannot be opened', async () => {
    await launchAsOfficial(fixture.vdo, '/complaints/a%2Fb');

    expect(await screen.findByText('Could not open this')).toBeOnTheScreen();
  });

  it('rejects a complaint only with a reason', async () => {
    await openInbox();

    await pressButton('Reject');
    await pressButton('Reject complaint');
    await screen.findByText('Choose or write a reason.');
    await pressControl('checkbox', 'Already reported');
    await pressButton('Reject complaint');

    await waitForComplaint(submittedId, { status: 'rejected', rejectReason: 'Already reported' });
  });

  it("reassigns a job, seeing each supervisor's open count", async () => {
    const complaint = await createComplaintInStatus(fixture, 'assigned');
    const idleSupervisor = await createOfficial(fixture.context, 'supervisor', fixture.gp, { name: 'Kamla Devi' });
    await openInbox();

    await pressControl('tab', 'In progress (1)');
    await pressButton('Reassign');
    await screen.findByText('1 open job');
    await pressButton('0 open jobs');

    await waitForComplaint(complaint.id, { status: 'assigned', assigneeId: idleSupervisor.uid });
  });
});

it("a supervisor sees the citizen's reason on a job that was reopened", async () => {
  const complaint = await createComplaintInStatus(fixture, 'reopened');
  await changeStatus(fixture, complaint, 'assigned');

  await launchAsOfficial(fixture.supervisor);

  expect(await screen.findByText(`“${complaint.concernReason}”`)).toBeOnTheScreen();
});

it('a supervisor who opens a reassigned job is told that it is no longer theirs', async () => {
  const complaint = await createComplaintInStatus(fixture, 'assigned');
  const otherSupervisor = await createOfficial(fixture.context, 'supervisor', fixture.gp);
  await changeStatus(fixture, complaint, 'assigned', { assigneeId: otherSupervisor.uid });

  await launchAsOfficial(fixture.supervisor, `/complaints/${complaint.id}`);

  expect(await screen.findByText('This job is no longer yours')).toBeOnTheScreen();
});

it('a supervisor is warned of a distant after photo before submitting it', async () => {
  const complaint = await createComplaintInStatus(fixture, 'inProgress', {
    position: createPosition({ distanceM: 300 }),
  });
  await launchAsOfficial(fixture.supervisor, `/supervisor/resolve/${complaint.id}`);

  await pressButton('Take photo');

  expect(await screen.findByText('This photo is 300 m from the complaint')).toBeOnTheScreen();
});

it.each(['Drainage', 'Resolve with photo'])('a double tap on "%s" opens one screen', async (name) => {
  await createComplaintInStatus(fixture, 'inProgress');
  await launchAsOfficial(fixture.supervisor);
  const button = await screen.findByRole('button', { name });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await act(async () => router.back());

  expect(screen.getPathname()).toBe('/supervisor/today');
});

it('a supervisor with more jobs than one page sees their exact number', async () => {
  await storeCopies(await createComplaintInStatus(fixture, 'assigned'), 50);
  await fixture.context.firestore.doc(`users/${fixture.supervisor.uid}`).update({ openComplaintCount: 51 });

  await launchAsOfficial(fixture.supervisor);

  expect(await screen.findByText('51 jobs, most urgent first')).toBeOnTheScreen();
});
