import { getDocsFromServer, limit, query, where } from 'firebase/firestore';

import type { Services } from '@/context/services';
import { notificationSchema } from '@/domain/notification';

import { applyTimeout } from './api/timeout';
import { claimUnannounced, getAnnouncedUntil } from './notifications/announcements';
import { createNotificationsQuery, NOTIFICATION_PAGE_SIZE } from './notifications/notificationsQuery';
import { getIdentity } from './session/identity';

/** Sends queued work, then raises a system notification for each message that the user has not been shown. */
export async function runBackgroundSync(services: Services): Promise<void> {
  const { device, preferences, queue, session } = services;
  await services.start();
  await queue.flush();

  const identity = getIdentity(session.store.getState());
  if (!identity?.uid) return;

  const { firestore } = session.getBackend(identity.ownerId);
  // Most runs find nothing new, and this filter makes such a run cost one document read.
  const latestQuery = query(
    createNotificationsQuery(firestore, identity.uid),
    where('createdAt', '>=', getAnnouncedUntil(preferences, identity.ownerId)),
    limit(NOTIFICATION_PAGE_SIZE),
  );
  const snapshot = await applyTimeout(getDocsFromServer(latestQuery));
  const notifications = snapshot.docs.map((document) => notificationSchema.parse(document.data()));

  for (const notification of await claimUnannounced(preferences, identity.ownerId, notifications)) {
    await device.notifier.show(notification);
  }
}
