import { screen, waitFor } from '@testing-library/react-native';

import { runBackgroundSync } from '@/lib/backgroundSync';
import { setDailyUsage } from '@/tests/functions/support/dailyUsage';
import { changeStatus, createComplaintInStatus, fileComplaint } from '@/tests/support/complaints';
import { readComplaint, readNotifications } from '@/tests/support/documents';
import { enqueueComplaint } from '@/tests/support/phone/queuedComplaint';
import { createJpeg } from '@/tests/support/photos';
import { createStaffedGp, type StaffedGp } from '@/tests/support/staffedGp';
import { createOfficial, type TestOfficial } from '@/tests/support/users';

import { fillComplaintForm, pressButton, submitLogin, submitNewComplaint } from './support/actions';
import { createCitizenPhone, createOfficialPhone, type TestPhone } from './support/testPhone';
import { waitForComplaint, waitForTextCount } from './support/waits';

let fixture: StaffedGp;
let phone: TestPhone;

beforeEach(async () => {
  fixture = await createStaffedGp();
});

async function queueComplaint(photoCount = 1) {
  const photos = await Promise.all(Array.from({ length: photoCount }, () => createJpeg()));
  return enqueueComplaint(phone.getServices(), { gp: fixture.gp, photos, note: 'Behind the school' });
}

async function pressButtonWithoutServer(official: TestOfficial, name: string) {
  phone = await createOfficialPhone(official);
  phone.network.setMode('offline', ['functions']);
  await phone.launchApp();
  await pressButton(name);
  await screen.findByText('Pending upload');
}

async function restoreServer() {
  phone.network.setMode('online');
  await phone.getServices().queue.flush();
}

describe('the Uploads screen', () => {
  it('shows how many photos are sent, and a restart resumes at the next one', async () => {
    phone = await createCitizenPhone(fixture);
    const { uploadBytes } = phone.device;
    const uploadNormally = uploadBytes.getMockImplementation();
    uploadBytes.mockImplementationOnce(uploadNormally).mockRejectedValue(new Error('network error'));
    await queueComplaint(3);
    await phone.launchApp('/uploads');
    await screen.findByText('Files sent: 1 of 3');

    await phone.killApp();
    uploadBytes.mockClear().mockImplementation(uploadNormally);
    await phone.launchApp('/uploads');

    await screen.findByText('Everything is sent');
    expect(uploadBytes).toHaveBeenCalledTimes(2);
  });

  it("shows a refused complaint's content and reason, and sends it on retry", async () => {
    phone = await createCitizenPhone(fixture);
    const setComplaintCount = (requestCount: number) =>
      setDailyUsage(fixture.context, phone.getCitizen(), 'complaints', { requestCount, now: new Date() });
    await setComplaintCount(30);
    const complaintId = await queueComplaint();
    await phone.launchApp();

    await pressButton('1 item could not be sent');
    await screen.findByText('The limit is 30 a day. Try again tomorrow.');
    expect(screen.getByText(/Behind the school/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
    await setComplaintCount(0);
    await pressButton('Try again');

    await screen.findByText('Everything is sent');
    expect(await readComplaint(fixture.context, complaintId)).toMatchObject({ note: 'Behind the school' });
  });

  it('says that a job was reassigned while its start was queued, and discards that item', async () => {
    const complaint = await createComplaintInStatus(fixture, 'assigned');
    const otherSupervisor = await createOfficial(fixture.context, 'supervisor', fixture.gp);
    await pressButtonWithoutServer(fixture.supervisor, 'Start work');
    await changeStatus(fixture, complaint, 'assigned', { assigneeId: otherSupervisor.uid });
    await restoreServer();

    await pressButton('1 item could not be sent');
    await screen.findByText('This job was given to another supervisor in the meantime.');
    await pressButton('Discard');
    await pressButton('Yes, discard');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  it('names the status that a complaint reached while its verification was queued', async () => {
    const complaint = await fileComplaint(fixture);
    await pressButtonWithoutServer(fixture.vdo, 'Verify');
    await changeStatus(fixture, complaint, 'withdrawn');
    await restoreServer();

    await pressButton('1 item could not be sent');

    expect(await screen.findByText(/It is now “Withdrawn”/)).toBeOnTheScreen();
  });
});

it('signing out warns of unsent work, which is sent at the next sign-in', async () => {
  const complaint = await fileComplaint(fixture);
  await pressButtonWithoutServer(fixture.vdo, 'Verify');

  await pressButton('Account');
  await pressButton('Sign out');
  await screen.findByText(/^1 item is not sent yet/);
  await pressButton('Yes, sign out');
  await pressButton('Official login');
  await restoreServer();
  expect(await readComplaint(fixture.context, complaint.id)).toMatchObject({ status: 'submitted' });

  await submitLogin(fixture.vdo);
  await waitForComplaint(complaint.id, { status: 'verified' });
});

describe('for a citizen', () => {
  beforeEach(async () => {
    phone = await createCitizenPhone(fixture);
  });

  const createVerifiedComplaint = () => createComplaintInStatus(fixture, 'verified', { citizen: phone.getCitizen() });
  const listShownTitles = () => phone.device.notifier.show.mock.calls.map(([notification]) => notification.title);

  async function launchUntilListening() {
    await phone.launchApp('/notifications');
    await screen.findByText('No notifications yet');
    await pressButton('Back');
  }

  async function runBackgroundTask() {
    await phone.killApp();
    await runBackgroundSync(phone.getServices());
  }

  it('notification permission is asked once, after the first complaint', async () => {
    const { requestPermission } = phone.device.notifier;
    await phone.launchApp();
    await fillComplaintForm('Drainage');
    expect(requestPermission).not.toHaveBeenCalled();

    await pressButton('Submit');
    await waitFor(() => expect(requestPermission).toHaveBeenCalled());
    await submitNewComplaint('Road sweeping');

    await waitForTextCount('Submitted', 2);
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('a notification in the foreground is a banner that opens its complaint', async () => {
    await launchUntilListening();

    await createVerifiedComplaint();
    await pressButton('Complaint verified');

    expect(await screen.findByText('Verified by officer')).toBeOnTheScreen();
    expect(listShownTitles()).toEqual([]);
  });

  it('closing a banner leaves its notification unread', async () => {
    await launchUntilListening();
    await createVerifiedComplaint();

    await pressButton('Hide this notification');

    expect(screen.queryByText('Complaint verified')).toBeNull();
    expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
  });

  it("opening a complaint marks its notifications as read, and no other complaint's", async () => {
    const openedComplaint = await createComplaintInStatus(fixture, 'assigned', {
      citizen: phone.getCitizen(),
      type: 'sweeping',
    });
    const otherComplaint = await createVerifiedComplaint();

    await phone.launchApp(`/complaints/${openedComplaint.id}`);

    await waitFor(async () => {
      const notifications = await readNotifications(fixture.context, phone.getCitizen().uid);
      expect(notifications.filter(({ readAt }) => !readAt)).toMatchObject([
        { data: { complaintId: otherComplaint.id } },
      ]);
    });
  });

  it('the listener raises a system notification in the background, and the task does not repeat it', async () => {
    await launchUntilListening();
    await phone.emitEvent('foreground', false);

    await createVerifiedComplaint();
    await waitFor(() => expect(listShownTitles()).toEqual(['Complaint verified']));
    await runBackgroundTask();

    expect(listShownTitles()).toEqual(['Complaint verified']);
  });

  it('the background task shows each notification once over three runs', async () => {
    const complaint = await createVerifiedComplaint();

    await runBackgroundTask();
    await changeStatus(fixture, complaint, 'assigned');
    await runBackgroundTask();
    await runBackgroundTask();

    expect(listShownTitles()).toEqual(['Complaint verified', 'Complaint assigned']);
  });

  it('the background task sends a queued complaint before it ends, even when notifications fail', async () => {
    phone.network.setMode('offline');
    const complaintId = await queueComplaint();
    await phone.killApp();

    phone.network.setMode('online', ['auth', 'functions']);
    await expect(runBackgroundTask()).rejects.toMatchObject({ code: 'unavailable' });

    expect(await readComplaint(fixture.context, complaintId)).toMatchObject({ status: 'submitted' });
  });

  it('the background task shows notifications while an upload hangs', async () => {
    await createVerifiedComplaint();
    phone.network.setMode('hanging', ['functions']);
    await queueComplaint();

    void runBackgroundSync(phone.getServices());

    await waitFor(() => expect(listShownTitles()).toEqual(['Complaint verified']), { timeout: 10_000 });
  });

  it('tapping a system notification opens its complaint', async () => {
    const complaint = await createVerifiedComplaint();
    await phone.launchApp();
    await screen.findByText('My complaints');

    await phone.emitEvent('notificationTap', { kind: 'complaintVerified', complaintId: complaint.id });

    expect(await screen.findByText('Verified by officer')).toBeOnTheScreen();
  });

  it('a tap that starts the app opens its complaint above the Complaints tab', async () => {
    await createVerifiedComplaint();
    await runBackgroundTask();
    const { show, subscribeToTaps } = phone.device.notifier;
    subscribeToTaps.mockImplementationOnce((listener) => {
      listener(show.mock.lastCall[0].data);
      return () => {};
    });

    await phone.restartApp();
    await screen.findByText('Verified by officer');
    await pressButton('Back');

    expect(await screen.findByText('My complaints')).toBeOnTheScreen();
  });
});
