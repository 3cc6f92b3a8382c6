import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { layout } from '@/styles/layout';
import { colors, radius, spacing, tones, TOUCH_TARGET_DP, type Tone } from '@/styles/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string; tone?: Tone }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { primary, primaryContainer } = useTheme().colors;
  const isVertical = useHasLargeText();
  const dividerStyle = isVertical ? styles.topDivider : styles.leftDivider;

  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, !isVertical && styles.row]}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        const { text, background } = option.tone ? tones[option.tone] : { text: primary, background: primaryContainer };
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isVertical && layout.fill,
              index > 0 && dividerStyle,
              isSelected && { backgroundColor: background },
            ]}
          >
            {isSelected && <Icon name="check" size={18} color={text} />}
            <Text variant={isSelected ? 'label' : 'body'} color={isSelected ? text : colors.text} style={layout.shrink}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  control: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  segment: {
    minHeight: TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  topDivider: { borderTopWidth: 1, borderColor: colors.outline },
  leftDivider: { borderLeftWidth: 1, borderColor: colors.outline },
});
