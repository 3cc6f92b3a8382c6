import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddPhotoTile } from '@/components/media/AddPhotoTile';
import { ViewablePhoto } from '@/components/media/ViewablePhoto';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_COMPLAINT_PHOTO_COUNT } from '@/domain/limits';
import { layout } from '@/styles/layout';
import { colors, spacing, TOUCH_TARGET_DP } from '@/styles/tokens';

interface PhotoStripProps {
  urls: string[];
  onAdd: () => void;
  onChange: (urls: string[]) => void;
}

export function PhotoStrip({ urls, onAdd, onChange }: PhotoStripProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.strip}>
      {urls.map((url, index) => (
        <View key={url} style={{ flex: urls.length === 1 ? 2 : 1 }}>
          <ViewablePhoto
            url={url}
            galleryUrls={urls}
            label={t('media.photoPosition', { position: index + 1, total: urls.length })}
            style={layout.fill}
          />
          <Touchable
            aria-label={t('filing.removePhoto', { position: index + 1 })}
            onPress={() => onChange(urls.filter((otherUrl) => otherUrl !== url))}
            style={[layout.center, styles.removeTarget]}
          >
            <View style={styles.removeIcon}>
              <Icon name="close" size={20} color={colors.onPrimary} />
            </View>
          </Touchable>
        </View>
      ))}
      {urls.length < MAX_COMPLAINT_PHOTO_COUNT && (
        <AddPhotoTile
          label={t('filing.addPhoto')}
          caption={t('filing.photoCount', { count: urls.length, total: MAX_COMPLAINT_PHOTO_COUNT })}
          onPress={onAdd}
          style={layout.fill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: 140, flexDirection: 'row', gap: spacing.sm },
  removeTarget: { position: 'absolute', top: 0, right: 0, width: TOUCH_TARGET_DP, height: TOUCH_TARGET_DP },
  removeIcon: { padding: spacing.xs, borderRadius: 14, backgroundColor: colors.backdrop },
});
