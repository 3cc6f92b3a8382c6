import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { layout } from '@/styles/layout';
import { spacing } from '@/styles/tokens';
import { textVariants } from '@/styles/typography';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PointListProps {
  points: readonly string[];
  /** Marks each point. Without it the points are numbered. */
  icon?: IconName;
  iconColor?: string;
}

export function PointList({ points, icon, iconColor }: PointListProps): ReactElement {
  const { primary, primaryContainer } = useTheme().colors;
  const markerHeightDp = textVariants.body.lineHeight * useWindowDimensions().fontScale;

  return (
    <View style={styles.list}>
      {points.map((point, index) => (
        <View key={index} style={styles.point}>
          <View
            style={[
              layout.center,
              styles.marker,
              { minHeight: markerHeightDp },
              !icon && { backgroundColor: primaryContainer },
            ]}
          >
            {icon ? (
              <Icon name={icon} size={20} color={iconColor ?? primary} />
            ) : (
              <Text variant="captionLabel" color={primary}>
                {index + 1}
              </Text>
            )}
          </View>
          <Text style={layout.fill}>{point}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  point: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  marker: { minWidth: 24, borderRadius: 12 },
});
