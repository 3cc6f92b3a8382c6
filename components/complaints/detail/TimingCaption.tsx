import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { OPEN_STATUSES } from '@/domain/complaints/complaint';
import { isOverdue } from '@/domain/complaints/deadlines';
import type { ComplaintSummary } from '@/domain/complaints/support';
import { countCalendarDays } from '@/domain/time';
import { useFormat } from '@/lib/i18n/useFormat';

/** How long the work took, or when it is due. */
export function TimingCaption({ complaint }: { complaint: ComplaintSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  if (complaint.resolvedAt) {
    const count = countCalendarDays(complaint.createdAt, complaint.resolvedAt);
    return (
      <Text variant="caption">
        {count > 0 ? t('complaintDetail.fixedInDays', { count }) : t('complaintDetail.fixedSameDay')}
      </Text>
    );
  }
  if (!OPEN_STATUSES.includes(complaint.status) || isOverdue(complaint, new Date())) return null;
  return <Text variant="caption">{t('complaints.dueBy', { date: formatDate(complaint.dueAt) })}</Text>;
}
