import { screen, waitFor } from '@testing-library/react-native';

import { changeStatus, createComplaintInStatus, fileComplaint } from '@/tests/support/complaints';
import { readGpComplaints } from '@/tests/support/documents';
import { createPosition } from '@/tests/support/requests';
import { createStaffedGp, type StaffedGp } from '@/tests/support/staffedGp';
import { createCitizen } from '@/tests/support/users';
import { readRecording, uploadVoiceNote } from '@/tests/support/voiceNotes';

import { fillComplaintForm, pressButton, pressControl } from './support/actions';
import { launchAsOfficial } from './support/launch';
import { createCitizenPhone, createOfficialPhone, type TestPhone } from './support/testPhone';
import { waitForComplaint } from './support/waits';

let fixture: StaffedGp;
let phone: TestPhone;

beforeEach(async () => {
  fixture = await createStaffedGp();
  phone = await createCitizenPhone(fixture);
});

async function openOwnComplaint(status, options = {}) {
  const complaint = await createComplaintInStatus(fixture, status, { citizen: phone.getCitizen(), ...options });
  await phone.launchApp(`/complaints/${complaint.id}`);
  return complaint;
}

describe('reading aloud', () => {
  it("speaks a complaint's status in the chosen language", async () => {
    await phone.getServices().session.update({ language: 'hi' });
    await openOwnComplaint('inProgress');

    await pressButton('बोलकर सुनाएँ');

    expect(phone.device.speech.speak).toHaveBeenCalledWith(expect.stringContaining('काम शुरू हो गया है'), 'hi');
  });

  it('says so in text when the phone has no voice for the language', async () => {
    phone.device.speech.hasVoice.mockResolvedValue(false);
    await openOwnComplaint('submitted');

    await pressButton('Read aloud');

    expect(await screen.findByText(/This phone has no English voice/)).toBeOnTheScreen();
  });
});

describe('voice note', () => {
  beforeEach(() => {
    phone.device.audio.useRecorder.mockReturnValue({
      start: async () => true,
      stop: async () => new Uint8Array(readRecording()),
    });
  });

  it('is sent with the complaint when Submit is pressed during the recording', async () => {
    await phone.launchApp();
    await fillComplaintForm();

    await pressButton('Say it by voice');
    await pressButton('Submit');

    await screen.findByText('Submitted');
    expect(await readGpComplaints(fixture.context, fixture.gp.id)).toMatchObject([
      { voiceNoteUrl: expect.stringMatching(/m4a$/) },
    ]);
  });

  it('stops by itself after 30 s', async () => {
    await phone.launchApp();
    await fillComplaintForm();
    await pressButton('Say it by voice');

    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);

    expect(await screen.findByText('Play voice note').finally(() => clock.mockRestore())).toBeOnTheScreen();
  });

  it('can be played by staff', async () => {
    const citizen = createCitizen();
    const { id } = await fileComplaint(fixture, {
      citizen,
      voiceNoteUrl: await uploadVoiceNote(fixture.context, citizen),
    });
    const vdoPhone = await createOfficialPhone(fixture.vdo);
    await vdoPhone.launchApp(`/complaints/${id}`);

    await pressButton('Play voice note');

    await screen.findByText('Stop playing');
    expect(vdoPhone.device.audio.play).toHaveBeenCalledWith(expect.stringMatching(/m4a$/), expect.any(Function));
  });
});

describe("a neighbour's complaint", () => {
  let complaint;

  beforeEach(async () => {
    // Other tests file complaints at the default position.
    const position = { ...createPosition(), lng: 70 + Math.random() * 4 };
    complaint = await fileComplaint(fixture, { position });
    phone.device.location.getPosition.mockResolvedValue(position);
    await phone.launchApp();
    await fillComplaintForm();
    await screen.findByText('A neighbour already reported this');
  });

  it("shows its live status in a supporter's list", async () => {
    await pressButton('I have this problem too');
    await screen.findByText('Submitted');

    await changeStatus(fixture, complaint, 'verified');

    expect(await screen.findByText('Verified')).toBeOnTheScreen();
  });

  it('shows staff the number of households', async () => {
    await pressButton('I have this problem too');
    await screen.findByText('Submitted');

    await launchAsOfficial(fixture.vdo);

    expect(await screen.findByText(/2 households/)).toBeOnTheScreen();
  });

  it('does not block Submit', async () => {
    await pressButton('Submit');

    await waitFor(async () => expect(await readGpComplaints(fixture.context, fixture.gp.id)).toHaveLength(2));
  });
});

it('shows the citizen how far from the complaint the after photo was taken', async () => {
  await openOwnComplaint('resolved', { position: createPosition({ distanceM: 6 }) });

  expect(await screen.findByText('After photo taken 6 m from the complaint')).toBeOnTheScreen();
});

it('sends the rating with "Mark completed"', async () => {
  const { id } = await openOwnComplaint('resolved');

  await pressControl('radio', '4 stars');
  await pressButton('Mark completed');

  await waitForComplaint(id, { status: 'closed', rating: 4 });
});

it("shares a complaint's number and status as text", async () => {
  const { number } = await openOwnComplaint('verified');

  await pressButton('Share');

  const expectedText = new RegExp(`${number.slice(0, 5)}-${number.slice(5)}.*Status: Verified`, 's');
  expect(phone.device.sharing.shareText).toHaveBeenCalledWith(expect.stringMatching(expectedText));
});
