import { t } from 'i18next';
import { z } from 'zod';

import type { Services } from '@/context/services';

const PREFERENCE_KEY = 'hasRequestedNotificationPermission';

/** Shows the system prompt once per phone. Callers pick a moment at which the user expects updates. */
export async function requestNotificationPermission({ device, preferences }: Services): Promise<void> {
  if (preferences.get(PREFERENCE_KEY, z.boolean())) return;
  await device.notifier.requestPermission(t('notifications.title'));
  await preferences.set(PREFERENCE_KEY, true);
}
