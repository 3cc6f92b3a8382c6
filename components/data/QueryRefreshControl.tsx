import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { CachedQuery } from '@/lib/cache/useCachedQuery';

const SPINNER_DURATION_MS = 800;

type QueryRefreshControlProps = Partial<RefreshControlProps> & { query: CachedQuery<unknown> };

/** Pull-to-refresh. Android passes the scroll view in as `children`, so other props are forwarded. */
export function QueryRefreshControl({ query, ...props }: QueryRefreshControlProps): ReactElement {
  const { primary } = useTheme().colors;
  const [isRefreshing, setIsRefreshing] = useState(false);

  // The spinner acknowledges the gesture; the sync banner reports a refresh that gets no answer.
  function handleRefresh(): void {
    setIsRefreshing(true);
    query.refresh();
    setTimeout(() => setIsRefreshing(false), SPINNER_DURATION_MS);
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[primary]}
      tintColor={primary}
    />
  );
}
