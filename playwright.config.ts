import { defineConfig } from '@playwright/test';

import { launchOptions, PREVIEW_PORT, PREVIEW_URL } from './tests/e2e/support/browser';

export default defineConfig({
  outputDir: 'artifacts/playwright',
  reporter: 'list',
  // Every browser reads its camera image from one file.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { baseURL: PREVIEW_URL, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  webServer: {
    command: `sirv dev/browser/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
    url: PREVIEW_URL,
  },
  projects: [
    // wholeState.spec.ts needs a state's area file and camera photos, which are not in the repository.
    { name: 'e2e', testDir: 'tests/e2e', testIgnore: process.env.REAL_DATA_DIRECTORY ? [] : 'wholeState.spec.ts' },
    { name: 'screenshots', testDir: 'tests/screenshots' },
  ],
});
