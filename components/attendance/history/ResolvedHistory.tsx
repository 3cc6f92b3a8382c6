import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressChips } from '@/components/complaints/ComplaintChips';
import { ComplaintCard } from '@/components/complaints/list/ComplaintCard';
import { CachedList } from '@/components/data/CachedList';
import { EmptyState } from '@/components/ui/MessageState';
import { useResolvedComplaints } from '@/lib/complaints/roleLists';
import { useFormat } from '@/lib/i18n/useFormat';

export function ResolvedHistory(): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const complaints = useResolvedComplaints();

  return (
    <CachedList
      query={complaints}
      renderItem={(complaint) => (
        <ComplaintCard
          complaint={complaint}
          caption={formatAge(complaint.resolvedAt ?? complaint.updatedAt)}
          chips={<ProgressChips complaint={complaint} />}
        />
      )}
      emptyState={
        <EmptyState title={t('attendanceHistory.noResolvedTitle')} message={t('attendanceHistory.noResolvedMessage')} />
      }
    />
  );
}
