import { expect } from '@playwright/test';

import { MOHI_COORDINATES } from '@/dev/seed/sampleAreas';
import { TEST_LOGINS } from '@/dev/testLogins';
import { createRemoteGp } from '@/tests/e2e/support/remoteGp';
import { createSite } from '@/tests/support/sites';

import { defineTour, scrollToTop } from './capture';
import { capturePdf } from './capturePdf';

defineTour('making an inspection', async (app, capture) => {
  const { t, page, pressButton, getControl, getText, openTab } = app;
  const getOptions = (name: string) => page.getByRole('radio', { name, exact: true });
  const fixture = await createRemoteGp();
  await app.signIn(fixture.vdo);
  await openTab(t('tabs.reports'));
  await expect(getText(t('reports.noInspections'))).toBeVisible();
  await capture('vdo-reports-empty');
  await openTab(t('tabs.inspections'));
  await expect(getText(t('inspectionLog.emptyTitle'))).toBeVisible();
  await capture('vdo-inspections-empty');
  await pressButton(t('inspectionLog.newInspection'));
  await capture('vdo-inspection-no-sites');

  const site = await createSite(fixture, { ...MOHI_COORDINATES, sectionIds: ['collection', 'drains'] });
  await getText(site.name).click();
  await page.context().setOffline(true);
  for (const index of [0, 1, 2, 3]) await getOptions(t('common.yes')).nth(index).click();
  await pressButton(t('inspectionForm.next'));
  await expect(getText(t('inspectionForm.answerRequired'))).toBeInViewport();
  await capture('vdo-inspection-incomplete');
  await getOptions(t('common.no')).last().click();
  await app.takePhoto();
  await expect(getText(t('inspectionForm.photoAdded'))).toBeInViewport();

  await pressButton(t('inspectionForm.next'));
  await getOptions(t('common.yes')).first().click();
  await getOptions(t('common.no')).nth(1).click();
  await capture('vdo-inspection-camera');
  await app.takePhoto();
  await expect(getControl('img', t('inspections.photo'))).toBeVisible();
  await capture('vdo-inspection-section');

  await pressButton(t('common.back'));
  await pressButton(t('drafts.keep'));
  await capture('vdo-inspection-draft');
  await getText(t('inspectionLog.continueDraft')).click();
  await getOptions(t('common.yes')).nth(2).click();
  await pressButton(t('inspectionForm.review'));
  await app.fillField(t('inspectionForm.remarks'), 'नाली <कल> साफ़ करवाएँ & report');
  await capture('vdo-inspection-review');
  await pressButton(t('common.submit'));
  await expect(getText(t('uploads.pending'))).toBeVisible();
  await capture('vdo-inspection-queued');
  await getText(t('uploads.pending')).click();
  await capturePdf(app, 'inspection-queued');
  await capture('inspection-report-queued');
});

defineTour('VDO inspection log and reports', async (app, capture) => {
  const { t, pressButton, getControl, getText, openTab } = app;
  await app.signIn(TEST_LOGINS.vdo);
  await openTab(t('tabs.inspections'));
  const inspection = getControl('img', t('inspections.scoreOutOf100', { score: 89 }));
  await expect(inspection).toBeVisible();
  await capture('vdo-inspections');
  await pressButton(t('inspectionLog.newInspection'));
  await capture('vdo-inspection-sites');
  await pressButton(t('common.close'));

  await inspection.click();
  await capturePdf(app, 'inspection');
  await capture('inspection-report');
  await scrollToTop(getText(t('inspectionReport.remarks')));
  await capture('inspection-report-answers');
  await pressButton(t('common.back'));

  await openTab(t('tabs.reports'));
  await capturePdf(app, 'monthly-report');
  await capture('vdo-reports');
  await scrollToTop(getText(t('reports.inspectionScores')));
  await capture('vdo-reports-inspections');
  await scrollToTop(getText(TEST_LOGINS.supervisor.name));
  await capture('vdo-reports-supervisors');
});

defineTour('BDO inspections', async (app, capture) => {
  const { t, pressButton, getControl, getText, openTab } = app;
  await app.signIn(TEST_LOGINS.bdo);
  await openTab(t('tabs.inspections'));
  await expect(getText('Bus stand toilet')).toBeVisible();
  await capture('bdo-inspections');
  await getText('Bus stand toilet').click();
  await capture('bdo-inspection');
  await pressButton(t('common.back'));

  await getControl('checkbox', t('inspectionFilters.dates')).click();
  await capture('bdo-inspections-dates');
  await pressButton(t('inspectionFilters.apply'));
  await getControl('checkbox', t('inspections.score')).click();
  await capture('bdo-inspections-score');
  await getText(t('inspectionFilters.scoreRange', { min: 0, max: 49 })).click();
  await getControl('checkbox', t('inspectionFilters.gp')).click();
  await app.page.getByRole('dialog').getByText('Piplantri').click();
  await capture('bdo-inspections-filtered');
});
