import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { NumericColumn, SortOrder } from '@/lib/oversight/sortChildAreas';
import { TOUCH_TARGET_DP } from '@/styles/tokens';

import { TableCell, TableRow } from './Table';

type Column = SortOrder['column'];

interface ChildAreaHeaderProps {
  columns: NumericColumn[];
  order: SortOrder;
  onChange: (order: SortOrder) => void;
}

/** Pressing a column sorts by it; pressing it again reverses the order. */
export function ChildAreaHeader({ columns, order, onChange }: ChildAreaHeaderProps): ReactElement {
  const { t } = useTranslation();

  function handlePress(column: Column): void {
    onChange({ column, isDescending: column === order.column ? !order.isDescending : column !== 'name' });
  }

  function describeColumn(column: Column): string {
    const label = t(`dashboard.columns.${column}`);
    if (column !== order.column) return t('dashboard.sortBy', { label });
    return t(order.isDescending ? 'dashboard.sortedDescending' : 'dashboard.sortedAscending', { label });
  }

  function renderArrow(column: Column): ReactNode {
    return column === order.column && <Icon name={order.isDescending ? 'arrow-down' : 'arrow-up'} size={16} />;
  }

  return (
    <TableRow
      label={
        <Touchable aria-label={describeColumn('name')} onPress={() => handlePress('name')} style={styles.name}>
          <Text variant="caption">{t('dashboard.columns.name')}</Text>
          {renderArrow('name')}
        </Touchable>
      }
    >
      {columns.map((column) => (
        <Touchable key={column} aria-label={describeColumn(column)} onPress={() => handlePress(column)}>
          <TableCell variant="caption" text={t(`dashboard.columns.${column}`)} trailing={renderArrow(column)} />
        </Touchable>
      ))}
    </TableRow>
  );
}

const styles = StyleSheet.create({
  name: { minHeight: TOUCH_TARGET_DP, flexDirection: 'row', alignItems: 'center' },
});
