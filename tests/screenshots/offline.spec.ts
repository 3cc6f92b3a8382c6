import { expect } from '@playwright/test';

import { startAndResolve } from '@/tests/e2e/support/lifecycle';
import { changeStatus, createComplaintInStatus } from '@/tests/support/complaints';
import { createStaffedGp } from '@/tests/support/staffedGp';
import { createOfficial } from '@/tests/support/users';

import { defineTour } from './capture';

defineTour('work that goes stale offline', async (app, capture) => {
  const { t, page, pressButton, getControl, getText } = app;
  const fixture = await createStaffedGp(undefined, { name: 'Amarpura', nameHi: 'अमरपुरा' });
  const otherSupervisor = await createOfficial(fixture.context, 'supervisor', fixture.gp);
  await app.signIn(fixture.supervisor);
  await expect(getText(t('today.emptyTitle'))).toBeVisible();
  const complaint = await createComplaintInStatus(fixture, 'assigned');
  await expect(getText(t('notifications.unread'))).toBeVisible();
  await capture('notification-banner');
  await expect(getText(t('notifications.unread'))).toBeHidden();

  await page.context().setOffline(true);
  await startAndResolve(app);
  await pressButton(t('account.title'));
  await pressButton(t('account.signOut'));
  await expect(getText(t('resolution.done'))).toBeHidden();
  await capture('sign-out-unsent');
  await pressButton(t('common.close'));
  await pressButton(new RegExp(t('uploads.title')));
  await capture('uploads-waiting');

  await changeStatus(fixture, complaint, 'assigned', { assigneeId: otherSupervisor.uid });
  await page.context().setOffline(false);
  await expect(getControl('button', t('uploads.sendNow'))).toBeHidden();
  await capture('uploads-failed');
  // Chromium logs each refusal that this tour provokes.
  expect(app.errors.splice(0)).toEqual(Array(2).fill(expect.stringContaining('403')));

  await pressButton(t('common.discard'));
  await capture('uploads-discard');
  await pressButton(t('uploads.confirmDiscard'));
  await pressButton(t('common.discard'));
  await pressButton(t('uploads.confirmDiscard'));
  await capture('uploads-empty');
});
