import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { getScoreTone } from '@/lib/inspections/describeInspection';
import { layout } from '@/styles/layout';
import { MAX_BAR_FONT_SCALE, tones } from '@/styles/tokens';

const DIMENSIONS = {
  small: { diameterDp: 56, strokeDp: 5, textVariant: 'title' },
  large: { diameterDp: 88, strokeDp: 8, textVariant: 'metric' },
} as const;

export function ScoreRing({ score, size }: { score: number; size: keyof typeof DIMENSIONS }): ReactElement {
  const { t } = useTranslation();
  const { diameterDp, strokeDp, textVariant } = DIMENSIONS[size];
  const { text, background } = tones[getScoreTone(score)];
  const centerDp = diameterDp / 2;
  const circle = { cx: centerDp, cy: centerDp, r: centerDp - strokeDp / 2, strokeWidth: strokeDp, fill: 'none' };
  const circumferenceDp = 2 * Math.PI * circle.r;

  return (
    <View
      accessible
      role="img"
      aria-label={t('inspections.scoreOutOf100', { score })}
      style={[layout.center, { width: diameterDp, height: diameterDp }]}
    >
      <View style={styles.ring}>
        <Svg width={diameterDp} height={diameterDp}>
          <Circle {...circle} stroke={background} />
          <Circle {...circle} stroke={text} strokeDasharray={[(circumferenceDp * score) / 100, circumferenceDp]} />
        </Svg>
      </View>
      <Text variant={textVariant} color={text} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
