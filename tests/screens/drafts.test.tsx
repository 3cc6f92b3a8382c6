import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { changeStatus, createComplaintInStatus } from '@/tests/support/complaints';
import { readGpComplaints } from '@/tests/support/documents';
import { createPosition } from '@/tests/support/requests';
import { createStaffedGp, type StaffedGp } from '@/tests/support/staffedGp';
import { createOfficial } from '@/tests/support/users';

import { fillComplaintForm, fillField, pressButton, pressControl } from './support/actions';
import { createCitizenPhone, createOfficialPhone, type TestPhone } from './support/testPhone';
import { waitForComplaint } from './support/waits';

jest.mock('@/lib/logError');

let fixture: StaffedGp;
let phone: TestPhone;

beforeEach(async () => {
  fixture = await createStaffedGp();
});

/** Keeps the position search running until the returned function is called. */
function delayPosition(): () => Promise<void> {
  let resolvePosition;
  phone.device.location.getPosition.mockReturnValue(new Promise((resolve) => (resolvePosition = resolve)));
  return () => act(async () => resolvePosition(createPosition()));
}

describe('a citizen', () => {
  beforeEach(async () => {
    phone = await createCitizenPhone(fixture);
    await phone.launchApp();
  });

  it('F6: is told of a failed storage write, and can submit the same form again', async () => {
    await fillComplaintForm();
    const storageWrites = jest.spyOn(phone.device.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await pressButton('Submit');
    await screen.findAllByText('Could not save on this phone. Free some space and try again.');
    storageWrites.mockRestore();
    await pressButton('Submit');

    expect(await screen.findByText('Submitted')).toBeOnTheScreen();
  });

  it('F12: gets the draft back with its photo after a kill before Submit', async () => {
    await fillComplaintForm();

    await phone.restartApp();
    await pressButton('You have an unfinished complaint');
    await pressButton('Submit');

    await screen.findByText('Submitted');
    expect(await readGpComplaints(fixture.context, fixture.gp.id)).toMatchObject([
      { type: 'drainage', photoUrls: [expect.any(String)] },
    ]);
  });

  it('does not get a submitted draft back after a kill that preceded its deletion', async () => {
    await fillComplaintForm();
    const storageRemovals = jest.spyOn(phone.device.storage, 'removeItem').mockReturnValue(new Promise(() => {}));
    await pressButton('Submit');
    await screen.findByText('Submitted');
    storageRemovals.mockRestore();
    expect(phone.listStoredEntries('drafts')).toHaveLength(1);

    await phone.restartServices();

    expect(phone.listStoredEntries('drafts')).toEqual([]);
  });

  it('is asked before the iOS back swipe leaves a draft, also on the first screen of a nested stack', async () => {
    await act(async () => router.push('/feedback'));
    await fillField('Your message', 'Please add Mewari');

    // iOS cancels the swipe of the outermost screen that has this prop, and reports that it did.
    const [nativeScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
    await act(async () => nativeScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));

    expect(screen.getByText('Keep this for later?')).toBeOnTheScreen();
  });

  it('who discards the draft while Submit waits for the position sends nothing and keeps no photo', async () => {
    const reportPosition = delayPosition();
    const enqueue = jest.spyOn(phone.getServices().queue, 'enqueue');
    await fillComplaintForm();

    for (const name of ['Submit', 'Back', 'Discard']) await pressButton(name);
    await screen.findByText('My complaints');
    await reportPosition();

    expect(enqueue).not.toHaveBeenCalled();
    expect(await phone.device.documentFiles.list()).toEqual([]);
  });
});

describe('a supervisor', () => {
  let complaint;

  beforeEach(async () => {
    complaint = await createComplaintInStatus(fixture, 'assigned');
    phone = await createOfficialPhone(fixture.supervisor);
    await phone.launchApp();
    await screen.findByText('Start work');
    await phone.setAirplaneMode(true);
  });

  async function fillResolutionForm() {
    for (const name of ['Start work', 'Resolve with photo', 'Take photo']) await pressButton(name);
    await pressControl('checkbox', 'Waste removed');
  }

  it('F12: starts a job offline, and resolves it from the draft that a kill left', async () => {
    await fillResolutionForm();

    await phone.restartApp();
    await pressButton('Resolve with photo');
    await pressButton('Mark resolved');
    await screen.findByText('No jobs right now');
    await phone.setAirplaneMode(false);

    await waitForComplaint(complaint.id, { status: 'resolved', resolutionNote: 'Waste removed' });
    await waitFor(() => expect(phone.device.documentFiles.files.size).toBe(0));
  });

  it('loses the draft and photo of a job once it is reassigned', async () => {
    await fillResolutionForm();
    for (const name of ['Back', 'Keep']) await pressButton(name);
    expect(phone.listStoredEntries('drafts')).toHaveLength(1);

    const colleague = await createOfficial(fixture.context, 'supervisor', fixture.gp);
    await changeStatus(fixture, complaint, 'assigned', { assigneeId: colleague.uid });
    await phone.setAirplaneMode(false);

    await waitFor(() => expect(phone.device.documentFiles.files.size).toBe(0));
    expect(phone.listStoredEntries('drafts')).toEqual([]);
  });

  it('loses no resolution by retaking its photo while Submit waits for the position', async () => {
    const reportPosition = delayPosition();
    await fillResolutionForm();

    for (const name of ['Mark resolved', 'Retake', 'Take photo']) await pressButton(name);
    await screen.findByText('Retake');
    await reportPosition();
    await phone.setAirplaneMode(false);

    await waitForComplaint(complaint.id, { status: 'resolved' });
  });
});
