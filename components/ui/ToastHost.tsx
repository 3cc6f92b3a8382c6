import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToast } from '@/lib/ui/toast';
import { useBottomInset } from '@/lib/ui/useBottomInset';
import { layout } from '@/styles/layout';
import { colors, radius, spacing } from '@/styles/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

/** Clears a tab bar with a floating button above it. */
const BOTTOM_OFFSET_DP = 148;

export function ToastHost(): ReactElement | null {
  const toast = useToast();
  const bottomInsetDp = useBottomInset();
  if (!toast) return null;

  const isError = toast.kind === 'error';
  return (
    <View style={[layout.row, styles.toast, isError && styles.error, { bottom: bottomInsetDp + BOTTOM_OFFSET_DP }]}>
      <Icon name={isError ? 'alert-circle' : 'check-circle'} color={colors.onPrimary} />
      <Text color={colors.onPrimary} style={layout.fill}>
        {toast.message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  error: { backgroundColor: colors.danger },
});
