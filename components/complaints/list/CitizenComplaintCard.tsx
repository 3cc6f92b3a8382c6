import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '@/context/services';
import { OPEN_STATUSES } from '@/domain/complaints/complaint';
import { isOverdue } from '@/domain/complaints/deadlines';
import type { ComplaintView } from '@/lib/complaints/complaintView';
import { useFormat } from '@/lib/i18n/useFormat';

import { DueChip, ProgressChips } from '../ComplaintChips';
import { ComplaintCard } from './ComplaintCard';
import { StepBar } from './StepBar';

// Views are rebuilt on each change of the queue or the list, so they are compared by value.
export const CitizenComplaintCard = memo(
  UnmemoizedCard,
  (previous, next) => JSON.stringify(previous) === JSON.stringify(next),
);

function UnmemoizedCard({ complaint }: { complaint: ComplaintView }): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatDate } = useFormat();
  // Renders again when the app returns to the foreground, which renews the age and the overdue state.
  useStore(useServices().connection.store, (state) => state.isForeground);
  const isSent = complaint.submissionStatus === 'sent';
  const isPastDue = isSent && isOverdue(complaint, new Date());

  function getCaption(): string {
    if (!isSent) return t('complaints.savedOnPhone', { age: formatAge(complaint.createdAt) });
    if (complaint.status === 'resolved') return t('complaints.askIfFixed');
    if (OPEN_STATUSES.includes(complaint.status) && !isPastDue)
      return t('complaints.dueBy', { date: formatDate(complaint.dueAt) });
    return complaint.rejectReason ?? formatAge(complaint.createdAt);
  }

  const chips = (
    <>
      <ProgressChips complaint={complaint} />
      {isPastDue && <DueChip complaint={complaint} />}
    </>
  );
  return (
    <ComplaintCard complaint={complaint} caption={getCaption()} chips={chips}>
      <StepBar status={isSent ? complaint.status : null} />
    </ComplaintCard>
  );
}
