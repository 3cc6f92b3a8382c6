import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordListScreen } from '@/components/admin/list/RecordListScreen';
import { SiteRecordCard } from '@/components/admin/records/recordCards';
import { BlockPostersSheet } from '@/components/admin/sites/BlockPostersSheet';
import { AppBarAction } from '@/components/ui/AppBar';
import { createSiteSource } from '@/lib/admin/recordSources';
import { useRecordList } from '@/lib/admin/useRecordList';
import { useRowAreaLabels } from '@/lib/areas/useAreaLabel';

export default function AdminSitesScreen(): ReactElement {
  const { t } = useTranslation();
  const sites = useRecordList(createSiteSource, ({ name }) => [name]);
  const getAreaLabel = useRowAreaLabels(
    'sites',
    sites.data?.flatMap(({ gpId, blockId }) => [gpId, blockId]),
  );
  const [isPrinting, setIsPrinting] = useState(false);

  return (
    <>
      <RecordListScreen
        kind="site"
        list={sites}
        lowestAreaType="gp"
        renderItem={(site) => <SiteRecordCard site={site} getAreaLabel={getAreaLabel} />}
        actions={
          <AppBarAction
            icon="printer-outline"
            label={t('adminSites.blockPosters')}
            onPress={() => setIsPrinting(true)}
          />
        }
      />
      {isPrinting && (
        <BlockPostersSheet initialBlockId={sites.filter.area.blockId} onClose={() => setIsPrinting(false)} />
      )}
    </>
  );
}
