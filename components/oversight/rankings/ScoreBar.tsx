import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPartPoints, type GpRanking } from '@/domain/stats/rankings';
import { colors } from '@/styles/tokens';

import { useScoreParts } from './useScoreParts';

/** A score's three parts on a scale of 100. Decorative: the text beside it gives the values. */
export function ScoreBar({ ranking }: { ranking: GpRanking }): ReactElement {
  const segments = useScoreParts()
    .map((part) => ({ ...part, points: getPartPoints(ranking, part) }))
    .filter(({ points }) => points > 0);

  return (
    <View aria-hidden style={styles.track}>
      {segments.map(({ name, points, color }) => (
        <View key={name} style={{ width: `${points}%`, backgroundColor: color }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    flexDirection: 'row',
    gap: 1,
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: colors.skeleton,
  },
});
