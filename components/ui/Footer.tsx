import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_FIXED_AREA_FONT_SCALE, spacing } from '@/styles/tokens';

import { MaxFontScaleContext } from './Text';

/** The fixed area for the buttons of a screen or sheet. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.footer}>
      <MaxFontScaleContext value={MAX_FIXED_AREA_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
