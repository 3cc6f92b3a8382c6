import { expect } from '@playwright/test';

import { createRemoteGp } from '@/tests/e2e/support/remoteGp';
import { createComplaintInStatus } from '@/tests/support/complaints';

import { defineTour } from './capture';

defineTour("joining a neighbour's complaint", async (app, capture) => {
  const { t, page, pressButton, getControl, getText } = app;
  const { coordinates, ...fixture } = await createRemoteGp();
  await createComplaintInStatus(fixture, 'assigned', { position: { ...coordinates, accuracyM: 8, isMocked: false } });
  await page.context().setGeolocation({ latitude: coordinates.lat, longitude: coordinates.lng, accuracy: 8 });
  await app.continueAsCitizen();

  await pressButton(t('filing.newComplaint'));
  await app.takePhoto();
  await pressButton(t('voice.record'));
  await capture('citizen-recording');
  await pressButton(t('voice.stopRecording'));
  await getControl('radio', t('complaintTypes.drainage')).click();
  await expect(getText(t('support.joinHint'))).toBeInViewport();
  await capture('citizen-nearby-complaint');

  await pressButton(t('support.join'));
  await expect(getText(t('complaintStatus.assigned'))).toBeVisible();
  await capture('citizen-supported-list');
  await getText(t('support.shared')).click();
  await capture('citizen-supported-complaint');
});
