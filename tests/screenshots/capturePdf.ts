import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import type { AppPage } from '@/tests/e2e/support/appPage';

const FONT_PATH = 'node_modules/@expo-google-fonts/mukta/400Regular/Mukta_400Regular.ttf';

/** Presses "Share as PDF" and prints the HTML that a phone would render to artifacts/pdf/. */
export async function capturePdf({ page, language, t, pressButton }: AppPage, name: string): Promise<void> {
  const outputPath = `artifacts/pdf/${name}-${language}`;
  const download = page.waitForEvent('download');
  await pressButton(t('reportPdf.share'));
  await (await download).saveAs(`${outputPath}.html`);

  const printPage = await page.context().newPage();
  await printPage.setContent(readFileSync(`${outputPath}.html`, 'utf8'));
  // Every phone has a Devanagari font, but a build machine may not.
  await printPage.evaluate(
    async (fontBase64) => {
      const bytes = Uint8Array.from(atob(fontBase64), (character) => character.charCodeAt(0));
      document.fonts.add(await new FontFace('Kohinoor Devanagari', bytes).load());
    },
    readFileSync(FONT_PATH, 'base64'),
  );

  expect(await printPage.evaluate(() => [...document.images].filter((image) => image.naturalWidth === 0).length)).toBe(
    0,
  );
  await printPage.pdf({ path: `${outputPath}.pdf`, preferCSSPageSize: true });
  await printPage.close();
}
