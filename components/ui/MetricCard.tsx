import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout } from '@/styles/layout';
import { spacing, tones, type Tone } from '@/styles/tokens';

import { Card } from './Card';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';

const MIN_WIDTH_DP = 84;

interface MetricCardProps {
  value: string;
  label: string;
  tone?: Tone;
  onPress?: () => void;
}

export function MetricCard({ value, label, tone, onPress }: MetricCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();

  return (
    <Card
      onPress={onPress}
      style={[styles.card, hasLargeText ? styles.fullWidthCard : { flexBasis: MIN_WIDTH_DP * fontScale }]}
    >
      <Text variant="metric" color={tone && tones[tone].text} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" style={hasLargeText && layout.fill}>
        {label}
      </Text>
    </Card>
  );
}

/** Three metric cards to a row, or fewer with large text. */
export function MetricRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  // The smaller right padding lets "100%" keep its size at 320 dp.
  card: { flexGrow: 1, gap: 0, paddingRight: spacing.xs },
  fullWidthCard: {
    flexBasis: '100%',
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.md,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
