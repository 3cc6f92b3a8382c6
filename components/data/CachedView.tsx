import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';
import { navigateBack } from '@/lib/ui/navigateBack';
import { layout } from '@/styles/layout';

import { QueryFallback } from './QueryFallback';
import { QueryRefreshControl } from './QueryRefreshControl';
import { SyncBanner } from './SyncBanner';

interface CachedViewProps<Data> {
  /** Null data means that the record does not exist. */
  query: CachedQuery<Data | null>;
  children: (data: Data) => ReactNode;
  /** Shown above every state. */
  header?: ReactNode;
}

/** A scrolling view of one record, with its loading, missing, error and offline states. */
export function CachedView<Data>({ query, children, header }: CachedViewProps<Data>): ReactElement {
  const { t } = useTranslation();

  function renderContent(): ReactNode {
    if (query.data === undefined) return <QueryFallback query={query} />;
    if (query.data !== null) return children(query.data);
    return (
      <MessageState
        icon="file-search-outline"
        tone="neutral"
        title={t('sync.missingTitle')}
        message={t('refusals.notFound')}
      >
        <Button variant="tonal" icon="arrow-left" label={t('common.previousScreen')} onPress={navigateBack} />
      </MessageState>
    );
  }

  return (
    <View style={layout.fill}>
      <SyncBanner query={query} />
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={<QueryRefreshControl query={query} />}
        contentContainerStyle={layout.content}
      >
        {header}
        {renderContent()}
      </ScrollView>
    </View>
  );
}
