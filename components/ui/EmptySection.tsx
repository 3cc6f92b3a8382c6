import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@/styles/layout';
import { colors } from '@/styles/tokens';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** Replaces a chart or table that has no data. */
export function EmptySection({ icon, message }: { icon: IconName; message: string }): ReactElement {
  return (
    <View style={layout.row}>
      <IconTile icon={icon} tone="neutral" size={44} isRound />
      <Text color={colors.secondaryText} style={layout.fill}>
        {message}
      </Text>
    </View>
  );
}
