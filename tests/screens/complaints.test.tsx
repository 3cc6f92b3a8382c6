import { screen } from '@testing-library/react-native';

import { formatComplaintNumber } from '@/domain/complaints/complaintNumber';
import { createComplaintInStatus, fileComplaint } from '@/tests/support/complaints';
import { readGpComplaints } from '@/tests/support/documents';
import { createPosition } from '@/tests/support/requests';
import { createStaffedGp, type StaffedGp } from '@/tests/support/staffedGp';
import { createOfficial } from '@/tests/support/users';

import { fillComplaintForm, fillField, pressButton, pressControl, submitNewComplaint } from './support/actions';
import { createCitizenPhone, createOfficialPhone, type TestPhone } from './support/testPhone';
import { waitForComplaint } from './support/waits';

let fixture: StaffedGp;
let phone: TestPhone;

beforeEach(async () => {
  fixture = await createStaffedGp();
});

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

  it('who denies the camera is led to Settings, and gets the camera on returning', async () => {
    phone.device.camera.requestPermission.mockResolvedValue(false);
    await phone.launchApp();

    await pressButton('New complaint');
    await pressButton('Open Settings');
    expect(phone.device.openSettings).toHaveBeenCalled();
    expect(screen.queryByTestId('viewfinder')).toBeNull();
    await phone.emitEvent('foreground', false);
    await phone.emitEvent('foreground', true);

    expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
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

describe('a VDO', () => {
  async function openInbox() {
    phone = await createOfficialPhone(fixture.vdo);
    await phone.launchApp();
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
