import { Children, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from 'react-native-paper';

import { layout } from '@/styles/layout';
import { colors, radius, spacing, TOUCH_TARGET_DP } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_BUTTON_WIDTH_DP = 120;

export type ButtonVariant = 'filled' | 'tonal' | 'outlined' | 'text' | 'danger';

interface ButtonProps {
  label: string;
  'aria-label'?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button, the label wraps, so Hindi and large text are never cut. */
export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'filled', icon, isLoading = false, isDisabled = false, style } = props;
  const { primary, primaryContainer } = useTheme().colors;
  const { color, ...surface } = {
    filled: { color: colors.onPrimary, backgroundColor: primary },
    tonal: { color: primary, backgroundColor: primaryContainer },
    outlined: { color: primary, backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
    text: { color: primary },
    danger: { color: colors.onPrimary, backgroundColor: colors.danger },
    disabled: { color: colors.secondaryText, backgroundColor: colors.border },
  }[isDisabled && !isLoading ? 'disabled' : variant];

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-label={props['aria-label']}
      aria-busy={isLoading}
      style={[styles.button, surface, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="label" color={color} align="center" style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Gives its buttons equal widths, and stacks them when the labels no longer fit side by side. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cell = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH_DP * fontScale };
  return (
    <View style={styles.row}>{Children.map(children, (child) => child && <View style={cell}>{child}</View>)}</View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
