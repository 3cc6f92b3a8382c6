import { expect } from '@playwright/test';

import { defineTour } from './capture';

defineTour('onboarding', async ({ t, page, pressButton, getText, fillField }, capture) => {
  await expect(getText(t('common.appName'))).toBeVisible();
  await capture('welcome');
  await pressButton(t('welcome.privacy'));
  await capture('privacy');
  await pressButton(t('common.back'));

  await pressButton(t('welcome.continueAsCitizen'));
  await capture('location');
  await pressButton(t('location.useMyLocation'));
  await expect(getText(t('location.results.found.title'))).toBeVisible();
  await capture('location-suggested');
  await pressButton(new RegExp(`^${t('areaTypes.gp')}:`));
  await expect(getText('Mohi')).toBeVisible();
  await capture('location-picker');

  await page.goto('/login');
  await fillField(t('login.officialId'), 'vdo.mohi');
  await fillField(t('login.password'), 'a-password');
  await page.context().setOffline(true);
  await pressButton(t('login.signIn'));
  await expect(getText(t('login.failures.unreachable'))).toBeVisible();
  await capture('login-unreachable');
  await pressButton(t('login.forgotPassword'));
  await capture('reset-password');
  await page.context().setOffline(false);
  await pressButton(t('passwordReset.send'));
  await expect(getText(t('passwordReset.sentTitle'))).toBeVisible();
  await capture('reset-password-sent');
});
