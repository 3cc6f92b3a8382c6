import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';

import { CachedView } from './CachedView';

/** The loading, missing, error and offline states of a screen that cannot open without the data of `query`. */
export function QueryFallbackScreen({ title, query }: { title: string; query: CachedQuery<unknown> }): ReactElement {
  return (
    <Screen title={title}>
      <CachedView query={query}>{() => null}</CachedView>
    </Screen>
  );
}
