import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/styles/layout';
import { radius, spacing, tones, type Tone } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface StatusAppearance {
  tone: Tone;
  icon: IconName;
}

export function StatusChip({ tone, icon, label }: StatusAppearance & { label: string }): ReactElement {
  const { text, background } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: background }]}>
      <Icon name={icon} size={16} color={text} />
      <Text variant="captionLabel" color={text} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radius.sm,
  },
});
