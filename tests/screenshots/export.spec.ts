import { expect } from '@playwright/test';

import { TEST_LOGINS } from '@/dev/testLogins';

import { defineTour } from './capture';

defineTour('export', async ({ t, page, signIn, openTab, pressButton, getControl, getText }, capture) => {
  await signIn(TEST_LOGINS.bdo);
  await openTab(new RegExp(t('tabs.export')));
  await expect(getText(t('recordExport.contents'))).toBeVisible();
  await capture('export');

  await pressButton(t('recordExport.submit'));
  await expect(getText(t('recordExport.ready'))).toBeVisible();
  await capture('export-ready');

  await pressButton(new RegExp(`^${t('recordExport.toDate')}:`));
  await capture('export-calendar');
  await pressButton(/^10 /);
  await pressButton(new RegExp(`^${t('recordExport.fromDate')}:`));
  await pressButton(/^16 /);
  await capture('export-reversed-range');

  await getControl('checkbox', t('recordExport.presets.financialYear')).click();
  await page.context().setOffline(true);
  await pressButton(t('recordExport.submit'));
  await expect(getText(t('recordExport.failed'))).toBeVisible();
  await getText(t('recordExport.privacy')).scrollIntoViewIfNeeded();
  await capture('export-offline');
});
