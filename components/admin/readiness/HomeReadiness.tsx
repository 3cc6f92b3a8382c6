import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { sumGpCounts, type Readiness } from '@/domain/admin/readiness';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';

import { NoGpsNotice } from './NoGpsNotice';
import { ReadinessCard } from './ReadinessCard';

/** Keeps to one card in every state, so that the links below it stay in reach. */
export function HomeReadiness({ districts }: { districts: CachedQuery<Readiness[]> }): ReactElement {
  const { t } = useTranslation();

  if (!districts.data) {
    if (districts.status === 'loading') return <Skeleton cardCount={1} />;
    return (
      <Notice
        tone="pending"
        icon="cloud-off-outline"
        title={t('adminReadiness.unavailableTitle')}
        message={t('adminReadiness.unavailableMessage')}
        onPress={districts.refresh}
      />
    );
  }

  const gpCounts = sumGpCounts(districts.data);
  if (gpCounts.total === 0) return <NoGpsNotice />;
  return (
    <ReadinessCard
      title={t('adminReadiness.title')}
      gpCounts={gpCounts}
      onPress={() => router.navigate('/admin/readiness')}
    />
  );
}
