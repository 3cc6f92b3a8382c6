import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Photo } from '@/components/media/Photo';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Complaint } from '@/domain/complaints/complaint';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/tokens';

const CAPTION_LINE_COUNT = 2;

interface ComplaintCardProps {
  complaint: Complaint;
  caption: string;
  chips: ReactNode;
  /** Below the chips, beside the photo. */
  children?: ReactNode;
  actions?: ReactNode;
}

export function ComplaintCard({ complaint, caption, chips, children, actions }: ComplaintCardProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [photoUrl] = complaint.photoUrls;

  return (
    <Card>
      <Touchable onPress={() => router.navigate(`/complaints/${complaint.id}`)} style={styles.summary}>
        {photoUrl !== undefined && <Photo url={photoUrl} label={t('complaints.photo')} style={styles.photo} />}
        <View style={layout.fill}>
          <Text variant="title">{t(`complaintTypes.${complaint.type}`)}</Text>
          <Text variant="caption" numberOfLines={Math.ceil(CAPTION_LINE_COUNT * fontScale)}>
            {complaint.supporterCount > 0
              ? `${caption} · ${t('support.households', { count: complaint.supporterCount + 1 })}`
              : caption}
          </Text>
          <View style={styles.chips}>{chips}</View>
          {children}
        </View>
      </Touchable>
      {actions}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md },
  photo: { width: 84, height: 84 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 2 },
});
