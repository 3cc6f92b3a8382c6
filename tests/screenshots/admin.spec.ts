import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { MOHI_GP_ID } from '@/dev/seed/sampleAreas';
import { TEST_LOGINS } from '@/dev/testLogins';
import { ADMIN_ROLES } from '@/domain/accounts/roles';

import { defineTour, scrollToTop } from './capture';

/** Matches a card that both administrators can open. A middle dot separates the details on most cards. */
const CARD_PATTERNS_BY_KIND = {
  scheme: / · /,
  event: / · /,
  contractor: / · /,
  project: / · /,
  holiday: /District fair|ज़िला मेला/,
  site: /Bus stand toilet/,
  account: /supervisor\./,
};

for (const role of ADMIN_ROLES) {
  defineTour(`admin console as ${role}`, async ({ t, signIn, pressButton }, capture) => {
    const goBack = () => pressButton(t('common.back'));
    async function captureLink(label: string | RegExp, name: string) {
      await pressButton(label);
      await capture(`${role}-admin-${name}`);
    }

    await signIn(TEST_LOGINS[role]);
    await captureLink(t('admin.title'), 'home');
    await captureLink(new RegExp(t('adminReadiness.title')), 'readiness');
    await goBack();

    for (const [kind, cardPattern] of Object.entries(CARD_PATTERNS_BY_KIND)) {
      await captureLink(t(`admin.links.${kind}`), `${kind}s`);
      await captureLink(t(kind === 'account' ? 'accounts.new' : `adminRecords.${kind}.new`), `${kind}-new`);
      await goBack();
      await captureLink(cardPattern, kind);
      if (kind === 'site') {
        await captureLink(t('adminRecords.site.edit'), 'site-edit');
        await goBack();
      }
      await goBack();
      await goBack();
    }

    for (const name of ['import', 'feedback', 'auditEntry']) {
      await captureLink(t(`admin.links.${name}`), name);
      await goBack();
    }
  });
}

defineTour('setting up a site', async ({ t, page, signIn, pressButton, getText }, capture) => {
  await signIn(TEST_LOGINS.ceo);
  await pressButton(t('admin.title'));
  await pressButton(new RegExp(t('adminReadiness.title')));
  await pressButton(t('adminReadiness.add.site'));
  await pressButton(t('location.useMyLocation'));
  await expect(getText(t('adminSites.position.found.title'))).toBeVisible();
  await pressButton(t('common.save'));
  await capture('admin-site-form-invalid');
  await pressButton(t('common.back'));
  await capture('admin-discard');
  await pressButton(t('common.discard'));
  await pressButton(t('common.back'));

  await pressButton(t('admin.links.site'));
  await pressButton(t('adminSites.blockPosters'));
  await capture('admin-block-posters');
  await pressButton(t('common.close'));
  await pressButton(CARD_PATTERNS_BY_KIND.site);
  const download = page.waitForEvent('download');
  await pressButton(t('adminSites.sharePoster'));
  const posterPage = await page.context().newPage();
  await posterPage.setContent(await readFile(await (await download).path(), 'utf8'));
  // The poster's Hindi needs a Devanagari system font, which phones have.
  await posterPage.pdf({ path: 'artifacts/pdf/poster.pdf', preferCSSPageSize: true });
  await posterPage.close();
});

defineTour('state-wide records and pickers', async ({ t, page, signIn, pressButton, getControl, getText }, capture) => {
  const goBack = () => pressButton(t('common.back'));
  await signIn(TEST_LOGINS.smd);
  await pressButton(t('admin.title'));
  await pressButton(t('admin.links.checklist'));
  await capture('admin-checklist');
  await pressButton(new RegExp(t('adminChecklist.questionCount', { count: 5 })));
  await capture('admin-checklist-section');
  await goBack();

  await pressButton(t('admin.links.area'));
  await capture('admin-areas');
  await getControl('checkbox', t('admin.list.archived')).click();
  await capture('admin-archive-empty');
  await pressButton(t('adminRecords.area.new'));
  await capture('admin-area-new');
  await page.goto(`/admin/areas/${MOHI_GP_ID}`);
  await expect(getControl('button', t('common.save'))).toBeVisible();
  await capture('admin-area');
  await pressButton(t('admin.form.archive'));
  await capture('admin-archive');

  await page.goto(`/admin/projects/new?gpId=${MOHI_GP_ID}`);
  await pressButton(new RegExp(`^${t('adminFields.contractorId')}:`));
  await capture('admin-project-contractor');
  await page.goto('/admin/events/new');
  await pressButton(new RegExp(`^${t('adminFields.time')}:`));
  await capture('admin-event-time');
  await page.goto('/admin/schemes/household-latrine');
  await scrollToTop(getText(t('adminFields.eligibilityRules')));
  await capture('admin-scheme-rules');
  await pressButton(t('admin.form.editItem', { item: t('adminRules.rule', { number: 1 }) }));
  await capture('admin-scheme-rule');
});
