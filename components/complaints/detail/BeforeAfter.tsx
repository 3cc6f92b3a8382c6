import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ViewablePhoto } from '@/components/media/ViewablePhoto';
import { Text } from '@/components/ui/Text';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/tokens';

interface BeforeAfterProps {
  beforeUrls: string[];
  afterUrl: string | null;
  /** Takes the place of the after photo while there is none. */
  children?: ReactNode;
}

export function BeforeAfter({ beforeUrls, afterUrl, children }: BeforeAfterProps): ReactElement {
  const { t } = useTranslation();
  const [firstUrl] = beforeUrls;
  const galleryUrls = afterUrl ? [...beforeUrls, afterUrl] : beforeUrls;
  const beforeLabel = t('complaintDetail.before');
  const afterLabel = t('complaintDetail.after');

  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        {firstUrl !== undefined && (
          <ViewablePhoto url={firstUrl} galleryUrls={galleryUrls} label={beforeLabel} style={styles.photo} />
        )}
        <Text variant="caption">{beforeUrls.length > 1 ? `${beforeLabel} (${beforeUrls.length})` : beforeLabel}</Text>
      </View>
      <View style={layout.fill}>
        {afterUrl ? (
          <ViewablePhoto url={afterUrl} galleryUrls={galleryUrls} label={afterLabel} style={styles.photo} />
        ) : (
          <View style={styles.photo}>{children}</View>
        )}
        <Text variant="caption">{afterLabel}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  photo: { flexGrow: 1, minHeight: 128 },
});
