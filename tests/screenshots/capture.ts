import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

import { LANGUAGES } from '@/domain/language';
import { readSessionValue, type AppOptions, type AppPage } from '@/tests/e2e/support/appPage';
import { test } from '@/tests/e2e/support/fixtures';

import { recordCapture } from './routeCoverage';

// The last size is the one at which the test continues.
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 360, height: 800 },
];
const SETTLE_MS = 300;

/** Waits until no skeleton is shown, unless `isLoading` is set. */
export type Capture = (name: string, options?: { isLoading: boolean }) => Promise<void>;

/** Defines one test per language. `capture` saves the current screen at each size and checks it with axe. */
export function defineTour(
  title: string,
  visitScreens: (app: AppPage, capture: Capture) => Promise<void>,
  options?: AppOptions,
): void {
  for (const language of LANGUAGES) {
    test(`${title} @${language}`, async ({ openApp }) => {
      const app = await openApp({ ...options, language });
      await visitScreens(app, async (name, { isLoading } = { isLoading: false }) => {
        await expect(app.getControl('progressbar', app.t('common.loading'))).toBeVisible({ visible: isLoading });
        await captureScreen(app, name);
      });
    });
  }
}

/** Scrolls `locator` to the top of its list, with room for the padding of its card. */
export function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => {
    element.style.scrollMarginTop = '28px';
    element.scrollIntoView();
  });
}

async function readViewer(page: Page) {
  const official = await readSessionValue(page, 'official');
  if (official) return official.role;
  return (await readSessionValue(page, 'citizenLocation')) ? 'citizen' : 'signedOut';
}

async function captureScreen({ page, language }: AppPage, name: string): Promise<void> {
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `artifacts/screenshots/${language}-${viewport.width}/${name}.png` });
  }
  recordCapture(language, await readViewer(page), new URL(page.url()).pathname);

  // Both languages render the same elements, so one accessibility check covers them.
  if (language !== 'en') return;

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(seriousViolations, `accessibility of "${name}"`).toEqual([]);
}
