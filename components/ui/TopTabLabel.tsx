import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, MAX_BAR_FONT_SCALE } from '@/styles/tokens';

import { Text } from './Text';

export function TopTabLabel({ text, isSelected }: { text: string; isSelected: boolean }): ReactElement {
  return (
    <Text
      variant="label"
      color={colors.onPrimary}
      align="center"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={!isSelected && styles.unselected}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  unselected: { opacity: 0.9 },
});
