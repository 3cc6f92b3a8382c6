import { expect } from '@playwright/test';

import { readGpComplaints } from '@/tests/support/documents';
import { createJpeg } from '@/tests/support/photos';

import { setCameraImage } from './support/browser';
import { test } from './support/fixtures';
import { fileDrainageComplaint, startAndResolve, verifyAndAssign } from './support/lifecycle';
import { createRemoteGp } from './support/remoteGp';

const CAMERA_SIZE = { width: 640, height: 480 };

test('a complaint is filed, resolved, reopened and closed live on three phones, in Hindi with no typing', async ({
  openApp,
}) => {
  const { coordinates, ...staff } = await createRemoteGp();
  const citizen = await openApp({ language: 'hi', coordinates });
  const vdo = await openApp({ language: 'hi', coordinates });
  const supervisor = await openApp({ language: 'hi', coordinates });
  await Promise.all([citizen.continueAsCitizen(), vdo.signIn(staff.vdo), supervisor.signIn(staff.supervisor)]);
  const { t } = citizen;

  await fileDrainageComplaint(citizen);
  await citizen.getText(t('complaintStatus.submitted')).click();
  await verifyAndAssign(vdo, staff.supervisor.name);
  setCameraImage(await createJpeg(CAMERA_SIZE));
  await startAndResolve(supervisor);

  await citizen.pressButton(t('actions.reopened'));
  await citizen.getControl('checkbox', t('reason.reopened.choices.1')).click();
  await citizen.pressButton(t('reason.reopened.confirm'));
  await vdo.pressButton(t('actions.assignAgain'));
  await vdo.pressButton(new RegExp(staff.supervisor.name));
  setCameraImage(await createJpeg(CAMERA_SIZE));
  await startAndResolve(supervisor);
  await citizen.pressButton(t('actions.closed'));

  await expect(citizen.getText(t('timeline.closed'))).toBeVisible();
  await expect
    .poll(() => readGpComplaints(staff.context, staff.gp.id))
    .toMatchObject([{ status: 'closed', reopenCount: 1 }]);
});

test('filing takes 4 taps and no key press from the Complaints tab', async ({ openApp }) => {
  const citizen = await openApp(await createRemoteGp());
  await citizen.continueAsCitizen();
  const inputEvents: string[] = [];
  await citizen.page.exposeFunction('recordInput', (type: string) => inputEvents.push(type));
  await citizen.page.evaluate(() => {
    for (const type of ['click', 'keydown']) document.addEventListener(type, () => window.recordInput(type), true);
  });

  await fileDrainageComplaint(citizen);

  await expect(citizen.getText('Submitted')).toBeVisible();
  expect(inputEvents).toEqual(['click', 'click', 'click', 'click']);
});

test('a complaint filed offline is sent on reconnect', async ({ openApp }) => {
  const citizen = await openApp(await createRemoteGp());
  await citizen.continueAsCitizen();
  await citizen.page.context().setOffline(true);

  await fileDrainageComplaint(citizen);
  await expect(citizen.getText('Pending upload')).toBeVisible();

  await citizen.page.context().setOffline(false);
  await expect(citizen.getText('Submitted')).toBeVisible();
});

test('a voice note recorded through the microphone is played by the VDO', async ({ openApp }) => {
  const { coordinates, ...staff } = await createRemoteGp();
  const [citizen, vdo] = [await openApp({ coordinates }), await openApp()];
  await Promise.all([citizen.continueAsCitizen(), vdo.signIn(staff.vdo)]);

  await citizen.pressButton('New complaint');
  await citizen.takePhoto();
  await citizen.getControl('radio', 'Drainage').click();
  await citizen.pressButton('Say it by voice');
  await expect(citizen.getText(/Recording… [2-9] of 30 s/)).toBeVisible();
  await citizen.pressButton('Submit');

  await vdo.getText('Drainage').click();
  await vdo.pressButton('Play voice note');
  await expect(vdo.getText('Stop playing')).toBeVisible();
  await expect(vdo.getText('Play voice note')).toBeVisible();
});
