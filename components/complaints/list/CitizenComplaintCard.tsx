import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OPEN_STATUSES } from '@/domain/complaints/complaint';
import { isOverdue } from '@/domain/complaints/deadlines';
import type { ComplaintView } from '@/lib/complaints/complaintView';
import { useFormat } from '@/lib/i18n/useFormat';

import { DueChip, ProgressChips } from '../ComplaintChips';
import { ComplaintCard } from './ComplaintCard';
import { StepBar } from './StepBar';

export function CitizenComplaintCard({ complaint }: { complaint: ComplaintView }): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatDate } = useFormat();
  const isSent = complaint.submissionStatus === 'sent';
  const isLate = isSent && isOverdue(complaint, new Date());

  function getCaption(): string {
    if (!isSent) return t('complaints.savedOnPhone', { age: formatAge(complaint.createdAt) });
    if (complaint.status === 'resolved') return t('complaints.askIfFixed');
    if (OPEN_STATUSES.includes(complaint.status) && !isLate)
      return t('complaints.dueBy', { date: formatDate(complaint.dueAt) });
    return complaint.rejectReason ?? formatAge(complaint.createdAt);
  }

  const chips = (
    <>
      <ProgressChips complaint={complaint} />
      {isLate && <DueChip complaint={complaint} />}
    </>
  );
  return (
    <ComplaintCard complaint={complaint} caption={getCaption()} chips={chips}>
      <StepBar status={isSent ? complaint.status : null} />
    </ComplaintCard>
  );
}
