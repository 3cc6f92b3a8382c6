import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { MOHI_GP_ID } from '@/dev/seed/sampleAreas';
import { TEST_LOGINS } from '@/dev/testLogins';
import type { AppPage } from '@/tests/e2e/support/appPage';

import { defineTour } from './capture';

function waitUntilLoaded({ page, t }: AppPage) {
  return expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
}

/** Every record's card has details that a middle dot separates. */
async function openFirstRecord(app: AppPage) {
  await app.pressButton(/ · /);
  await expect(app.getControl('button', app.t('common.save'))).toBeVisible();
}

defineTour('district administrator', async (app, capture) => {
  const { t, page, pressButton, getControl, getText } = app;
  const goBack = () => pressButton(t('common.back'));
  async function captureLink(label: string | RegExp, name: string) {
    await pressButton(label);
    await waitUntilLoaded(app);
    await capture(name);
  }

  await app.signIn(TEST_LOGINS.ceo);
  await page.goto('/admin');
  await expect(getText(t('adminReadiness.title'))).toBeVisible();
  await captureLink(new RegExp(t('adminReadiness.title')), 'admin-readiness');
  await pressButton(t('adminReadiness.add.site'));
  await pressButton(t('location.useMyLocation'));
  await expect(getText(t('adminSites.position.found.title'))).toBeVisible();
  await captureLink(t('common.save'), 'admin-site-form-invalid');
  await captureLink(t('common.back'), 'admin-discard');
  await pressButton(t('common.discard'));
  await captureLink(t('adminReadiness.add.vdo'), 'admin-readiness-account');
  await goBack();
  await goBack();

  for (const kind of ['event', 'contractor', 'project']) {
    await captureLink(t(`admin.links.${kind}`), `admin-${kind}s`);
    await openFirstRecord(app);
    await capture(`admin-${kind}-form`);
    await goBack();
    await goBack();
  }

  await captureLink(t('admin.links.site'), 'admin-sites');
  await captureLink(t('adminSites.blockPosters'), 'admin-block-posters');
  await pressButton(t('common.close'));
  await captureLink(/Bus stand toilet/, 'admin-site');
  const download = page.waitForEvent('download');
  await pressButton(t('adminSites.sharePoster'));
  const posterPage = await page.context().newPage();
  await posterPage.setContent(await readFile(await (await download).path(), 'utf8'));
  // The poster's Hindi needs a Devanagari system font, which phones have.
  await posterPage.pdf({ path: 'artifacts/screenshots/poster.pdf', preferCSSPageSize: true });
  await posterPage.close();
  await goBack();
  await goBack();

  await captureLink(t('admin.links.feedback'), 'admin-feedback');
  await goBack();
  await captureLink(t('admin.links.auditEntry'), 'admin-audit-log');
  await goBack();

  await captureLink(t('admin.links.scheme'), 'admin-schemes');
  await page.goto('/admin/schemes/household-latrine');
  await getControl('button', t('adminRules.add')).scrollIntoViewIfNeeded();
  await capture('admin-scheme-form');
  await captureLink(t('admin.form.editItem', { item: t('adminRules.rule', { number: 1 }) }), 'admin-scheme-rule');
});

defineTour('state administrator', async (app, capture) => {
  const { t, page, pressButton, getControl } = app;
  async function captureUrl(url: string, name: string) {
    await page.goto(url);
    await expect(getControl('button', t('common.back'))).toBeVisible();
    await waitUntilLoaded(app);
    await capture(name);
  }

  await app.signIn(TEST_LOGINS.smd);
  await captureUrl('/admin', 'admin-home');
  await captureUrl('/admin/readiness', 'admin-readiness-state');
  await captureUrl('/admin/areas', 'admin-areas');
  await captureUrl(`/admin/areas/${MOHI_GP_ID}`, 'admin-area-form');
  await pressButton(t('admin.form.archive'));
  await capture('admin-archive');
  await captureUrl('/admin/holidays', 'admin-holidays');
  await getControl('checkbox', t('admin.list.archived')).click();
  await waitUntilLoaded(app);
  await capture('admin-archive-empty');
  await pressButton(t('adminRecords.holiday.new'));
  await capture('admin-holiday-form');
  await page.goto(`/admin/projects/new?gpId=${MOHI_GP_ID}`);
  await pressButton(new RegExp(`^${t('adminFields.contractorId')}:`));
  await waitUntilLoaded(app);
  await capture('admin-project-contractor');
  await page.goto('/admin/events/new');
  await pressButton(new RegExp(`^${t('adminFields.time')}:`));
  await capture('admin-event-time');
  await captureUrl('/admin/checklist', 'admin-checklist');
  await pressButton(new RegExp(t('adminChecklist.questionCount', { count: 5 })));
  await capture('admin-checklist-section');
});
