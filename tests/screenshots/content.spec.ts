import { expect } from '@playwright/test';

import { renderPicture } from '@/dev/seed/pictures/renderPicture';
import { SAMPLE_CONTRACTORS, SAMPLE_PROJECTS } from '@/dev/seed/sampleContractors';
import { SAMPLE_EVENTS } from '@/dev/seed/sampleEvents';
import { TEST_LOGINS } from '@/dev/testLogins';
import { SANITATION_SCHEMES } from '@/functions/src/schemes/sanitationSchemes';

import { defineTour, scrollToTop } from './capture';

/** Dabok, in the sample district that has no events or contractors. */
const EMPTY_GP_COORDINATES = { lat: 24.62, lng: 73.88 };

defineTour('schemes', async (app, capture) => {
  const { t, language, pressButton, getControl, getText, fillField, openTab } = app;
  const title = SANITATION_SCHEMES[0].title[language];
  await app.continueAsCitizen();
  await openTab(t('tabs.schemes'));
  await pressButton(t('schemes.star', { title }));
  await capture('schemes');

  await getText(t('schemes.hintTitle')).click();
  for (const answer of ['landlessLabourer', 'obc', 'upTo15000']) {
    await getControl('checkbox', t(`eligibilityAnswers.${answer}`)).click();
  }
  await capture('schemes-eligibility');
  await pressButton(t('common.save'));
  await getControl('checkbox', t('schemes.eligibleForMe')).click();
  await expect(getText(t('eligibility.saved'))).toBeHidden();
  await capture('schemes-eligible');

  await openTab(new RegExp(t('schemes.saved')));
  await capture('schemes-saved');
  await pressButton(t('schemes.searchTitle'));
  await fillField(t('schemes.searchLabel'), 'शौचालय');
  await capture('schemes-search');
  await getText(title).click();
  await capture('scheme');
  await scrollToTop(getText(t('schemes.whoCanApply')));
  await capture('scheme-conditions');
  await scrollToTop(getText(t('schemes.howToApply')));
  await capture('scheme-application');
});

defineTour('events, contractors and profile', async (app, capture) => {
  const { t, page, language, pressButton, getControl, getText, openTab } = app;
  const eventTitle = SAMPLE_EVENTS[0].title[language];
  await app.continueAsCitizen();
  await openTab(t('tabs.events'));
  await expect(getText(eventTitle)).toBeVisible();
  await capture('events');
  await getText(eventTitle).click();
  await capture('event');
  await pressButton(t('common.back'));

  await openTab(t('tabs.contractors'));
  await expect(getText(SAMPLE_CONTRACTORS[0].name)).toBeVisible();
  await capture('citizen-contractors');

  await openTab(t('tabs.profile'));
  await capture('profile');

  await getText(t('feedback.title')).click();
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(t('feedback.addScreenshot'));
  const buffer = await renderPicture('sweeping', 'clean');
  await (await fileChooser).setFiles({ name: 'screenshot.jpg', mimeType: 'image/jpeg', buffer });
  await expect(getControl('button', t('feedback.removeScreenshot'))).toBeVisible();
  await pressButton(t('common.submit'));
  await capture('feedback-invalid');
});

defineTour(
  'a GP without content',
  async ({ t, continueAsCitizen, getText, openTab }, capture) => {
    await continueAsCitizen();
    await openTab(t('tabs.events'));
    await expect(getText(t('events.emptyTitle'))).toBeVisible();
    await capture('events-empty');
    await openTab(t('tabs.contractors'));
    await expect(getText(t('contractors.emptyTitle'))).toBeVisible();
    await capture('citizen-contractors-empty');
  },
  { coordinates: EMPTY_GP_COORDINATES },
);

defineTour('CEO contractors', async (app, capture) => {
  const { t, language, getControl, getText, openTab } = app;
  const [overdueProject, completedProject] = SAMPLE_PROJECTS;
  await app.signIn(TEST_LOGINS.ceo);
  await openTab(t('tabs.contractors'));
  await expect(getText(SAMPLE_CONTRACTORS[0].name)).toBeVisible();
  await capture('ceo-contractors');

  await getControl('radio', t('contractors.overdueWork')).click();
  await expect(getText(overdueProject.title[language])).toBeVisible();
  await capture('ceo-overdue-work');
  await getText(overdueProject.title[language]).click();
  await expect(getText(completedProject.title[language])).toBeVisible();
  await capture('ceo-contractor');
});
