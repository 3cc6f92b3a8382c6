import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { Skeleton } from '@/components/ui/Skeleton';
import { getRefusal } from '@/lib/api/errors';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';

interface QueryFallbackProps {
  query: CachedQuery<unknown>;
  skeleton?: ReactElement;
}

/** The loading, offline or error state of a `query` that has no data. */
export function QueryFallback({ query, skeleton = <Skeleton /> }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  const retryButton = <Button icon="refresh" label={t('common.retry')} onPress={query.refresh} />;

  if (query.status === 'offline') {
    return (
      <MessageState
        icon="cloud-off-outline"
        tone="pending"
        title={t('sync.offlineTitle')}
        message={t('sync.offlineMessage')}
      >
        {retryButton}
      </MessageState>
    );
  }
  if (query.status === 'error' && getRefusal(query.error)) {
    return (
      <MessageState icon="lock-outline" tone="neutral" title={t('sync.errorTitle')} message={t('sync.deniedMessage')}>
        {retryButton}
      </MessageState>
    );
  }
  if (query.status === 'error') {
    return (
      <MessageState
        icon="alert-circle-outline"
        tone="danger"
        title={t('sync.errorTitle')}
        message={t('sync.errorMessage')}
      >
        {retryButton}
      </MessageState>
    );
  }
  return skeleton;
}
