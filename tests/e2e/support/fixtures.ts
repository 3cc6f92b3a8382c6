import { expect, test as baseTest } from '@playwright/test';

import { renderPicture } from '@/dev/seed/pictures/renderPicture';
import { seedEmulators } from '@/dev/seed/seedEmulators';
import { sharedContext } from '@/tests/support/context';

import { openAppPage, type AppOptions, type AppPage } from './appPage';
import { setCameraImage } from './browser';

/** Each test starts on seeded emulators, and fails if any app that it opens logs an error. */
export const test = baseTest.extend<{ openApp: (options?: AppOptions) => Promise<AppPage> }>({
  async openApp({ browser }, provideFixture) {
    await seedEmulators(sharedContext);
    setCameraImage(await renderPicture('drainage', 'dirty'));
    const apps: AppPage[] = [];

    await provideFixture(async (options) => {
      const app = await openAppPage(browser, options);
      apps.push(app);
      return app;
    });

    const errors = apps.flatMap((app) => app.errors);
    for (const { page } of apps) {
      // Closing a context fires no pagehide event, on which the preview removes its Firestore listeners.
      await page.context().setOffline(false);
      await page.goto('about:blank');
      await page.context().close();
    }
    expect(errors).toEqual([]);
  },
});
