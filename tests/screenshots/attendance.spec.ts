import { expect } from '@playwright/test';

import { TEST_LOGINS } from '@/dev/testLogins';
import { setCameraQrCode } from '@/tests/e2e/support/qrCamera';
import { createRemoteGp } from '@/tests/e2e/support/remoteGp';
import { createPosition } from '@/tests/support/requests';
import { createSite } from '@/tests/support/sites';

import { defineTour, scrollToTop } from './capture';

defineTour('marking attendance', async (app, capture) => {
  const { t, page, pressButton, getText, openTab } = app;
  const fixture = await createRemoteGp();

  async function setPosition(options) {
    const { lat, lng, accuracyM } = createPosition(options);
    await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: accuracyM });
  }

  async function captureOutcome(kind: string, name: string) {
    await expect(getText(t(`attendanceScanner.titles.${kind}`))).toBeVisible();
    await capture(name);
  }

  const site = await createSite(fixture);
  await setPosition({ distanceM: 300 });
  await app.signIn(fixture.supervisor);
  await openTab(t('tabs.attendance'));
  await capture('scanner');
  await openTab(t('tabs.history'));
  await openTab(t('attendance.map'));
  await expect(getText(t('attendanceHistory.noSitesTitle'))).toBeVisible();
  await capture('history-map-empty');

  await setCameraQrCode(site.qrPayload);
  await openTab(t('tabs.attendance'));
  await captureOutcome('tooFar', 'scanner-too-far');
  await setPosition({ distanceM: 40, accuracyM: 2000 });
  await pressButton(t('attendanceScanner.scanAgain'));
  await captureOutcome('lowAccuracy', 'scanner-low-accuracy');

  await setPosition({ distanceM: 40 });
  await page.context().setOffline(true);
  await pressButton(t('attendanceScanner.scanAgain'));
  await captureOutcome('pending', 'scanner-pending');
  await page.context().setOffline(false);
  await captureOutcome('accepted', 'scanner-accepted');
  await pressButton(t('attendanceScanner.openJobs'));
  await expect(getText(t('attendance.today.present'))).toBeVisible();
  await capture('supervisor-today-marked');
});

defineTour('attendance history', async (app, capture) => {
  const { t, pressButton, getControl, getText, openTab } = app;
  await app.signIn(TEST_LOGINS.supervisor);
  await openTab(t('tabs.history'));
  await pressButton(t('common.previousMonth'));
  const presentDay = getControl('button', new RegExp(`: ${t('attendance.days.present')}$`));
  await expect(presentDay).toBeVisible();
  await capture('history-calendar');
  await presentDay.click();
  await capture('history-day');
  await pressButton(t('common.close'));
  await scrollToTop(getText(t('attendanceHistory.scanLog')));
  await capture('history-scan-log');

  await openTab(t('attendance.map'));
  await capture('history-map');
  await openTab(t('attendanceHistory.resolved'));
  await expect(getControl('img', t('complaints.photo'))).toBeVisible();
  await capture('history-resolved');
});

defineTour('attendance in a GP', async (app, capture) => {
  const { t, pressButton, getControl, getText, openTab } = app;
  await app.signIn(TEST_LOGINS.vdo);
  await openTab(t('tabs.reports'));
  await pressButton(t('common.previousMonth'));
  await expect(getControl('button', t('attendanceGp.voidScan'))).toBeVisible();
  await scrollToTop(getText(t('attendanceGp.title')));
  await capture('vdo-attendance');
  await pressButton(t('attendanceGp.voidScan'));
  await capture('vdo-void-scan');
  await pressButton(t('common.close'));
  await pressButton(new RegExp(TEST_LOGINS.supervisor.name));
  await capture('vdo-supervisor-calendar');
});

defineTour('attendance in a district', async (app, capture) => {
  const { t, pressButton, getControl, getText, openTab } = app;
  const scrollToViews = () => scrollToTop(getControl('radiogroup', t('attendanceReport.view')));
  await app.signIn(TEST_LOGINS.ceo);
  await openTab(t('tabs.attendance'));
  await pressButton(t('attendanceReport.previousDay'));
  await expect(getText(t('attendanceReport.views.table'))).toBeVisible();
  await capture('ceo-attendance');
  await scrollToViews();
  await capture('ceo-attendance-table');

  for (const view of ['map', 'totals']) {
    await getControl('radio', t(`attendanceReport.views.${view}`)).click();
    await scrollToViews();
    await capture(`ceo-attendance-${view}`);
  }
  await pressButton(/^(Rajsamand|राजसमन्द)/);
  await pressButton(new RegExp(TEST_LOGINS.supervisor.name));
  await capture('ceo-attendance-scans');
});
