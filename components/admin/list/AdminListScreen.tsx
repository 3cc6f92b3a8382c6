import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedList } from '@/components/data/CachedList';
import type { AppBarProps } from '@/components/ui/AppBar';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { MessageState } from '@/components/ui/MessageState';
import { NoMatchState } from '@/components/ui/NoMatchState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SEARCH_RECORD_LIMIT, type SearchableList } from '@/lib/admin/useSearchableList';

interface AdminListScreenProps<Item> extends AppBarProps {
  list: SearchableList<Item>;
  renderItem: (item: Item) => ReactElement;
  /** Shown under the search field. */
  filters?: ReactNode;
  emptyState: ReactElement;
  addLabel: string;
  onAdd: () => void;
}

export function AdminListScreen<Item extends { id: string }>(props: AdminListScreenProps<Item>): ReactElement {
  const { list, renderItem, filters, emptyState, addLabel, onAdd, ...appBar } = props;
  const { t } = useTranslation();

  function renderEmptyState(): ReactElement {
    if (!list.isTooLargeToSearch) return list.searchText ? <NoMatchState /> : emptyState;
    return (
      <MessageState
        icon="filter-outline"
        title={t('admin.list.tooLargeTitle')}
        message={t('admin.list.tooLargeMessage', { limit: SEARCH_RECORD_LIMIT })}
      />
    );
  }

  return (
    <Screen {...appBar}>
      <CachedList
        query={list}
        renderItem={renderItem}
        emptyState={renderEmptyState()}
        hasFloatingButton
        header={
          <>
            <SearchField label={t('common.search')} value={list.searchText} onChangeText={list.setSearchText} />
            {filters}
          </>
        }
      />
      <FloatingButton icon="plus" label={addLabel} onPress={onAdd} />
    </Screen>
  );
}
