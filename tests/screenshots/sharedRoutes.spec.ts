import { expect } from '@playwright/test';

import { TEST_LOGINS } from '@/dev/testLogins';
import { extractDigits } from '@/domain/complaints/complaintNumber';
import type { AppPage } from '@/tests/e2e/support/appPage';

import { defineTour, type Capture } from './capture';

/** Starts on Profile or Account, which link to the same screens. */
async function captureSettingsLinks({ t, getText, pressButton }: AppPage, capture: Capture, role: string) {
  const labelsByName = { uploads: t('uploads.title'), feedback: t('feedback.title'), privacy: t('welcome.privacy') };
  for (const [name, label] of Object.entries(labelsByName)) {
    await getText(label).click();
    await capture(`${role}-${name}`);
    await pressButton(t('common.back'));
  }
}

async function captureNotifications({ t, pressButton }: AppPage, capture: Capture, role: string) {
  await pressButton(new RegExp(t('notifications.bell', { count: '\\d+' })));
  await capture(`${role}-notifications`);
  await pressButton(t('common.back'));
}

async function captureAccount(app: AppPage, capture: Capture, role: string) {
  await app.pressButton(app.t('account.title'));
  await capture(`${role}-account`);
  await captureSettingsLinks(app, capture, role);
  await app.pressButton(app.t('common.back'));
}

defineTour('shared routes as citizen', async (app, capture) => {
  const { t, pressButton, openTab } = app;
  await app.continueAsCitizen();
  await captureNotifications(app, capture, 'citizen');
  await openTab(t('tabs.profile'));
  await captureSettingsLinks(app, capture, 'citizen');
  await pressButton(/Mohi|मोही/);
  await capture('citizen-location');
  await pressButton(t('common.back'));
  await pressButton(t('login.title'));
  await capture('citizen-login');
  await pressButton(t('login.forgotPassword'));
  await capture('citizen-reset-password');
});

defineTour('shared routes as supervisor', async (app, capture) => {
  await app.signIn(TEST_LOGINS.supervisor);
  await captureNotifications(app, capture, 'supervisor');
  await captureAccount(app, capture, 'supervisor');
  await app.pressButton(new RegExp(app.t('complaints.photo')));
  await capture('supervisor-complaint');
});

for (const role of ['vdo', 'bdo', 'ceo', 'smd']) {
  defineTour(`shared routes as ${role}`, async (app, capture) => {
    const { t, pressButton, getControl, getText, fillField, openTab } = app;
    await app.signIn(TEST_LOGINS[role]);
    await captureNotifications(app, capture, role);
    await captureAccount(app, capture, role);

    if (role === 'vdo') await openTab(t('tabs.reports'));
    await pressButton(new RegExp(`^${t('complaintTypes.drainage')}`));
    await capture(`${role}-area-complaints`);
    await pressButton(new RegExp(t('complaints.photo')));
    await capture(`${role}-complaint`);
    const numberLabel = await getText(/\d{5}-\d{5}$/).innerText();
    await pressButton(t('common.back'));
    await pressButton(t('common.back'));

    if (role === 'vdo') await openTab(t('tabs.complaints'));
    await pressButton(t('inbox.searchTitle'));
    await fillField(t('inbox.searchLabel'), extractDigits(numberLabel));
    await expect(getControl('img', t('complaints.photo'))).toBeVisible();
    await capture(`${role}-complaint-search`);
  });
}
