import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout } from '@/styles/layout';
import { colors, radius, spacing } from '@/styles/tokens';

interface AddPhotoTileProps {
  label: string;
  caption?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function AddPhotoTile({ label, caption, onPress, style }: AddPhotoTileProps): ReactElement {
  const { primary } = useTheme().colors;

  return (
    <Touchable onPress={onPress} style={[layout.center, styles.tile, style]}>
      <Icon name="camera-plus-outline" size={30} color={primary} />
      <Text variant="label" color={primary} align="center">
        {label}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" align="center">
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    padding: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.secondaryText,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
  },
});
