import { screen } from '@testing-library/react-native';

import { createComplaintInStatus, fileComplaint } from '@/tests/support/complaints';
import { readGpComplaints } from '@/tests/support/documents';
import { createStaffedGp, type StaffedGp } from '@/tests/support/staffedGp';

import { fillField, pressButton, pressControl, submitNewComplaint } from './support/actions';
import { createCitizenPhone, createOfficialPhone, createPhone } from './support/testPhone';
import { waitForComplaint } from './support/waits';

let fixture: StaffedGp;

beforeEach(async () => {
  fixture = await createStaffedGp();
});

it('acceptance check 1: a new citizen picks a GP and sees "No complaints yet"', async () => {
  const phone = await createPhone();
  await phone.launchApp();

  await pressButton('English');
  await pressButton('Continue as citizen');
  await pressButton('District: Choose');
  await fillField('Search by name', fixture.district.name);
  await pressButton(fixture.district.name);
  await pressButton(fixture.block.name);
  await pressButton(fixture.gp.name);
  await pressButton('Continue');

  expect(await screen.findByText('No complaints yet')).toBeOnTheScreen();
});

it('acceptance check 2: a photo, Drainage and Submit list the complaint as Submitted', async () => {
  const phone = await createCitizenPhone(fixture);
  await phone.launchApp();

  await submitNewComplaint('Drainage');

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
  expect(await readGpComplaints(fixture.context, fixture.gp.id)).toMatchObject([{ type: 'drainage' }]);
});

it('acceptance check 3: a complaint filed in airplane mode is pending, then Submitted within 30 s', async () => {
  const phone = await createCitizenPhone(fixture);
  await phone.launchApp();
  await phone.setAirplaneMode(true);

  await submitNewComplaint();
  expect(await screen.findByText('Pending upload')).toBeOnTheScreen();

  await phone.setAirplaneMode(false);
  expect(await screen.findByText('Submitted', {}, { timeout: 30_000 })).toBeOnTheScreen();
});

it('acceptance check 4: verifying and assigning give the citizen two notifications and two events', async () => {
  const phone = await createCitizenPhone(fixture);
  const complaint = await fileComplaint(fixture, { citizen: phone.getCitizen() });
  await phone.getServices().session.signInOfficial(fixture.vdo.officialId, fixture.vdo.password);
  await phone.launchApp();

  await pressButton('Verify');
  await pressButton('Assign');
  await pressButton(fixture.supervisor.name);
  await waitForComplaint(complaint.id, { status: 'assigned' });
  await phone.getServices().session.signOutOfficial();

  await pressButton('Notifications, 2 unread');
  await pressButton('Complaint assigned');
  expect(await screen.findByText('Verified by officer')).toBeOnTheScreen();
  expect(screen.getByText(`Assigned to ${fixture.supervisor.name}`)).toBeOnTheScreen();
});

describe('acceptance check 5: resolving', () => {
  let complaintId: string;

  beforeEach(async () => {
    complaintId = (await createComplaintInStatus(fixture, 'assigned')).id;
    const phone = await createOfficialPhone(fixture.supervisor);
    await phone.launchApp();
    await pressButton('Start work');
    await pressButton('Resolve with photo');
  });

  it('without a photo is blocked with a message', async () => {
    await pressButton('Back');
    await pressControl('checkbox', 'Waste removed');
    await pressButton('Mark resolved');

    expect(await screen.findByText('Take an after photo to resolve this complaint.')).toBeOnTheScreen();
  });

  it('with a photo makes the status Resolved', async () => {
    await pressButton('Take photo');
    await pressControl('checkbox', 'Waste removed');
    await pressButton('Mark resolved');

    await waitForComplaint(complaintId, { status: 'resolved' });
  });
});

it('acceptance check 6: "Not satisfied" with a reason reopens the complaint in the VDO inbox', async () => {
  const citizenPhone = await createCitizenPhone(fixture);
  const complaint = await createComplaintInStatus(fixture, 'resolved', { citizen: citizenPhone.getCitizen() });
  await citizenPhone.launchApp();

  await pressButton('Drainage');
  await pressButton('Not satisfied');
  await fillField('Reason', 'Still blocked near the school');
  await pressButton('Reopen complaint');
  await waitForComplaint(complaint.id, { status: 'reopened' });

  const vdoPhone = await createOfficialPhone(fixture.vdo);
  await vdoPhone.launchApp();
  expect(await screen.findByText('“Still blocked near the school”')).toBeOnTheScreen();
});
