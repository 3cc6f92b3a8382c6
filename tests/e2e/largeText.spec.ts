import { expect } from '@playwright/test';

import { fileComplaint } from '@/tests/support/complaints';
import { createCitizen } from '@/tests/support/users';

import { test } from './support/fixtures';
import { createRemoteGp } from './support/remoteGp';

const LONG_LABEL = 'कूड़ा संग्रहण की शिकायतें';

/** Runs in the page. A browser has no font scale setting that reaches sizes given in pixels. */
function doubleFontSize(elements: HTMLElement[]): void {
  for (const element of elements) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    Object.assign(element.style, { fontSize: `calc(2 * ${fontSize})`, lineHeight: `calc(2 * ${lineHeight})` });
  }
}

/** Runs in the page. */
function checkClipping(elements: HTMLElement[]): boolean[] {
  return elements.map((element) => {
    const { left, right, bottom } = element.getBoundingClientRect();
    const overflowsItself =
      element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 4;
    return (
      overflowsItself || left < 0 || right > innerWidth || bottom > element.parentElement.getBoundingClientRect().bottom
    );
  });
}

test('F22: a long Hindi label is not clipped in a button, chip or tab at 320 dp and 200% text', async ({ openApp }) => {
  const fixture = await createRemoteGp();
  const { page, continueAsCitizen } = await openApp(fixture);
  await fileComplaint(fixture, { citizen: createCitizen(await continueAsCitizen()) });
  await page.route('**/index-*.js', async (route) => {
    const bundle = await (await route.fetch()).text();
    const body = bundle.replace(/['"](New complaint|Submitted|Complaints)['"]/g, `'${LONG_LABEL}'`);
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });
  await page.setViewportSize({ width: 320, height: 640 });
  await page.reload();
  const labels = page.getByText(LONG_LABEL);
  await expect(labels).toHaveCount(3);

  await labels.evaluateAll(doubleFontSize);

  expect(await labels.evaluateAll(checkClipping)).toEqual([false, false, false]);
});
