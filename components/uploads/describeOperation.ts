import { t } from 'i18next';

import type { IconName } from '@/components/ui/Icon';
import { formatComplaintNumber } from '@/domain/complaints/complaintNumber';
import type { Operation, OperationName } from '@/domain/queue/operation';

export const OPERATION_ICONS: Record<OperationName, IconName> = {
  registerCitizen: 'map-marker-outline',
  updateProfile: 'account-outline',
  markNotificationsRead: 'bell-check-outline',
  submitComplaint: 'camera-outline',
  transitionComplaint: 'clipboard-edit-outline',
  supportComplaint: 'home-group',
  recordAttendance: 'qrcode-scan',
  voidAttendance: 'calendar-remove-outline',
  submitInspection: 'clipboard-check-outline',
  setSchemeSaved: 'star-outline',
  submitFeedback: 'message-text-outline',
};

/** Returns what the user entered, one line each, so that they can recognise a queued write and redo a failed one. */
export function describeOperation(operation: Operation): (string | null | undefined)[] {
  switch (operation.name) {
    case 'submitComplaint':
      return [t(`complaintTypes.${operation.payload.type}`), operation.payload.note];
    case 'transitionComplaint': {
      const { payload, display } = operation;
      return [
        `${t(`complaintTypes.${display.type}`)} → ${t(`complaintStatus.${payload.toStatus}`)}`,
        display.number && t('complaints.number', { number: formatComplaintNumber(display.number) }),
        display.assigneeName,
        payload.note,
      ];
    }
    case 'supportComplaint':
      return [t(`complaintTypes.${operation.display.type}`)];
    case 'recordAttendance':
      return [operation.display.siteName];
    case 'voidAttendance':
      return [operation.display.userName, operation.payload.reason];
    case 'submitInspection':
      return [operation.display.siteName, operation.payload.remarks];
    case 'submitFeedback':
      return [operation.payload.text];
    default:
      return [];
  }
}
