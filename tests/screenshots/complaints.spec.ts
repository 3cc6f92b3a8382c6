import { expect } from '@playwright/test';

import { renderPicture } from '@/dev/seed/pictures/renderPicture';
import { seedComplaints } from '@/dev/seed/seedComplaints';
import { TEST_LOGINS } from '@/dev/testLogins';
import { setCameraImage } from '@/tests/e2e/support/browser';
import { sharedContext } from '@/tests/support/context';

import { defineTour } from './capture';

defineTour('filing a complaint', async (app, capture) => {
  const { t, page, pressButton, getControl, getText } = app;
  await app.continueAsCitizen();
  await expect(getText(t('complaints.emptyTitle'))).toBeVisible();
  await capture('citizen-complaints-empty');

  await pressButton(t('filing.newComplaint'));
  await expect(getControl('button', t('media.takePhoto'))).toBeEnabled();
  await capture('citizen-camera');
  await app.takePhoto();
  await getControl('radio', t('complaintTypes.drainage')).click();
  await capture('citizen-new-complaint');
  await pressButton(t('common.back'));
  await capture('citizen-leave-draft');
  await pressButton(t('common.close'));

  await page.context().setOffline(true);
  await pressButton(t('common.submit'));
  const banner = getControl('button', new RegExp(t('sync.waiting', { count: 1 })));
  await expect(banner).toBeVisible();
  await capture('citizen-complaints-offline');
  await banner.click();
  await capture('uploads-pending');
});

defineTour('VDO inbox', async (app, capture) => {
  const { t, pressButton, getControl, getText, openTab } = app;
  await app.signIn(TEST_LOGINS.vdo);
  await expect(getControl('img', t('complaints.photo'))).toBeVisible();
  await capture('vdo-to-do');

  await pressButton(t('actions.assignAgain'));
  await expect(getText(TEST_LOGINS.supervisor.name)).toBeVisible();
  await capture('vdo-assign');
  await pressButton(t('common.close'));
  await pressButton(t('actions.rejected'));
  await pressButton(t('reason.rejected.confirm'));
  await capture('vdo-reject');
  await pressButton(t('common.close'));
  await pressButton(new RegExp(t('complaints.photo')));
  await capture('vdo-complaint-reopened');
  await pressButton(t('common.back'));

  await openTab(new RegExp(t('inbox.inProgress')));
  await capture('vdo-in-progress');
  await openTab(t('inbox.done'));
  await capture('vdo-done');
});

defineTour('supervisor jobs', async (app, capture) => {
  const { t, pressButton, getControl } = app;
  await app.signIn(TEST_LOGINS.supervisor);
  await expect(getControl('img', t('complaints.photo'))).toBeVisible();
  await capture('supervisor-today');

  setCameraImage(await renderPicture('sweeping', 'clean'));
  await pressButton(t('actions.resolved'));
  await app.takePhoto();
  await pressButton(t('resolution.submit'));
  await capture('supervisor-resolve-invalid');
  await getControl('checkbox', t('resolution.choices.2')).click();
  await capture('supervisor-resolve');
});

// Last, because it files the sample complaints in Mohi once more.
defineTour('following a complaint', async (app, capture) => {
  const { t, page, language, pressButton, getControl, getText } = app;
  const uid = await app.continueAsCitizen();
  await seedComplaints(sharedContext, new Date(), { uid, language });
  await page.reload();
  await expect(getControl('img', t('complaints.photo'))).toBeVisible();
  await capture('citizen-complaints');

  await getText(t('complaints.askIfFixed')).click();
  await expect(getText(t('timeline.inProgress'))).toBeVisible();
  await capture('citizen-complaint-resolved');
  await pressButton(t('complaintDetail.after'));
  await capture('photo-viewer');
  await pressButton(t('common.close'));
  await pressButton(t('actions.reopened'));
  await getControl('checkbox', t('reason.reopened.choices.1')).click();
  await capture('citizen-reopen');

  await page.goto('/notifications');
  await expect(getText(t('notifications.unread'))).toBeVisible();
  await capture('notifications');
});
