import type { IconName } from '@/components/ui/Icon';
import type { StatusAppearance } from '@/components/ui/StatusChip';
import type { RejectionReason } from '@/domain/attendance/attendance';
import type { DayStatus } from '@/domain/attendance/dayStatus';

export const DAY_APPEARANCES: Record<DayStatus, StatusAppearance> = {
  present: { tone: 'success', icon: 'check-circle' },
  absent: { tone: 'danger', icon: 'close-circle' },
  pending: { tone: 'pending', icon: 'clock' },
  dayOff: { tone: 'neutral', icon: 'minus-circle' },
  notMarked: { tone: 'warning', icon: 'clock-outline' },
  notPosted: { tone: 'neutral', icon: 'account-off-outline' },
};

const REJECTION_ICONS: Record<RejectionReason, IconName> = {
  badCode: 'qrcode-remove',
  tooFar: 'map-marker-distance',
  locationOff: 'map-marker-off-outline',
  alreadyMarked: 'check-all',
  wrongArea: 'map-marker-question-outline',
  lowAccuracy: 'crosshairs-question',
  mockLocation: 'map-marker-alert-outline',
  invalidTime: 'clock-alert-outline',
};

export function getRejectionAppearance(reason: RejectionReason): StatusAppearance {
  return { tone: reason === 'alreadyMarked' ? 'info' : 'danger', icon: REJECTION_ICONS[reason] };
}
