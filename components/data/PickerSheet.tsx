import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { NoMatchState } from '@/components/ui/NoMatchState';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { matchesSearch } from '@/domain/search';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';
import { colors, spacing } from '@/styles/tokens';

import { CachedList } from './CachedList';

interface PickerSheetProps<Item> {
  title: string;
  searchLabel: string;
  query: CachedQuery<Item[]>;
  getSearchTerms: (item: Item) => (string | null)[];
  describeItem: (item: Item) => { title: string; description: string };
  /** Shown when `query` has no items at all. */
  emptyState: ReactElement;
  onSelect: (item: Item) => void;
  onClose: () => void;
}

/** A full-height sheet that picks one item of a searchable list. */
export function PickerSheet<Item extends { id: string }>(props: PickerSheetProps<Item>): ReactElement {
  const { title, searchLabel, query, getSearchTerms, describeItem, emptyState, onSelect, onClose } = props;
  const [searchText, setSearchText] = useState('');
  const matches = query.data?.filter((item) => matchesSearch(getSearchTerms(item), searchText));

  function selectItem(item: Item): void {
    setSearchText('');
    onSelect(item);
  }

  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={searchText} onChangeText={setSearchText} />
      </View>
      <CachedList
        query={{ ...query, data: matches }}
        hasSyncBanner={false}
        renderItem={(item) => (
          <View style={styles.row}>
            <ListRow {...describeItem(item)} onPress={() => selectItem(item)} />
          </View>
        )}
        emptyState={searchText ? <NoMatchState /> : emptyState}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
  row: { paddingBottom: spacing.sm, borderBottomWidth: 1, borderColor: colors.border },
});
