import { expect, type Route } from '@playwright/test';

import { RAJSAMAND_DISTRICT_ID } from '@/dev/seed/sampleAreas';
import { TEST_LOGINS } from '@/dev/testLogins';
import { createAreas } from '@/tests/support/areas';
import { sharedContext } from '@/tests/support/context';
import { createOfficial } from '@/tests/support/users';

import { defineTour } from './capture';

defineTour(
  'loading, failed and offline queries',
  async ({ t, page, signIn, pressButton, getText, openTab }, capture) => {
    const pendingRoute = new Promise<Route>((resolve) => page.route('**/getDashboard', resolve, { times: 1 }));
    await signIn(TEST_LOGINS.ceo);
    await capture('state-loading', { isLoading: true });

    await (await pendingRoute).fulfill({ json: { result: 'malformed' } });
    await expect(getText(t('sync.errorMessage'))).toBeVisible();
    await capture('state-error');

    await pressButton(t('common.retry'));
    await expect(getText(t('dashboard.trend'))).toBeVisible();
    await page.context().setOffline(true);
    await openTab(t('tabs.rankings'));
    await expect(getText(t('sync.offlineMessage'))).toBeVisible();
    await capture('state-offline');
  },
);

defineTour('cached list', async ({ t, page, signIn, getControl, getText }, capture) => {
  await signIn(TEST_LOGINS.supervisor);
  await expect(getControl('img', t('complaints.photo'))).toBeVisible();
  await page.context().setOffline(true);
  await expect(getText(new RegExp(t('sync.offlineSince', { time: '' })))).toBeVisible();
  await capture('state-offline-cached');
});

defineTour('denied query', async ({ t, page, errors, signIn, getText }, capture) => {
  await signIn(TEST_LOGINS.bdo);
  await page.goto(`/areas/${RAJSAMAND_DISTRICT_ID}`);
  await expect(getText(t('sync.deniedMessage'))).toBeVisible();
  await capture('state-access-denied');
  // Chromium logs the refusal.
  expect(new Set(errors.splice(0))).toEqual(new Set([expect.stringContaining('403')]));
});

defineTour('empty lists of a citizen', async ({ t, page, continueAsCitizen, getText, openTab }, capture) => {
  await continueAsCitizen();
  await openTab(t('tabs.schemes'));
  await openTab(t('schemes.saved'));
  await capture('schemes-saved-empty');
  await page.goto('/citizen/scheme/missing');
  await expect(getText(t('sync.missingTitle'))).toBeVisible();
  await capture('state-missing');
});

defineTour('empty lists of a VDO', async ({ t, signIn, pressButton, fillField }, capture) => {
  const { gp } = await createAreas(sharedContext, { name: 'Amarpura', nameHi: 'अमरपुरा' });
  await signIn(await createOfficial(sharedContext, 'vdo', gp));
  await capture('vdo-to-do-empty');
  await pressButton(t('inbox.searchTitle'));
  await capture('complaint-search');
  await fillField(t('inbox.searchLabel'), '12345');
  await capture('complaint-search-empty');
});

defineTour('empty lists of a CEO', async ({ t, signIn, openTab }, capture) => {
  const { district } = await createAreas(sharedContext);
  await signIn(await createOfficial(sharedContext, 'ceo', district));
  for (const name of ['attendance', 'contractors', 'rankings']) {
    await openTab(t(`tabs.${name}`));
    await capture(`ceo-${name}-empty`);
  }
});
