import { notificationSchema, type UserNotification } from '@/domain/notification';
import { useCachedList, type CachedListQuery } from '@/lib/cache/useCachedList';
import { selectUnconfirmedItems, useEnqueue, useQueueItems } from '@/lib/queue/useQueue';
import { useIdentity } from '@/lib/session/useIdentity';

import { createNotificationsQuery, NOTIFICATION_PAGE_SIZE } from './notificationsQuery';

interface Notifications extends CachedListQuery<UserNotification> {
  unread: UserNotification[];
}

export function useStoredNotifications(): CachedListQuery<UserNotification> {
  const { uid } = useIdentity();
  return useCachedList({
    key: 'notifications',
    itemSchema: notificationSchema,
    pageSize: NOTIFICATION_PAGE_SIZE,
    createQuery: (firestore) => createNotificationsQuery(firestore, uid),
  });
}

/** The current identity's notifications, with queued read marks applied. */
export function useNotifications(): Notifications {
  const stored = useStoredNotifications();
  const readMarks = selectUnconfirmedItems(useQueueItems(), 'markNotificationsRead', stored.updatedAt);

  const data = stored.data?.map((notification) => {
    const mark = readMarks.find(({ operation }) => operation.payload.notificationIds.includes(notification.id));
    return mark ? { ...notification, readAt: mark.capturedAt } : notification;
  });

  return {
    ...stored,
    data,
    unread: data?.filter((notification) => notification.readAt === null) ?? [],
  };
}

export function useMarkRead(): (notifications: UserNotification[]) => Promise<unknown> {
  const enqueue = useEnqueue();
  return (notifications) =>
    enqueue({ name: 'markNotificationsRead', payload: { notificationIds: notifications.map(({ id }) => id) } });
}
