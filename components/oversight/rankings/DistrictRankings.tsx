import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CachedList } from '@/components/data/CachedList';
import { AppBarTabs } from '@/components/ui/AppBarTabs';
import { IconButton } from '@/components/ui/IconButton';
import { EmptyState } from '@/components/ui/MessageState';
import { NoMatchState } from '@/components/ui/NoMatchState';
import { SearchField } from '@/components/ui/SearchField';
import { useAreaLabel } from '@/lib/areas/useAreaLabel';
import { RANKING_TABS, type RankingRow, type RankingTab } from '@/lib/oversight/rankingRows';
import { useRankings } from '@/lib/oversight/useRankings';
import { layout } from '@/styles/layout';

import { Legend } from '../Legend';
import { MonthScreen } from '../MonthScreen';
import { RankingCard } from './RankingCard';
import { ScoreExplanationSheet } from './ScoreExplanationSheet';
import { ScoreSheet } from './ScoreSheet';
import { useScoreParts } from './useScoreParts';

interface DistrictRankingsProps {
  districtId: string;
  isTopLevel?: boolean;
}

export function DistrictRankings({ districtId, isTopLevel = false }: DistrictRankingsProps): ReactElement {
  const { t } = useTranslation();
  const areaLabel = useAreaLabel(districtId);

  return (
    <MonthScreen title={t('tabs.rankings')} areaLabel={areaLabel} isTopLevel={isTopLevel}>
      {(month) => <RankingList districtId={districtId} month={month} />}
    </MonthScreen>
  );
}

function RankingList({ districtId, month }: { districtId: string; month: string }): ReactElement {
  const { t } = useTranslation();
  const scoreParts = useScoreParts();
  const [tab, setTab] = useState<RankingTab>('highest');
  const [searchText, setSearchText] = useState('');
  const [selectedRow, setSelectedRow] = useState<RankingRow | null>(null);
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const rows = useRankings(districtId, month, tab, searchText);
  const emptyTexts = t(tab === 'unranked' ? 'rankings.noneUnranked' : 'rankings.noneRanked', { returnObjects: true });

  const header = (
    <>
      <View style={layout.wrappingRow}>
        <View style={layout.fill}>
          <SearchField label={t('rankings.search')} value={searchText} onChangeText={setSearchText} />
        </View>
        <IconButton
          icon="help-circle-outline"
          label={t('rankings.explanationTitle')}
          onPress={() => setIsExplanationOpen(true)}
        />
      </View>
      {rows.data?.some((row) => row.rank !== null) && <Legend items={scoreParts} />}
    </>
  );

  return (
    <>
      <AppBarTabs
        options={RANKING_TABS.map((value) => ({ value, label: t(`rankings.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <CachedList
        // A new key resets the scroll position.
        key={tab}
        query={rows}
        header={header}
        renderItem={(row) => <RankingCard row={row} onPress={() => setSelectedRow(row)} />}
        emptyState={searchText.trim() === '' ? <EmptyState icon="trophy-outline" {...emptyTexts} /> : <NoMatchState />}
      />
      {selectedRow && <ScoreSheet row={selectedRow} month={month} onClose={() => setSelectedRow(null)} />}
      {isExplanationOpen && <ScoreExplanationSheet onClose={() => setIsExplanationOpen(false)} />}
    </>
  );
}
