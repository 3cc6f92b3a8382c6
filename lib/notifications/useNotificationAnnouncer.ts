import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/services';
import type { UserNotification } from '@/domain/notification';
import { logError } from '@/lib/logError';
import { useIdentity } from '@/lib/session/useIdentity';

import { claimUnannouncedNotifications } from './announcements';
import { useStoredNotifications } from './useNotifications';

const BANNER_DURATION_MS = 6000;

interface NotificationAnnouncer {
  banner: UserNotification | null;
  dismissBanner(): void;
}

/** Announces each new notification once: as a banner in the foreground, and as a system notification otherwise. */
export function useNotificationAnnouncer(): NotificationAnnouncer {
  const { connection, device, preferences } = useServices();
  const { ownerId } = useIdentity();
  const { data, status } = useStoredNotifications();
  const [banner, setBanner] = useState<UserNotification | null>(null);
  const hasLoadedBacklog = useRef(false);

  useEffect(() => {
    if (!data || status !== 'live') return;
    // What arrived while the app was closed shows as the bell's count, not as a banner over the first screen.
    const isBacklog = !hasLoadedBacklog.current;
    hasLoadedBacklog.current = true;

    async function announceNotifications(notifications: UserNotification[]): Promise<void> {
      for (const notification of await claimUnannouncedNotifications(preferences, ownerId, notifications)) {
        if (!connection.store.getState().isForeground) await device.notifier.show(notification);
        else if (!isBacklog) setBanner(notification);
      }
    }
    announceNotifications(data).catch(logError);
  }, [connection, device, preferences, ownerId, data, status]);

  useEffect(() => {
    if (!banner) return;
    const timer = setTimeout(() => setBanner(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  return { banner, dismissBanner: () => setBanner(null) };
}
