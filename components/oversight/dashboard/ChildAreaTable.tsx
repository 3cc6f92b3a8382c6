import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chips';
import { EmptySection } from '@/components/ui/EmptySection';
import { ExpandableList } from '@/components/ui/ExpandableList';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { AreaType } from '@/domain/areas/area';
import type { ChildAreaRow } from '@/domain/stats/dashboard';
import { formatRate } from '@/lib/i18n/formatFigures';
import { useFormat } from '@/lib/i18n/useFormat';
import { sortChildAreas, type NumericColumn, type SortOrder } from '@/lib/oversight/sortChildAreas';
import { layout } from '@/styles/layout';
import { colors, spacing, tones } from '@/styles/tokens';

import { getRateTone } from '../getRateTone';
import { ChildAreaHeader } from './ChildAreaHeader';
import { TableCell, TableRow } from './Table';

const COLLAPSED_ROW_COUNT = 8;

interface ColumnSet {
  name: 'backlog' | 'monthly';
  columns: NumericColumn[];
  initialOrder: SortOrder;
}

// A phone fits two numeric columns. Each pair starts with the worst area on top.
const BACKLOG_COLUMNS: ColumnSet = {
  name: 'backlog',
  columns: ['openCount', 'overdueCount'],
  initialOrder: { column: 'overdueCount', isDescending: true },
};
const MONTHLY_COLUMNS: ColumnSet = {
  name: 'monthly',
  columns: ['receivedCount', 'resolutionRate'],
  initialOrder: { column: 'resolutionRate', isDescending: false },
};

interface ChildAreaTableProps {
  areaType: AreaType;
  rows: ChildAreaRow[];
  onSelect: (areaId: string) => void;
}

export function ChildAreaTable({ areaType, rows, onSelect }: ChildAreaTableProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [columnSet, setColumnSet] = useState(BACKLOG_COLUMNS);
  const [order, setOrder] = useState(columnSet.initialOrder);
  const title = t(`dashboard.childAreas.${areaType}`);

  function selectColumnSet(selectedSet: ColumnSet): void {
    setColumnSet(selectedSet);
    setOrder(selectedSet.initialOrder);
  }

  if (rows.length === 0) {
    return (
      <Card title={title}>
        <EmptySection icon="map-outline" message={t('dashboard.childAreasEmpty')} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={[layout.spreadRow, styles.heading]}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <ChipGroup>
          {[BACKLOG_COLUMNS, MONTHLY_COLUMNS].map((option) => (
            <Chip
              key={option.name}
              label={t(`dashboard.columnSets.${option.name}`)}
              isSelected={option === columnSet}
              onPress={() => selectColumnSet(option)}
            />
          ))}
        </ChipGroup>
      </View>
      <ChildAreaHeader columns={columnSet.columns} order={order} onChange={setOrder} />
      <ExpandableList
        items={sortChildAreas(rows, order, language)}
        collapsedItemCount={COLLAPSED_ROW_COUNT}
        renderItem={(row) => (
          <AreaRow key={row.areaId} row={row} columns={columnSet.columns} onPress={() => onSelect(row.areaId)} />
        )}
      />
    </Card>
  );
}

interface AreaRowProps {
  row: ChildAreaRow;
  columns: NumericColumn[];
  onPress: () => void;
}

function AreaRow({ row, columns, onPress }: AreaRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAreaName, formatNumber } = useFormat();
  const name = formatAreaName(row);
  const cells = columns.map((column) => ({
    label: t(`dashboard.columns.${column}`),
    text: column === 'resolutionRate' ? formatRate(row[column]) : formatNumber(row[column]),
    color: getHighlightColor(row, column),
  }));

  return (
    <Touchable aria-label={[name, ...cells.map(({ label, text }) => `${label}: ${text}`)].join(', ')} onPress={onPress}>
      <TableRow
        label={
          <View style={styles.name}>
            <Text variant="label" style={layout.shrink}>
              {name}
            </Text>
            <Icon name="chevron-right" size={20} />
          </View>
        }
      >
        {cells.map(({ label, text, color }) => (
          <TableCell key={label} text={text} color={color} variant={color ? 'label' : 'body'} />
        ))}
      </TableRow>
    </Touchable>
  );
}

function getHighlightColor(row: ChildAreaRow, column: NumericColumn): string | undefined {
  if (column === 'resolutionRate') return tones[getRateTone(row.resolutionRate)].text;
  return column === 'overdueCount' && row.overdueCount > 0 ? colors.danger : undefined;
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  heading: { paddingTop: spacing.xs },
  name: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
});
