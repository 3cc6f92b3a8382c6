import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { layout } from '@/styles/layout';
import { colors, TOUCH_TARGET_DP } from '@/styles/tokens';
import type { TextVariant } from '@/styles/typography';

const MIN_LABEL_WIDTH_DP = 88;
const CELL_WIDTH_DP = 80;
/** Above this scale, two cells are wider than a 320 dp screen's card. */
const MAX_CELL_FONT_SCALE = 1.6;

/** A label and its cells. With large text the cells move to a line of their own. */
export function TableRow({ label, children }: { label: ReactNode; children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.label, { flexBasis: MIN_LABEL_WIDTH_DP * fontScale }]}>{label}</View>
      <View style={styles.cells}>{children}</View>
    </View>
  );
}

interface TableCellProps {
  text: string;
  variant?: TextVariant;
  color?: string;
  trailing?: ReactNode;
}

export function TableCell({ text, trailing, ...textProps }: TableCellProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.cell, { width: CELL_WIDTH_DP * Math.min(fontScale, MAX_CELL_FONT_SCALE) }]}>
      <Text {...textProps} align="right" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} style={layout.shrink}>
        {text}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  label: { flexGrow: 1 },
  cells: { flexDirection: 'row', alignItems: 'center' },
  cell: { minHeight: TOUCH_TARGET_DP, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
