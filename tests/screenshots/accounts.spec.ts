import { expect } from '@playwright/test';

import { MOHI_GP_ID } from '@/dev/seed/sampleAreas';
import { TEST_LOGINS } from '@/dev/testLogins';
import { chooseImportFile } from '@/tests/e2e/support/imports';

import { defineTour } from './capture';

const MOHI_CODE = MOHI_GP_ID.replace('gp-', '');
const ACCOUNT_HEADER = 'official_id,name,role,gp_code';

defineTour('accounts', async (app, capture) => {
  const { t, page, language, pressButton, getControl, getText, fillField } = app;
  await app.signIn(TEST_LOGINS.ceo);

  await page.goto('/admin/accounts');
  await expect(getText(TEST_LOGINS.ceo.name)).toBeVisible();

  await getText(TEST_LOGINS.ceo.name).click();
  await expect(getText(t('accounts.readOnly'))).toBeVisible();
  await capture('account-read-only');

  await pressButton(t('common.back'));
  await fillField(t('common.search'), TEST_LOGINS.supervisor.officialId);
  await expect(getText(TEST_LOGINS.ceo.name)).toBeHidden();
  await getText(TEST_LOGINS.supervisor.name).click();
  await expect(getText(t('accounts.edit'))).toBeVisible();

  await pressButton(t('accounts.deactivation.start'));
  await capture('account-deactivate');

  await page.goto(`/admin/accounts/new?role=supervisor&areaId=${MOHI_GP_ID}`);
  await pressButton(t('accounts.form.create'));
  await capture('account-new-errors');
  await fillField(t('login.officialId'), `geeta.${language}`);
  await fillField(t('accounts.form.name'), 'Geeta Bhil');
  await pressButton(t('accounts.form.create'));
  await expect(getText(t('accounts.created.title'))).toBeVisible();
  await capture('account-created');

  await page.goto('/admin/import');
  await expect(getControl('button', t('imports.chooseFile'))).toBeVisible();

  await chooseImportFile(app, [
    ACCOUNT_HEADER,
    `mohan.lal,Mohan Lal,Sarpanch,${MOHI_CODE}`,
    'vdo.emri,Rekha Jat,VDO,999',
  ]);
  await expect(getText(t('imports.statuses.refused.title'))).toBeVisible();
  await capture('import-errors');

  await pressButton(t('common.cancel'));
  await chooseImportFile(app, [
    ACCOUNT_HEADER,
    `geeta.${language},Geeta Devi Bhil,supervisor,${MOHI_CODE}`,
    `mohan.${language},Mohan Lal,supervisor,${MOHI_CODE}`,
  ]);
  await expect(getText(t('imports.statuses.ready.title'))).toBeVisible();
  await capture('import-preview');

  await page.route('**/importRecords', (route) =>
    capture('import-progress', { isLoading: true }).then(() => route.continue()),
  );
  await pressButton(t('imports.confirm', { count: 2, number: 2 }));
  await expect(getText(t('imports.statuses.applied.title'))).toBeVisible();
  await capture('import-complete');
});
