import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CachedList } from '@/components/data/CachedList';
import { joinDetails } from '@/components/ui/joinDetails';
import { ListRow } from '@/components/ui/ListRow';
import { MessageState } from '@/components/ui/MessageState';
import { NoMatchState } from '@/components/ui/NoMatchState';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import type { Area } from '@/domain/areas/area';
import { matchesSearch } from '@/domain/search';
import { compareAreaNames } from '@/lib/areas/compareAreaNames';
import { useChildAreas } from '@/lib/areas/useAreas';
import { useFormat } from '@/lib/i18n/useFormat';
import { spacing } from '@/styles/tokens';

interface AreaPickerSheetProps {
  title: string;
  parentId: string | null;
  onSelect: (area: Area) => void;
  onClose: () => void;
}

export function AreaPickerSheet({ title, parentId, onSelect, onClose }: AreaPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { language, formatAreaName } = useFormat();
  const [searchText, setSearchText] = useState('');
  const areas = useChildAreas(parentId);

  const matches = areas.data
    ?.filter((area) => matchesSearch([area.name, area.nameHi, area.code], searchText))
    .sort((first, second) => compareAreaNames(first, second, language));

  /** The name in the other script, and the directory code where two areas in the list share a name. */
  function describeArea(area: Area): string {
    const name = formatAreaName(area);
    const hasDuplicateName = areas.data?.some(
      (other) => other.id !== area.id && (other.name === area.name || formatAreaName(other) === name),
    );
    const otherName = name === area.name ? area.nameHi : area.name;
    return joinDetails([otherName, hasDuplicateName && t('location.code', { code: area.code })]);
  }

  function selectArea(area: Area): void {
    setSearchText('');
    onSelect(area);
  }

  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      <View style={styles.search}>
        <SearchField label={t('location.searchByName')} value={searchText} onChangeText={setSearchText} />
      </View>
      <CachedList
        query={{ ...areas, data: matches }}
        hasSyncBanner={false}
        renderItem={(area) => (
          <ListRow title={formatAreaName(area)} description={describeArea(area)} onPress={() => selectArea(area)} />
        )}
        emptyState={
          searchText ? (
            <NoMatchState />
          ) : (
            <MessageState
              icon="map-outline"
              title={t('location.noAreasTitle')}
              message={t('location.noAreasMessage')}
            />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
});
