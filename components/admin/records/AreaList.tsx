import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBarAction } from '@/components/ui/AppBar';
import { getAreaId, type Area } from '@/domain/areas/area';
import { createAreaSource } from '@/lib/admin/recordSources';
import { useRecordList } from '@/lib/admin/useRecordList';
import { useFormat } from '@/lib/i18n/useFormat';

import { RecordCard } from '../list/RecordCard';
import { RecordListScreen } from '../list/RecordListScreen';
import { RECORD_ICONS } from '../recordIcons';

/** Lists one level. An active district or block opens to its children, and is then edited from the app bar. */
export function AreaList(): ReactElement {
  const { t } = useTranslation();
  const { formatAreaName } = useFormat();
  const areas = useRecordList(createAreaSource, ({ name, nameHi, code }) => [name, nameHi, code]);
  const parentId = getAreaId(areas.filter.area);

  function openArea(area: Area): void {
    if (area.type === 'gp' || area.isArchived) return router.navigate(`/admin/areas/${area.id}`);
    areas.setSearchText('');
    areas.updateFilter({ area });
  }

  return (
    <RecordListScreen
      kind="area"
      list={areas}
      lowestAreaType="block"
      actions={
        parentId !== null && (
          <AppBarAction
            icon="pencil-outline"
            label={t('adminRecords.area.edit')}
            onPress={() => router.navigate(`/admin/areas/${parentId}`)}
          />
        )
      }
      renderItem={(area) => (
        <RecordCard
          icon={RECORD_ICONS.area}
          title={formatAreaName(area)}
          details={[t(`areaTypes.${area.type}`), t('location.code', { code: area.code })]}
          isArchived={area.isArchived}
          onPress={() => openArea(area)}
        />
      )}
    />
  );
}
