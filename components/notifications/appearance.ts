import { STATUS_APPEARANCES } from '@/components/complaints/appearance';
import type { StatusAppearance } from '@/components/ui/StatusChip';

const ALERT_APPEARANCE: StatusAppearance = { tone: 'danger', icon: 'flag' };

const APPEARANCES_BY_KIND: Record<string, StatusAppearance> = {
  complaintSubmitted: { tone: 'info', icon: 'camera-outline' },
  complaintVerified: STATUS_APPEARANCES.verified,
  complaintRejected: STATUS_APPEARANCES.rejected,
  complaintAssigned: STATUS_APPEARANCES.assigned,
  complaintResolved: STATUS_APPEARANCES.resolved,
  complaintReopened: STATUS_APPEARANCES.reopened,
  complaintOverdue: { tone: 'danger', icon: 'clock-alert-outline' },
  complaintEscalated: ALERT_APPEARANCE,
  complaintFlagged: ALERT_APPEARANCE,
  complaintWithoutVdo: ALERT_APPEARANCE,
  workAssigned: STATUS_APPEARANCES.inProgress,
  workReassigned: { tone: 'neutral', icon: 'account-switch-outline' },
  workReturned: { tone: 'warning', icon: 'account-switch-outline' },
  proofFlagged: { tone: 'warning', icon: 'map-marker-alert-outline' },
  supportedComplaintChanged: { tone: 'info', icon: 'home-group' },
  attendanceVoided: { tone: 'danger', icon: 'calendar-remove-outline' },
  eventPublished: { tone: 'verified', icon: 'calendar-star' },
  eventChanged: { tone: 'warning', icon: 'calendar-edit' },
  eventMoved: { tone: 'warning', icon: 'calendar-edit' },
  eventCancelled: { tone: 'danger', icon: 'calendar-remove-outline' },
};

/** A newer server can send a `kind` that this build lacks. */
export function getNotificationAppearance(kind: string): StatusAppearance {
  return APPEARANCES_BY_KIND[kind] ?? { tone: 'neutral', icon: 'bell-outline' };
}
