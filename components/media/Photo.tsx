import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useMediaUri } from '@/lib/media/useMediaUri';
import { layout } from '@/styles/layout';
import { colors, radius } from '@/styles/tokens';

export interface PhotoProps {
  url: string;
  label: string;
  style: StyleProp<ViewStyle>;
}

/** A photo's thumbnail. The full size is downloaded only in the viewer. */
export function Photo({ url, label, style }: PhotoProps): ReactElement {
  const { uri, hasFailed } = useMediaUri(url, 'thumbnail');

  return (
    <View style={[layout.center, styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={label}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={hasFailed ? 'image-off-outline' : 'image-outline'} color={colors.outline} size={28} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.sm, backgroundColor: colors.skeleton },
});
