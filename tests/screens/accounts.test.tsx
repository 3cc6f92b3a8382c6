import { screen, waitFor } from '@testing-library/react-native';

import { MAX_IMPORT_BYTES } from '@/domain/limits';
import { createOfficialUid } from '@/functions/src/accounts/authAccounts';
import { createArea } from '@/tests/support/areas';
import { createComplaintInStatus, fileComplaint } from '@/tests/support/complaints';
import { createUniqueId, sharedContext as context } from '@/tests/support/context';
import { readUser } from '@/tests/support/documents';
import { signInOfficial } from '@/tests/support/http';
import { setPassword } from '@/tests/support/passwords';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { changeOfficial, createOfficial } from '@/tests/support/users';

import { fillField, pressButton, pressControl } from './support/actions';
import { launchAsOfficial } from './support/launch';
import { waitForUser } from './support/waits';

let fixture, nextGp;

beforeEach(async () => {
  fixture = await createStaffedGp();
  nextGp = await createArea(context, 'gp', fixture.block);
});

async function launchAsDistrictAdmin(url) {
  return launchAsOfficial(await createOfficial(context, 'ceo', fixture.district, { isAdmin: true }), url);
}

describe('a district administrator', () => {
  it('creates the suggested account and shares a link that sets its password', async () => {
    const officialId = createUniqueId();
    const { device } = await launchAsDistrictAdmin(`/admin/accounts/new?role=vdo&areaId=${nextGp.id}`);

    await fillField('Official ID', officialId);
    await fillField('Full name', 'Geeta Bhil');
    await pressButton('Create account');
    await pressButton('Share password link');

    await setPassword(device.sharing.shareText.mock.lastCall[0], 'first-password');
    const { uid } = await signInOfficial({ officialId, password: 'first-password' });
    expect(await readUser(context, uid)).toMatchObject({ name: 'Geeta Bhil', role: 'vdo', gpId: nextGp.id });
  });

  it("sees each account's area in the list", async () => {
    await launchAsDistrictAdmin('/admin/accounts');

    expect(await screen.findByText(`Supervisor · ${fixture.gp.name} Gram Panchayat`)).toBeOnTheScreen();
  });

  it('keeps the form, with an error on the field, when the official ID is taken', async () => {
    await launchAsDistrictAdmin(`/admin/accounts/new?areaId=${nextGp.id}`);

    await fillField('Official ID', fixture.vdo.officialId);
    await fillField('Full name', 'Geeta Bhil');
    await pressButton('Create account');

    expect(await screen.findByText('Another account already has this official ID.')).toBeOnTheScreen();
    expect(screen.getByText('Correct the fields marked in red.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Geeta Bhil')).toBeOnTheScreen();
  });

  it("does not see a failed attempt's error beside the created account", async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const phone = await launchAsDistrictAdmin(`/admin/accounts/new?areaId=${nextGp.id}`);
    await fillField('Official ID', createUniqueId());
    await fillField('Full name', 'Geeta Bhil');
    phone.network.setMode('offline', ['functions']);
    await pressButton('Create account');
    await screen.findByText(/Could not reach the server/);

    phone.network.setMode('online');
    await pressButton('Create account');

    await screen.findByText('Account created');
    expect(screen.queryByText(/Could not reach the server/)).toBeNull();
  });

  it('finds a supervisor and transfers them after a warning about their open work', async () => {
    await createComplaintInStatus(fixture, 'assigned');
    await launchAsDistrictAdmin('/admin/accounts');

    await screen.findByText(fixture.vdo.name);
    await fillField('Search', 'SUPERV');
    await waitFor(() => expect(screen.queryByText(fixture.vdo.name)).not.toBeOnTheScreen());
    await pressButton(fixture.supervisor.name);
    await pressButton(`Gram Panchayat: ${fixture.gp.name}`);
    await pressButton(fixture.block.name);
    await pressButton(nextGp.name);
    await screen.findByText('1 open complaint returns to the VDO.');
    await pressButton('Save');

    await waitForUser(fixture.supervisor.uid, { gpId: nextGp.id, isChangePending: false });
  });

  it("does not undo another administrator's transfer by saving a new name", async () => {
    await launchAsDistrictAdmin(`/admin/accounts/${fixture.vdo.uid}`);
    await fillField('Full name', 'Geeta Bhil');

    await changeOfficial(context, fixture.vdo, { areaId: nextGp.id });
    await screen.findByLabelText(`Gram Panchayat: ${nextGp.name}`);
    await pressButton('Save');

    await waitForUser(fixture.vdo.uid, { name: 'Geeta Bhil', gpId: nextGp.id });
  });

  it('deactivates an account after confirming, and reactivates it', async () => {
    await launchAsDistrictAdmin(`/admin/accounts/${fixture.vdo.uid}`);

    await pressButton('Deactivate account');
    await pressButton('Deactivate');
    await screen.findByText('Account deactivated');
    await pressButton('Reactivate account');

    await waitForUser(fixture.vdo.uid, { isActive: true, accessVersion: 3, isChangePending: false });
  });
});

describe("an officer's open app", () => {
  it('signs out with the reason on deactivation', async () => {
    await launchAsOfficial(fixture.vdo);
    await screen.findByText(`${fixture.gp.name} Gram Panchayat`);

    await changeOfficial(context, fixture.vdo, { isActive: false });

    expect(await screen.findByText('This account has been deactivated. Contact your administrator.')).toBeOnTheScreen();
  });

  it("replaces the old GP's complaints with the new GP's on transfer", async () => {
    await fileComplaint(fixture, { type: 'drainage' });
    await fileComplaint({ context, gp: nextGp }, { type: 'sweeping' });
    await launchAsOfficial(fixture.vdo);
    await screen.findByText('Drainage');

    await changeOfficial(context, fixture.vdo, { areaId: nextGp.id });

    expect(await screen.findByText('Road sweeping')).toBeOnTheScreen();
    expect(screen.queryByText('Drainage')).not.toBeOnTheScreen();
  });
});

describe('the import screen', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchAsOfficial(
      await createOfficial(context, 'smd', null, { isAdmin: true }),
      '/admin/import?kind=accounts',
    );
  });

  function chooseFile(text, byteCount = text.length) {
    const readBase64 = async () => Buffer.from(text).toString('base64');
    phone.device.pickers.pickFile.mockResolvedValueOnce({ name: 'staff.csv', byteCount, readBase64 });
    return pressButton('Choose file');
  }

  it('shares the template of the chosen kind', async () => {
    await pressControl('checkbox', 'Holidays');
    await pressButton('Share template');

    expect(phone.device.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'holidays.csv', content: '\ufeffdate,name,name_hi,district_code\r\n' }),
    );
  });

  it('imports a file only after its preview is confirmed', async () => {
    const officialId = createUniqueId();
    await chooseFile(`official_id,name,role\n${officialId},आशा राठौड़,SMD`);
    await screen.findByText('Ready to import');
    expect(await readUser(context, createOfficialUid(officialId))).toBeUndefined();

    await pressButton('Import 1 record');

    await screen.findByText('Import complete');
    expect(await readUser(context, createOfficialUid(officialId))).toMatchObject({ name: 'आशा राठौड़' });
  });

  it('says how imported accounts get a password', async () => {
    await chooseFile(`official_id,name,role\n${createUniqueId()},Asha,SMD`);

    await pressButton('Import 1 record');

    expect(await screen.findByText('New accounts have no password yet')).toBeOnTheScreen();
  });

  it('shows the progress that the server reports', async () => {
    await chooseFile(`official_id,name,role\n${createUniqueId()},Asha,SMD`);
    await screen.findByText('Ready to import');
    const callFunction = jest.spyOn(phone.getServices().api, 'callFunction').mockReturnValue(new Promise(() => {}));
    await pressButton('Import 1 record');
    const [id, , { importId }] = callFunction.mock.lastCall;
    const progress = { id, importId, writtenCount: 0, totalCount: 1200 };

    // Reported repeatedly, as the server does: the emulator can drop a write that coincides with a new listener.
    await waitFor(async () => {
      progress.writtenCount += 1;
      await context.firestore.doc(`importProgress/${id}`).set(progress);
      expect(screen.getByText(/^\d+ of 1,200 saved$/)).toBeOnTheScreen();
    });
  });

  it("asks before Android's back button leaves a running import", async () => {
    await chooseFile(`official_id,name,role\n${createUniqueId()},Asha,SMD`);
    await screen.findByText('Ready to import');
    jest.spyOn(phone.getServices().api, 'callFunction').mockReturnValue(new Promise(() => {}));
    await pressButton('Import 1 record');

    await phone.emitEvent('backButton');

    expect(screen.getByText('Leave before the result?')).toBeOnTheScreen();
  });

  it('shows the row, column and cause of an error', async () => {
    await chooseFile('official_id,name,role\nasha.state,Asha,Sarpanch');

    expect(await screen.findByText('Row 2 · role')).toBeOnTheScreen();
    expect(screen.getByText('Write supervisor, VDO, BDO, CEO or SMD.')).toBeOnTheScreen();
  });

  it('refuses a file past the limit without sending it', async () => {
    await phone.setAirplaneMode(true);

    await chooseFile('', MAX_IMPORT_BYTES + 1);

    expect(await screen.findByText(/The limit is 10 MB/)).toBeOnTheScreen();
  });
});
