import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfficerComplaintCard } from '@/components/complaints/list/OfficerComplaintCard';
import { CachedList } from '@/components/data/CachedList';
import { joinDetails } from '@/components/ui/joinDetails';
import { EmptyState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { getAreaId } from '@/domain/areas/area';
import { useAreaLabel } from '@/lib/areas/useAreaLabel';
import { useFormat } from '@/lib/i18n/useFormat';
import { isMonthlyMetric, type ComplaintSelection } from '@/lib/oversight/complaintSelection';
import { useSelectedComplaints } from '@/lib/oversight/useSelectedComplaints';

import { OutcomeChips } from './OutcomeChips';

/** The complaints behind one number on a dashboard. */
export function SelectedComplaints({ selection }: { selection: ComplaintSelection }): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const { metric, month, type } = selection;
  const isMonthly = isMonthlyMetric(metric);
  const areaLabel = useAreaLabel(getAreaId(selection));
  const complaints = useSelectedComplaints(selection);

  return (
    <Screen
      title={type ? t(`complaintTypes.${type}`) : t(`dashboardLists.${metric}.title`)}
      subtitle={joinDetails([areaLabel, isMonthly && formatMonth(month)])}
    >
      <CachedList
        query={complaints}
        header={
          complaints.data?.length ? <Text variant="caption">{t(`dashboardLists.${metric}.description`)}</Text> : null
        }
        renderItem={(complaint) => (
          <OfficerComplaintCard complaint={complaint} extraChips={<OutcomeChips complaint={complaint} />} />
        )}
        emptyState={
          <EmptyState
            title={t('dashboardLists.emptyTitle')}
            message={t(isMonthly ? 'dashboardLists.emptyMonthMessage' : 'dashboardLists.emptyBacklogMessage')}
          />
        }
      />
    </Screen>
  );
}
