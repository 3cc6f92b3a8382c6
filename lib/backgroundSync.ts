import { getDocsFromServer, limit, query, where } from 'firebase/firestore';

import type { Services } from '@/context/services';
import type { Identity } from '@/context/session';
import { notificationSchema, type UserNotification } from '@/domain/notification';

import { applyTimeout } from './api/timeout';
import { claimUnannouncedNotifications, getAnnouncedUntil } from './notifications/announcements';
import { createNotificationsQuery, NOTIFICATION_PAGE_SIZE } from './notifications/notificationsQuery';
import { getIdentity } from './session/identity';

/** Sends queued work, and raises a system notification for each message that the user has not been shown. */
export async function runBackgroundSync(services: Services): Promise<void> {
  await services.start();
  // Uploads on a weak link can take all of the task's time, so notifications do not wait for them.
  const flush = services.queue.flush();
  await showNewNotifications(services).finally(() => flush);
}

async function showNewNotifications(services: Services): Promise<void> {
  const { connection, device, preferences, session } = services;
  const identity = getIdentity(session.store.getState());
  if (!identity?.uid) return;

  const notifications = await fetchLatestNotifications(services, identity).catch(() => {
    // A process that was suspended can hold a dead stream.
    connection.restart();
    return fetchLatestNotifications(services, identity);
  });
  for (const notification of await claimUnannouncedNotifications(preferences, identity.ownerId, notifications)) {
    await device.notifier.show(notification);
  }
}

async function fetchLatestNotifications(
  { preferences, session }: Services,
  { ownerId, uid }: Identity,
): Promise<UserNotification[]> {
  // Most runs find nothing new, and this filter makes such a run cost one document read.
  const latestQuery = query(
    createNotificationsQuery(session.getBackend(ownerId).firestore, uid),
    where('createdAt', '>=', getAnnouncedUntil(preferences, ownerId)),
    limit(NOTIFICATION_PAGE_SIZE),
  );
  const snapshot = await applyTimeout(getDocsFromServer(latestQuery));
  return snapshot.docs.map((document) => notificationSchema.parse(document.data()));
}
