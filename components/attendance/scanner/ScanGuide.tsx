import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { layout } from '@/styles/layout';
import { colors, MAX_BAR_FONT_SCALE, radius, spacing } from '@/styles/tokens';

const CORNERS_PATH = 'M4 26V11q0-7 7-7h15M74 4h15q7 0 7 7v15M96 74v15q0 7-7 7H74M26 96H11q-7 0-7-7V74';

/** The aiming frame and its prompt. The frame has a dark outline, to show against a sunlit wall. */
export function ScanGuide({ prompt, isBusy }: { prompt: string; isBusy: boolean }): ReactElement {
  return (
    <>
      <View style={[StyleSheet.absoluteFill, layout.center]}>
        <Svg width="64%" height="50%" viewBox="0 0 100 100" fill="none" strokeLinecap="round" aria-hidden>
          <Path d={CORNERS_PATH} stroke={colors.backdrop} strokeWidth={5.5} />
          <Path d={CORNERS_PATH} stroke={colors.surface} strokeWidth={3.5} />
        </Svg>
      </View>
      <View aria-live="polite" style={[layout.row, styles.prompt]}>
        {isBusy ? <ActivityIndicator color={colors.text} aria-hidden /> : <Icon name="qrcode" color={colors.text} />}
        <Text variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={layout.shrink}>
          {prompt}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: {
    alignSelf: 'center',
    margin: spacing.xl,
    marginTop: 'auto',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
});
