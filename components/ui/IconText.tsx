import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/styles/layout';
import { spacing } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconTextProps {
  icon: IconName;
  text: string;
  color?: string;
}

/** A caption led by an icon. */
export function IconText({ icon, text, color }: IconTextProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="caption" color={color} style={layout.shrink}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
