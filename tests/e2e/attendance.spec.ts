import { expect } from '@playwright/test';

import { createGpWithSite, readScans } from '@/tests/support/attendance';
import { createPosition } from '@/tests/support/requests';

import { test } from './support/fixtures';
import { setCameraQrCode } from './support/qrCamera';

test("a QR image of saveSite's payload is decoded through the camera and accepted", async ({ openApp }) => {
  const fixture = await createGpWithSite();
  await setCameraQrCode(fixture.site.qrPayload);
  const { t, signIn, openTab, getText } = await openApp({ coordinates: createPosition({ distanceM: 40 }) });
  await signIn(fixture.supervisor);

  await openTab(t('tabs.attendance'));

  await expect(getText(t('attendanceScanner.titles.accepted'))).toBeVisible();
  expect(await readScans(fixture)).toMatchObject([{ accepted: true, siteId: fixture.site.id, distanceM: 40 }]);
});
