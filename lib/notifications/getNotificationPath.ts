import type { NotificationData } from '@/domain/notification';

/** Returns the route of the record that a notification is about. */
export function getNotificationPath({ complaintId, eventId }: NotificationData): string {
  if (complaintId) return `/complaints/${complaintId}`;
  if (eventId) return `/citizen/event/${eventId}`;
  return '/notifications';
}
