import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ViewablePhoto } from '@/components/media/ViewablePhoto';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import type { InspectionItem } from '@/domain/inspections/inspection';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/tokens';

interface ProblemRowProps {
  item: InspectionItem;
  answerLabel: string;
  galleryUrls: string[];
}

/** A question that was answered no, with its photo. */
export function ProblemRow({ item, answerLabel, galleryUrls }: ProblemRowProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();

  return (
    <View style={layout.row}>
      {item.photoUrl !== null && (
        <ViewablePhoto
          url={item.photoUrl}
          galleryUrls={galleryUrls}
          label={t('inspections.photo')}
          style={styles.photo}
        />
      )}
      <View style={[layout.fill, styles.texts]}>
        <Text>{item.question[language]}</Text>
        <StatusChip tone="danger" icon="close" label={answerLabel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: 80, height: 80 },
  texts: { gap: spacing.xs },
});
