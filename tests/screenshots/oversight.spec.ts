import { expect } from '@playwright/test';

import { MOHI_GP_ID } from '@/dev/seed/sampleAreas';
import { SAMPLE_CONTRACTORS } from '@/dev/seed/sampleContractors';
import { TEST_LOGINS } from '@/dev/testLogins';
import { addCalendarMonths, getCalendarMonth } from '@/domain/time';

import { defineTour, scrollToTop } from './capture';

const currentMonth = getCalendarMonth(new Date());
const previousMonth = addCalendarMonths(currentMonth, -1);

defineTour('block dashboard', async (app, capture) => {
  const { t, page, pressButton, getControl, getText } = app;
  await app.signIn(TEST_LOGINS.bdo);
  await expect(getText(t('dashboard.trend'))).toBeVisible();
  await capture('dashboard-block');
  await pressButton(new RegExp(currentMonth.slice(0, 4)));
  await capture('dashboard-month-picker');
  await pressButton(t('common.close'));

  await pressButton(new RegExp(t('dashboard.needYou_other', { count: '\\d+' })));
  await expect(getControl('img', t('complaints.photo'))).toBeVisible();
  await capture('dashboard-attention');

  await page.goto(`/bdo/dashboard?month=${previousMonth}`);
  await scrollToTop(getText(t('dashboard.childAreas.gp')));
  await capture('dashboard-table');
  await getControl('checkbox', t('dashboard.columnSets.monthly')).click();
  await capture('dashboard-table-month');
  await scrollToTop(getText(t('dashboard.byType')));
  await capture('dashboard-types');
  await pressButton(t('dashboard.showFigures'));
  await scrollToTop(getText(t('dashboard.trend')));
  await capture('dashboard-trend-figures');
  await pressButton(new RegExp(t('dashboard.metrics.resolved')));
  await expect(getControl('img', t('complaints.photo'))).toBeVisible();
  await capture('dashboard-resolved');

  await page.goto(`/areas/${MOHI_GP_ID}?month=2020-01`);
  await expect(getText(t('dashboard.trendEmpty'))).toBeVisible();
  await capture('dashboard-empty');
  await pressButton(new RegExp(t('dashboard.metrics.received')));
  await expect(getText(t('dashboardLists.emptyTitle'))).toBeVisible();
  await capture('dashboard-list-empty');
});

defineTour('state dashboard', async (app, capture) => {
  const { t, pressButton, getControl, getText } = app;
  await app.signIn(TEST_LOGINS.smd);
  await expect(getText(t('dashboard.trend'))).toBeVisible();
  await capture('dashboard-state');
  await pressButton(/^(Rajsamand|राजसमन्द)/);
  await expect(getControl('button', t('tabs.rankings'))).toBeVisible();
  await capture('dashboard-state-district');

  for (const name of ['attendance', 'rankings']) {
    await pressButton(t(`tabs.${name}`));
    await capture(`smd-${name}`);
    await pressButton(t('common.back'));
  }
  await pressButton(t('tabs.contractors'));
  await capture('smd-contractors');
  await getText(SAMPLE_CONTRACTORS[0].name).click();
  await capture('smd-contractor');
});

defineTour('district dashboard and rankings', async (app, capture) => {
  const { t, page, pressButton, getText, openTab } = app;
  await app.signIn(TEST_LOGINS.ceo);
  await expect(getText(t('dashboard.trend'))).toBeVisible();
  await capture('dashboard-district');
  await pressButton(t('tabs.export'));
  await capture('ceo-export');
  await pressButton(t('common.back'));
  await pressButton(/^(Khamnor|खमनोर)/);
  await capture('dashboard-district-block');

  await page.goto(`/ceo/rankings?month=${previousMonth}`);
  await expect(getText(t('rankings.parts.inspectionScore.label'))).toBeVisible();
  await capture('rankings-highest');
  await openTab(t('rankings.tabs.lowest'));
  await capture('rankings-lowest');
  await pressButton(/^(Kelwa|केलवा)/);
  await capture('rankings-score');
  await pressButton(t('common.close'));
  await pressButton(t('rankings.explanationTitle'));
  await capture('rankings-explanation');
  await pressButton(t('common.close'));
  await openTab(t('rankings.tabs.unranked'));
  await capture('rankings-unranked');
});

defineTour('scorecard', async (app, capture) => {
  await app.continueAsCitizen();
  await app.getText(app.t('scorecard.title')).click();
  await expect(app.getText(app.t('scorecard.rating'))).toBeVisible();
  await capture('citizen-scorecard');
});
