import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/ui/Chips';
import { EmptyState, MessageState } from '@/components/ui/MessageState';
import { RECORD_KINDS, type RecordKind } from '@/domain/admin/recordKind';
import { areaPathSchema, getAreaId, type AreaType } from '@/domain/areas/area';
import type { RecordList } from '@/lib/admin/useRecordList';
import { useAreaLabel } from '@/lib/areas/useAreaLabel';

import { RECORD_ICONS } from '../recordIcons';
import { AdminListScreen } from './AdminListScreen';
import { AreaChips } from './AreaChips';

interface RecordListScreenProps<Item> {
  kind: RecordKind;
  list: RecordList<Item>;
  renderItem: (item: Item) => ReactElement;
  /** The smallest area that the list narrows to. Left out for state-wide records. */
  lowestAreaType?: AreaType;
  actions?: ReactNode;
}

export function RecordListScreen<Item extends { id: string }>(props: RecordListScreenProps<Item>): ReactElement {
  const { kind, list, lowestAreaType, ...screen } = props;
  const { t } = useTranslation();
  const { area, isArchived } = list.filter;
  const areaLabel = useAreaLabel(lowestAreaType ? getAreaId(area) : null);

  /** The form reads the area with `useRouteArea`. */
  function openNewRecord(): void {
    const params = areaPathSchema.parse(area);
    router.navigate({ pathname: `/admin/${RECORD_KINDS[kind].collectionName}/new`, params });
  }

  return (
    <AdminListScreen
      {...screen}
      title={t(`adminRecords.${kind}.list`)}
      subtitle={areaLabel}
      list={list}
      addLabel={t(`adminRecords.${kind}.new`)}
      onAdd={openNewRecord}
      filters={
        <ChipGroup>
          {lowestAreaType && (
            <AreaChips
              value={area}
              onChange={(value) => list.updateFilter({ area: value })}
              lowestType={lowestAreaType}
            />
          )}
          <Chip
            icon={isArchived ? 'check' : 'archive-outline'}
            label={t('admin.list.archived')}
            isSelected={isArchived}
            onPress={() => list.updateFilter({ isArchived: !isArchived })}
          />
        </ChipGroup>
      }
      emptyState={
        isArchived ? (
          <MessageState
            icon="archive-outline"
            tone="neutral"
            title={t('admin.list.noArchivedTitle')}
            message={t('admin.list.noArchivedMessage')}
          />
        ) : (
          <EmptyState
            icon={RECORD_ICONS[kind]}
            title={t('admin.list.emptyTitle')}
            message={t(`adminRecords.${kind}.empty`)}
          />
        )
      }
    />
  );
}
