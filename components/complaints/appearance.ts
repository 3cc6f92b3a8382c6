import type { IconName } from '@/components/ui/Icon';
import type { StatusAppearance } from '@/components/ui/StatusChip';
import type { ComplaintStatus, ComplaintType } from '@/domain/complaints/complaint';

export const TYPE_ICONS: Record<ComplaintType, IconName> = {
  doorToDoor: 'truck-outline',
  sweeping: 'broom',
  drainage: 'waves',
  csc: 'storefront-outline',
  rrcDump: 'recycle',
};

export const STATUS_APPEARANCES: Record<ComplaintStatus, StatusAppearance> = {
  submitted: { tone: 'neutral', icon: 'send-outline' },
  verified: { tone: 'verified', icon: 'shield-check-outline' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
  assigned: { tone: 'info', icon: 'account-arrow-right-outline' },
  inProgress: { tone: 'info', icon: 'progress-wrench' },
  resolved: { tone: 'success', icon: 'check-circle-outline' },
  reopened: { tone: 'warning', icon: 'restore' },
  closed: { tone: 'neutral', icon: 'check-all' },
  withdrawn: { tone: 'neutral', icon: 'undo-variant' },
};
