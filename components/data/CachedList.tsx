import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FLOATING_BUTTON_CLEARANCE_DP } from '@/components/ui/FloatingButton';
import type { CachedListQuery } from '@/lib/cache/useCachedList';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';
import { layout } from '@/styles/layout';

import { QueryFallback } from './QueryFallback';
import { QueryRefreshControl } from './QueryRefreshControl';
import { SyncBanner } from './SyncBanner';

interface CachedListProps<Item> {
  query: CachedQuery<Item[]> & Partial<CachedListQuery<Item>>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement | null;
  hasFloatingButton?: boolean;
  /** False inside a sheet, from which the banner could not lead to the Uploads screen. */
  hasSyncBanner?: boolean;
  /** For a page shorter than the screen, whose end is reached without scrolling. */
  isPagedByButton?: boolean;
}

/** A paged list with its loading, empty, error and offline states. */
export function CachedList<Item extends { id: string }>(props: CachedListProps<Item>): ReactElement {
  const {
    query,
    renderItem,
    emptyState,
    header,
    hasFloatingButton = false,
    hasSyncBanner = true,
    isPagedByButton,
  } = props;
  const { t } = useTranslation();
  const { hasMore, isLoadingMore, loadMore } = query;
  const moreButton =
    loadMore && isPagedByButton && (hasMore || isLoadingMore) ? (
      <Button variant="tonal" label={t('sync.showMore')} isLoading={isLoadingMore} onPress={loadMore} />
    ) : null;

  return (
    <View style={layout.fill}>
      {hasSyncBanner && <SyncBanner query={query} />}
      <FlatList
        data={query.data}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={layout.stack}
        ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
        ListFooterComponent={moreButton}
        onEndReached={isPagedByButton ? undefined : loadMore}
        onEndReachedThreshold={0.5}
        refreshControl={<QueryRefreshControl query={query} />}
        // Each mounted row downloads a thumbnail, so few rows are kept beyond the screen.
        initialNumToRender={6}
        windowSize={5}
        // Android detaches a clipped row or header, which dismisses its open sheet and stops its map.
        removeClippedSubviews={false}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.content, hasFloatingButton && styles.clearance]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE_DP },
});
