import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/context/services';
import { logError } from '@/lib/logError';

/** Shown while the phone does not let the app raise system notifications. */
export function BlockedNotificationsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { connection, device } = useServices();
  const isForeground = useStore(connection.store, (state) => state.isForeground);
  const [hasPermission, setHasPermission] = useState(true);

  useEffect(() => {
    if (isForeground) device.notifier.hasPermission().then(setHasPermission, logError);
  }, [device, isForeground]);

  async function requestPermission(): Promise<void> {
    await device.notifier.requestPermission(t('notifications.title'));
    // After an earlier refusal the system shows no prompt, and only Settings can grant it.
    if (await device.notifier.hasPermission()) setHasPermission(true);
    else await device.openSettings();
  }

  if (hasPermission) return null;
  return (
    <Notice
      tone="pending"
      icon="bell-off-outline"
      title={t('notifications.blockedTitle')}
      message={t('notifications.blockedMessage')}
      onPress={() => requestPermission().catch(logError)}
    />
  );
}
