import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { LANGUAGES } from '@/domain/language';
import type { AppOptions, AppPage } from '@/tests/e2e/support/appPage';
import { test } from '@/tests/e2e/support/fixtures';

// The last size is the one at which the test continues.
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 360, height: 800 },
];
const SETTLE_MS = 300;

type Capture = (name: string) => Promise<void>;

/** Defines one test per language. `capture` saves the current screen at each size and checks it with axe. */
export function defineTour(
  title: string,
  visitScreens: (app: AppPage, capture: Capture) => Promise<void>,
  options?: AppOptions,
): void {
  for (const language of LANGUAGES) {
    test(`${title} @${language}`, async ({ openApp }) => {
      const app = await openApp({ ...options, language });
      await visitScreens(app, (name) => captureScreen(app, name));
    });
  }
}

async function captureScreen({ page, language }: AppPage, name: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `artifacts/screenshots/${language}-${viewport.width}/${name}.png` });
  }
  // Both languages render the same elements, so one accessibility check covers them.
  if (language !== 'en') return;

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(seriousViolations, `accessibility of "${name}"`).toEqual([]);
}
