import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/StatusChip';
import type { Complaint } from '@/domain/complaints/complaint';
import { getComplaintCounts } from '@/domain/stats/complaintCounts';

/** How a finished complaint counts in the resolution rate and the average rating. */
export function OutcomeChips({ complaint }: { complaint: Complaint }): ReactElement {
  const { t } = useTranslation();
  const { resolvedOnTimeCount, resolvedLateCount, rejectedLateCount } = getComplaintCounts(complaint);

  return (
    <>
      {resolvedOnTimeCount === 1 && (
        <StatusChip tone="success" icon="clock-check-outline" label={t('dashboardLists.onTime')} />
      )}
      {(resolvedLateCount === 1 || rejectedLateCount === 1) && (
        <StatusChip tone="warning" icon="clock-alert-outline" label={t('dashboardLists.late')} />
      )}
      {complaint.rating !== null && (
        <StatusChip tone="pending" icon="star" label={t('dashboardLists.rating', { rating: complaint.rating })} />
      )}
    </>
  );
}
