import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import sharp from 'sharp';

import { TEST_PASSWORD } from '@/dev/testLogins';
import { sharedContext } from '@/tests/support/context';
import { setPassword } from '@/tests/support/passwords';
import { runScript } from '@/tests/support/scripts';

import type { AppPage } from './support/appPage';
import { setCameraImage } from './support/browser';
import { test } from './support/fixtures';
import { chooseImportFile } from './support/imports';
import { fileDrainageComplaint, startAndResolve, verifyAndAssign } from './support/lifecycle';

const AREA_LINES = [
  'district_code,district_name,district_name_hi,block_code,block_name,block_name_hi,gp_code,gp_name,gp_name_hi,latitude,longitude',
  '1,Bundi,बूँदी,2,Hindoli,हिंडोली,3,Alod,अलोद,25.58,75.63',
];
const ACCOUNT_LINES = [
  'official_id,name,role,gp_code',
  'vdo.alod,Rekha Jat,VDO,3',
  'supervisor.alod,Mohan Lal,supervisor,3',
];
const coordinates = { lat: 25.58, lng: 75.63 };

// The Firestore emulator's own reset fails while it holds a listener whose client has gone.
async function clearEmulators(): Promise<void> {
  const { firestore, auth } = sharedContext;
  const writer = firestore.bulkWriter({ throttling: false });
  for (const collection of await firestore.listCollections()) await firestore.recursiveDelete(collection, writer);
  await auth.deleteUsers((await auth.listUsers()).users.map(({ uid }) => uid));
}

// Each of these steps starts on the admin home screen.

async function importFile(admin: AppPage, kindLabel: string, lines: string[]): Promise<void> {
  await admin.pressButton('Import');
  await admin.getControl('checkbox', kindLabel).click();
  await chooseImportFile(admin, lines);
  await admin.pressButton(/^Import \d+ records$/);
  await expect(admin.getText('Import complete')).toBeVisible();
  await admin.pressButton('Back');
}

async function setPasswordFromSharedLink({ page, pressButton, getText }: AppPage, name: string): Promise<void> {
  await pressButton('Accounts');
  await getText(name).click();
  const download = page.waitForEvent('download');
  await pressButton('Share password link');
  await setPassword(await readFile(await (await download).path(), 'utf8'), TEST_PASSWORD);
  await pressButton('Back');
  await pressButton('Back');
}

/** Returns a picture of the new site's QR code, as the administrator's screen shows it. */
async function createSite({ t, pressButton, fillField, getControl, getText }: AppPage): Promise<Buffer> {
  await pressButton(t('admin.links.site'));
  await pressButton(t('adminRecords.site.new'));
  await fillField(t('adminFields.name'), 'Bus stand');
  await pressButton('Gram Panchayat: Choose');
  for (const areaName of ['Bundi', 'Hindoli', 'Alod']) await getText(areaName).click();
  await pressButton(t('location.useMyLocation'));
  await expect(getText(t('adminSites.position.found.title'))).toBeVisible();
  await pressButton('Save');

  const screenshot = await getControl('img', t('adminSites.qrCode')).screenshot();
  return sharp(screenshot).resize(640, 480, { fit: 'contain', background: 'white' }).jpeg().toBuffer();
}

// This file sorts first. The emulator keeps the listeners of closed pages, which would make clearing take minutes.
// The fixture of the next test seeds a project only when it is empty.
test.afterAll(clearEmulators);

test('a state office goes from an empty database to a resolved complaint and an accepted scan', async ({ openApp }) => {
  await clearEmulators();
  await setPassword(await runScript('createAdmin', ['smd.first', 'Asha Rathore']), TEST_PASSWORD);
  const admin = await openApp({ coordinates });
  const { t } = admin;
  await admin.signIn({ officialId: 'smd.first' });
  await admin.pressButton(t('account.title'));
  await admin.pressButton(t('profile.openAdmin'));

  await importFile(admin, 'Areas', AREA_LINES);
  await importFile(admin, 'Accounts', ACCOUNT_LINES);
  await setPasswordFromSharedLink(admin, 'Rekha Jat');
  await setPasswordFromSharedLink(admin, 'Mohan Lal');
  const qrPicture = await createSite(admin);

  const citizen = await openApp({ coordinates });
  const vdo = await openApp({ coordinates });
  const supervisor = await openApp({ coordinates });
  await citizen.continueAsCitizen();
  await fileDrainageComplaint(citizen);
  await vdo.signIn({ officialId: 'vdo.alod' });
  await verifyAndAssign(vdo, 'Mohan Lal');
  await supervisor.signIn({ officialId: 'supervisor.alod' });
  setCameraImage(qrPicture);
  await startAndResolve(supervisor);
  await expect(citizen.getText(t('complaintStatus.resolved'))).toBeVisible();

  await supervisor.openTab(t('tabs.attendance'));
  await expect(supervisor.getText(t('attendanceScanner.titles.accepted'))).toBeVisible();
});
