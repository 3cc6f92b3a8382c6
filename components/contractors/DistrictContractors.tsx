import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedList } from '@/components/data/CachedList';
import { EmptyState } from '@/components/ui/MessageState';
import { MetricCard, MetricRow } from '@/components/ui/MetricCard';
import { NoMatchState } from '@/components/ui/NoMatchState';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { matchesSearch } from '@/domain/search';
import { useContractorSummary } from '@/lib/contractors/districtQueries';
import { useFormat } from '@/lib/i18n/useFormat';

import { DistrictContractorCard } from './DistrictContractorCard';
import { OverdueProjects } from './OverdueProjects';

export function DistrictContractors({ districtId }: { districtId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const summary = useContractorSummary(districtId);
  const [showsOverdue, setShowsOverdue] = useState(false);
  const [searchText, setSearchText] = useState('');
  const { totals, contractors } = summary.data ?? {};
  const hasContractors = Boolean(contractors?.length);

  const overview = totals && (
    <>
      <MetricRow>
        <MetricCard value={formatNumber(totals.unfinishedCount)} label={t('contractors.unfinished')} />
        <MetricCard
          value={formatNumber(totals.haltedCount)}
          label={t('contractors.halted')}
          tone={totals.haltedCount > 0 ? 'warning' : undefined}
        />
        <MetricCard
          value={formatNumber(totals.overdueCount)}
          label={t('contractors.overdue')}
          tone={totals.overdueCount > 0 ? 'danger' : undefined}
          onPress={() => setShowsOverdue(true)}
        />
      </MetricRow>
      <SegmentedControl
        label={t('contractors.view')}
        options={[
          { value: false, label: t('tabs.contractors') },
          { value: true, label: t('contractors.overdueWork') },
        ]}
        value={showsOverdue}
        onChange={setShowsOverdue}
      />
    </>
  );
  if (showsOverdue)
    return <OverdueProjects districtId={districtId} contractors={contractors ?? []} header={overview} />;

  const header = (
    <>
      {overview}
      <SearchField label={t('contractors.searchLabel')} value={searchText} onChangeText={setSearchText} />
    </>
  );
  const noContractors = (
    <EmptyState
      icon="account-hard-hat"
      title={t('contractors.districtEmptyTitle')}
      message={t('contractors.districtEmptyMessage')}
    />
  );
  const matches = contractors?.filter(({ name, registrationNo }) => matchesSearch([name, registrationNo], searchText));
  return (
    <CachedList
      query={{ ...summary, data: matches }}
      header={hasContractors ? header : null}
      renderItem={(contractor) => <DistrictContractorCard contractor={contractor} />}
      emptyState={hasContractors ? <NoMatchState /> : noContractors}
    />
  );
}
