import type { IconName } from '@/components/ui/Icon';

export const RECORD_ICONS = {
  scheme: 'hand-heart-outline',
  event: 'calendar-month-outline',
  contractor: 'account-hard-hat-outline',
  project: 'hammer-wrench',
  account: 'account-group-outline',
  site: 'qrcode',
  checklist: 'format-list-checks',
  holiday: 'calendar-remove-outline',
  area: 'map-outline',
  import: 'file-upload-outline',
  feedback: 'message-text-outline',
  auditEntry: 'history',
} as const satisfies Record<string, IconName>;
