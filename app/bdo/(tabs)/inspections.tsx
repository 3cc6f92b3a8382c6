import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedList } from '@/components/data/CachedList';
import { InspectionCard } from '@/components/inspections/list/InspectionCard';
import { InspectionFilterBar } from '@/components/inspections/list/InspectionFilterBar';
import { ScoreBandCounts } from '@/components/inspections/list/ScoreBandCounts';
import { TabScreen } from '@/components/navigation/TabScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState, MessageState } from '@/components/ui/MessageState';
import type { InspectionFilter } from '@/lib/inspections/inspectionQuery';
import { useInspections } from '@/lib/inspections/useInspections';

export default function BlockInspectionsScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<InspectionFilter>({});
  const inspections = useInspections(filter);

  const emptyState = Object.values(filter).some(Boolean) ? (
    <MessageState
      icon="filter-remove-outline"
      tone="neutral"
      title={t('inspectionFilters.noMatchTitle')}
      message={t('inspectionFilters.noMatchMessage')}
    >
      <Button variant="tonal" label={t('inspectionFilters.clear')} onPress={() => setFilter({})} />
    </MessageState>
  ) : (
    <EmptyState
      icon="clipboard-check-outline"
      title={t('inspectionLog.emptyTitle')}
      message={t('inspectionLog.emptyBlockMessage')}
    />
  );

  return (
    <TabScreen title={t('tabs.inspections')}>
      <CachedList
        query={inspections}
        isPagedByButton
        header={
          <>
            <InspectionFilterBar filter={filter} onChange={setFilter} />
            <ScoreBandCounts filter={filter} onSelect={(scoreBand) => setFilter({ ...filter, scoreBand })} />
          </>
        }
        renderItem={(inspection) => <InspectionCard inspection={inspection} />}
        emptyState={emptyState}
      />
    </TabScreen>
  );
}
