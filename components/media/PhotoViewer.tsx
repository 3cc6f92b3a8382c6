import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppBarAction } from '@/components/ui/AppBar';
import { Text } from '@/components/ui/Text';
import { useMediaUri } from '@/lib/media/useMediaUri';
import { layout } from '@/styles/layout';
import { colors, spacing } from '@/styles/tokens';

import { Zoomable } from './Zoomable';

interface PhotoViewerProps {
  urls: string[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ urls, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const thumbnail = useMediaUri(urls[index] ?? null, 'thumbnail');
  const fullSize = useMediaUri(urls[index] ?? null, 'full');
  const title = t('media.photoPosition', { position: index + 1, total: urls.length });

  function moveIndex(offset: number): void {
    setIndex((index + offset + urls.length) % urls.length);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={[layout.row, styles.bar]}>
          <AppBarAction icon="close" label={t('common.close')} onPress={onClose} />
          <Text variant="title" color={colors.onPrimary} style={layout.fill}>
            {title}
          </Text>
          {!fullSize.uri && !fullSize.hasFailed && (
            <ActivityIndicator color={colors.onPrimary} aria-label={t('common.loading')} />
          )}
        </View>
        <Zoomable key={index}>
          <Image
            source={fullSize.uri ?? thumbnail.uri}
            accessibilityLabel={title}
            contentFit="contain"
            cachePolicy="memory"
            style={layout.fill}
          />
        </Zoomable>
        {fullSize.hasFailed && (
          <Text color={colors.onPrimary} align="center" style={styles.bar}>
            {t('media.fullSizeUnavailable')}
          </Text>
        )}
        {urls.length > 1 && (
          <View style={[layout.spreadRow, styles.bar]}>
            <AppBarAction icon="chevron-left" label={t('media.previousPhoto')} onPress={() => moveIndex(-1)} />
            <AppBarAction icon="chevron-right" label={t('media.nextPhoto')} onPress={() => moveIndex(1)} />
          </View>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.viewfinder },
  bar: { padding: spacing.md },
});
