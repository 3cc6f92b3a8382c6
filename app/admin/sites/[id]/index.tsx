import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchivedNotice } from '@/components/admin/form/ArchivedNotice';
import { SiteCodeCard } from '@/components/admin/sites/SiteCodeCard';
import { CachedView } from '@/components/data/CachedView';
import { AppBarAction } from '@/components/ui/AppBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { siteSchema } from '@/domain/sites/site';
import { useRouteRecord } from '@/lib/admin/useRouteRecord';
import { useSharePosters } from '@/lib/admin/useSharePosters';
import { useAreaLabel } from '@/lib/areas/useAreaLabel';
import { useFormat } from '@/lib/i18n/useFormat';
import { openMapApp } from '@/lib/ui/externalLinks';

export default function AdminSiteScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const query = useRouteRecord('site', siteSchema);
  const site = query.data;
  const gpLabel = useAreaLabel(site?.gpId ?? null);
  const sharePosters = useSharePosters();

  return (
    <Screen
      title={site?.name ?? t('adminRecords.site.list')}
      subtitle={gpLabel}
      actions={
        site && (
          <AppBarAction
            icon="pencil-outline"
            label={t('adminRecords.site.edit')}
            onPress={() => router.navigate(`/admin/sites/${site.id}/edit`)}
          />
        )
      }
      footer={
        site?.isArchived === false && (
          <Button
            icon="printer-outline"
            label={t('adminSites.sharePoster')}
            isLoading={sharePosters.isRunning}
            onPress={() => sharePosters.run({ siteId: site.id })}
          />
        )
      }
    >
      <CachedView query={query}>
        {({ id, isArchived, lat, lng, radiusM }) => (
          <>
            {isArchived ? <ArchivedNotice kind="site" /> : <SiteCodeCard siteId={id} />}
            <Card>
              <ListRow
                icon="map-marker-radius-outline"
                title={t('adminSites.showOnMap')}
                description={t('adminSites.radius', { distance: formatDistance(radiusM) })}
                onPress={() => openMapApp({ lat, lng })}
              />
            </Card>
          </>
        )}
      </CachedView>
    </Screen>
  );
}
