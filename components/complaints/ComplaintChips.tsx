import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/StatusChip';
import { DeliveryChip } from '@/components/uploads/DeliveryChip';
import type { Complaint, ComplaintStatus } from '@/domain/complaints/complaint';
import { FLAG_REOPEN_COUNT, isOverdue, needsAttention } from '@/domain/complaints/deadlines';
import { ESCALATION_STEPS } from '@/domain/complaints/escalation';
import { countCalendarDays } from '@/domain/time';
import type { ComplaintView } from '@/lib/complaints/complaintView';

import { STATUS_APPEARANCES } from './appearance';

export function ComplaintStatusChip({ status }: { status: ComplaintStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusChip {...STATUS_APPEARANCES[status]} label={t(`complaintStatus.${status}`)} />;
}

/** The status, and whether the server has it yet. */
export function ProgressChips({ complaint }: { complaint: ComplaintView }): ReactElement {
  const { status, submissionStatus, hasPendingChange } = complaint;
  if (submissionStatus !== 'sent' && status === 'submitted') return <DeliveryChip status={submissionStatus} />;
  return (
    <>
      <ComplaintStatusChip status={status} />
      {hasPendingChange && <DeliveryChip status="pending" />}
    </>
  );
}

export function DueChip({ complaint }: { complaint: Complaint }): ReactElement {
  const { t } = useTranslation();
  const now = new Date();
  const dayCount = Math.abs(countCalendarDays(now, complaint.dueAt));

  if (isOverdue(complaint, now)) {
    const label = dayCount === 0 ? t('complaints.overdue') : t('complaints.overdueDays', { count: dayCount });
    return <StatusChip tone="danger" icon="clock-alert-outline" label={label} />;
  }
  const label = dayCount === 0 ? t('complaints.dueToday') : t('complaints.dueInDays', { count: dayCount });
  return <StatusChip tone="neutral" icon="clock-outline" label={label} />;
}

/** What an officer should notice about a complaint. */
export function AlertChips({ complaint }: { complaint: Complaint }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {isOverdue(complaint, new Date()) && <DueChip complaint={complaint} />}
      {complaint.isFlagged && complaint.reopenCount >= FLAG_REOPEN_COUNT && (
        <StatusChip tone="danger" icon="flag" label={t('complaints.flagged', { count: complaint.reopenCount })} />
      )}
      {needsAttention(complaint) && <EscalationChips complaint={complaint} />}
    </>
  );
}

function EscalationChips({ complaint }: { complaint: Complaint }): ReactElement {
  const { t } = useTranslation();
  const role = ESCALATION_STEPS.find(({ level }) => level === complaint.escalationLevel)?.role;
  // A complaint is flagged before its third reopening only when its GP has no VDO.
  const hasNoVdo = complaint.isFlagged && complaint.reopenCount < FLAG_REOPEN_COUNT;

  return (
    <>
      {hasNoVdo && <StatusChip tone="warning" icon="account-off-outline" label={t('escalation.noVdo')} />}
      {(role === 'bdo' || role === 'ceo') && (
        <StatusChip tone="warning" icon="chevron-double-up" label={t(`escalation.${role}`)} />
      )}
    </>
  );
}

export function ProofChip({ complaint }: { complaint: Complaint }): ReactElement | null {
  const { t } = useTranslation();
  if (!complaint.resolvedAt || !complaint.proofFlag) return null;
  return <StatusChip tone="warning" icon="map-marker-alert-outline" label={t('proof.check')} />;
}
