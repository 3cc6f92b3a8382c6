import type { NotificationData } from '@/domain/notification';

/** Returns the route of the record that a notification is about. */
export function getNotificationPath({ kind, complaintId, supportedComplaintId, eventId }: NotificationData): string {
  if (complaintId) return `/complaints/${complaintId}`;
  if (supportedComplaintId) return `/citizen/supported/${supportedComplaintId}`;
  if (eventId) return `/citizen/event/${eventId}`;
  if (kind === 'attendanceVoided') return '/supervisor/history/calendar';
  return '/notifications';
}
