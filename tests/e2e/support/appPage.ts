import { expect, type Browser, type Locator, type Page } from '@playwright/test';
import { createInstance } from 'i18next';

import { MOHI_COORDINATES } from '@/dev/seed/sampleAreas';
import { TEST_PASSWORD } from '@/dev/testLogins';
import type { Language } from '@/domain/language';
import type { Coordinates } from '@/domain/position';
import { strings } from '@/locales';

import { PREVIEW_URL } from './browser';

export interface AppOptions {
  language?: Language;
  coordinates?: Coordinates;
  permissions?: string[];
}

export type AppPage = Awaited<ReturnType<typeof openAppPage>>;

/** Opens a fresh install of the app, as on a phone of its own, at the Welcome screen. */
export async function openAppPage(browser: Browser, options: AppOptions = {}) {
  const {
    language = 'en',
    coordinates = MOHI_COORDINATES,
    permissions = ['camera', 'microphone', 'geolocation'],
  } = options;
  const context = await browser.newContext({
    baseURL: PREVIEW_URL,
    viewport: { width: 360, height: 800 },
    geolocation: { latitude: coordinates.lat, longitude: coordinates.lng, accuracy: 8 },
    permissions,
  });
  const page = await context.newPage();
  const errors = collectErrors(page);
  const t = await createInstance().init({
    lng: language,
    resources: { [language]: { translation: strings[language] } },
    interpolation: { escapeValue: false },
  });

  const getControl = (role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator =>
    page.getByRole(role, { name, exact: true }).first();
  const pressButton = (name: string | RegExp) => getControl('button', name).click();
  const fillField = (label: string, text: string) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);

  await page.goto('/');
  if (language === 'en') await pressButton('English');

  return {
    page,
    language,
    errors,
    /** The app's own strings, so that one test can run in either language. */
    t,
    getControl,
    pressButton,
    fillField,
    getText: (text: string | RegExp) => page.getByText(text, { exact: true }).filter({ visible: true }).first(),
    openTab: (name: string | RegExp) => getControl('tab', name).click(),

    async takePhoto(): Promise<void> {
      // In a browser the camera reports that it is ready before its first frame, which would give a black photo.
      await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0.2);
      await pressButton(t('media.takePhoto'));
    },

    /** Registers in the nearest GP and resolves to the citizen's uid. */
    async continueAsCitizen(): Promise<string> {
      await pressButton(t('welcome.continueAsCitizen'));
      await pressButton(t('location.useMyLocation'));
      const registration = page.waitForResponse('**/registerCitizen');
      await pressButton(t('common.continue'));
      await registration;
      return readSessionValue(page, 'citizenUid');
    },

    async signIn({ officialId, password = TEST_PASSWORD }: { officialId: string; password?: string }): Promise<void> {
      await pressButton(t('login.title'));
      await fillField(t('login.officialId'), officialId);
      await fillField(t('login.password'), password);
      await pressButton(t('login.signIn'));
      await expect(getControl('button', t('account.title'))).toBeVisible();
    },
  };
}

export function readSessionValue(page: Page, key: string) {
  return page.evaluate(
    (storageKey) => JSON.parse(localStorage.getItem(storageKey) ?? '{}').value,
    `ujla-gaon/session/${key}`,
  );
}

function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    // Chromium and the Firestore SDK log each request that fails while a test holds the page offline.
    const isOfflineReport = /ERR_INTERNET_DISCONNECTED|Could not reach Cloud Firestore/.test(message.text());
    if (message.type() === 'error' && !isOfflineReport) errors.push(`${message.text()} (${message.location().url})`);
  });
  return errors;
}
