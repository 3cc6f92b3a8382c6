import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/styles/tokens';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LinkTileProps {
  icon: IconName;
  label: string;
  path: string;
  style?: StyleProp<ViewStyle>;
}

export function LinkTile({ icon, label, path, style }: LinkTileProps): ReactElement {
  return (
    <Touchable onPress={() => router.navigate(path)} style={[styles.tile, style]}>
      <IconTile icon={icon} />
      <Text variant="tab" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: spacing.xs },
});
