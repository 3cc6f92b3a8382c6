import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/tokens';

export function ColorSwatch({ color }: { color: string }): ReactElement {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

export function Legend({ items }: { items: { label: string; color: string }[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {items.map(({ label, color }) => (
        <View key={label} style={styles.item}>
          <ColorSwatch color={color} />
          <Text variant="caption" style={layout.shrink}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: 5 },
});
