import { expect } from '@playwright/test';

import { TEST_LOGINS } from '@/dev/testLogins';
import { setCameraQrCode } from '@/tests/e2e/support/qrCamera';
import { createRemoteGp } from '@/tests/e2e/support/remoteGp';
import { createSite } from '@/tests/support/sites';

import { defineTour, scrollToTop } from './capture';

defineTour(
  'citizen without camera permission',
  async ({ t, continueAsCitizen, pressButton, getText }, capture) => {
    await continueAsCitizen();
    await pressButton(t('filing.newComplaint'));
    await expect(getText(t('media.cameraDeniedTitle'))).toBeVisible();
    await capture('citizen-camera-denied');
  },
  { permissions: ['geolocation'] },
);

defineTour(
  'citizen without location or microphone permission',
  async ({ t, pressButton, getControl, getText, takePhoto }, capture) => {
    await pressButton(t('welcome.continueAsCitizen'));
    await pressButton(t('location.useMyLocation'));
    await expect(getText(t('location.results.denied.title'))).toBeVisible();
    await capture('location-denied');

    await pressButton(new RegExp(`^${t('areaTypes.district')}:`));
    for (const areaName of ['Udaipur', 'Mavli', 'Ghasa']) await getControl('dialog', /./).getByText(areaName).click();
    await pressButton(t('common.continue'));
    await pressButton(t('filing.newComplaint'));
    await takePhoto();
    await getControl('radio', t('complaintTypes.drainage')).click();
    await pressButton(t('voice.record'));
    await scrollToTop(getText(t('voice.microphoneDenied')));
    await capture('citizen-microphone-denied');
    await pressButton(t('common.submit'));
    await expect(getText(t('filing.confirmGpMessage'))).toBeVisible();
    await capture('citizen-location-denied');
  },
  { permissions: ['camera'] },
);

defineTour(
  'supervisor without camera permission',
  async ({ t, signIn, getText, openTab }, capture) => {
    await signIn(TEST_LOGINS.supervisor);
    await openTab(t('tabs.attendance'));
    await expect(getText(t('media.cameraDeniedTitle'))).toBeVisible();
    await capture('scanner-camera-denied');
  },
  { permissions: ['geolocation'] },
);

defineTour(
  'supervisor without location permission',
  async ({ t, signIn, getText, openTab }, capture) => {
    const fixture = await createRemoteGp();
    await setCameraQrCode((await createSite(fixture)).qrPayload);
    await signIn(fixture.supervisor);
    await openTab(t('tabs.attendance'));
    await expect(getText(t('attendanceScanner.titles.locationOff'))).toBeVisible();
    await capture('scanner-location-denied');
  },
  { permissions: ['camera'] },
);
