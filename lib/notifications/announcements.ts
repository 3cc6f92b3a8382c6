import { z } from 'zod';

import type { RecordStore } from '@/context/offline';
import { notificationSchema, type UserNotification } from '@/domain/notification';

import { NOTIFICATION_PAGE_SIZE } from './notificationsQuery';

const RETAINED_ANNOUNCEMENT_COUNT = 2 * NOTIFICATION_PAGE_SIZE;

/** Newest first. */
const announcementsSchema = z.array(notificationSchema.pick({ id: true, createdAt: true }));
type Announcements = z.infer<typeof announcementsSchema>;

// The listener and the background task can run at the same moment, so claims run one after another.
let lastClaim: Promise<unknown> = Promise.resolve();

function readAnnouncements(preferences: RecordStore, ownerId: string): Announcements {
  return preferences.get(`${ownerId}/announcements`, announcementsSchema) ?? [];
}

/** Returns the `createdAt` of the newest notification that the phone has seen, or an empty string. */
export function getAnnouncedUntil(preferences: RecordStore, ownerId: string): string {
  return readAnnouncements(preferences, ownerId)[0]?.createdAt ?? '';
}

/** Resolves to the unread `notifications` that no earlier call returned, oldest first. */
export function claimUnannouncedNotifications(
  preferences: RecordStore,
  ownerId: string,
  notifications: UserNotification[],
): Promise<UserNotification[]> {
  async function claimNotifications(): Promise<UserNotification[]> {
    const announced = readAnnouncements(preferences, ownerId);
    const unannounced = notifications.filter(({ id }) => !announced.some((announcement) => announcement.id === id));
    if (unannounced.length === 0) return [];

    const announcements = announcementsSchema.parse([...unannounced, ...announced]);
    await preferences.set(`${ownerId}/announcements`, announcements.slice(0, RETAINED_ANNOUNCEMENT_COUNT));
    return unannounced.filter((notification) => notification.readAt === null).reverse();
  }

  const claim = lastClaim.then(claimNotifications, claimNotifications);
  lastClaim = claim;
  return claim;
}
