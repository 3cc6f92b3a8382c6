import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { joinDetails } from '@/components/ui/joinDetails';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { DeliveryChip } from '@/components/uploads/DeliveryChip';
import { isPositionSuspect, listFailedItems } from '@/domain/inspections/summary';
import { useFormat } from '@/lib/i18n/useFormat';
import type { InspectionView } from '@/lib/inspections/inspectionView';
import { useIdentity } from '@/lib/session/useIdentity';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/tokens';

import { ScoreBandChip } from '../ScoreBandChip';
import { ScoreRing } from '../ScoreRing';

export function InspectionCard({ inspection }: { inspection: InspectionView }): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatAreaName } = useFormat();
  const { role } = useIdentity();
  const failedCount = listFailedItems(inspection.items).length;

  const captionParts = [
    role !== 'vdo' && formatAreaName(inspection.gpName),
    formatAge(inspection.capturedAt),
    role === 'vdo' && failedCount > 0 && t('inspections.problemCount', { count: failedCount }),
  ];

  return (
    <Card onPress={() => router.navigate(`/inspections/${inspection.id}`)} style={layout.row}>
      <ScoreRing score={inspection.score} size="small" />
      <View style={layout.fill}>
        <Text variant="title">{inspection.siteName}</Text>
        <Text variant="caption">{joinDetails(captionParts)}</Text>
        <View style={[layout.wrappingRow, styles.chips]}>
          <ScoreBandChip band={inspection.scoreBand} />
          {isPositionSuspect(inspection) && (
            <StatusChip tone="warning" icon="map-marker-alert-outline" label={t('inspections.checkLocation')} />
          )}
          {inspection.unsentStatus && <DeliveryChip status={inspection.unsentStatus} />}
        </View>
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.xs, marginTop: 2 },
});
