import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { layout } from '@/styles/layout';
import { colors, radius, spacing, TOUCH_TARGET_DP } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
}

export function Chip({ label, isSelected, onPress, icon }: ChipProps): ReactElement {
  const { primary, primaryContainer } = useTheme().colors;
  const color = isSelected ? primary : colors.text;

  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && { borderColor: primary, backgroundColor: primaryContainer }]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant={isSelected ? 'captionLabel' : 'caption'} color={color} style={layout.shrink}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One scrolling row of chips that runs to the edges of a padded screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap, for a form in which every choice must be visible. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_DP, maxWidth: '100%', justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    minHeight: 38,
    minWidth: TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
  },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
