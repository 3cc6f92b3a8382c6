import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScoreRing } from '@/components/inspections/ScoreRing';
import { Card } from '@/components/ui/Card';
import { EmptySection } from '@/components/ui/EmptySection';
import { ExpandableList } from '@/components/ui/ExpandableList';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Inspection } from '@/domain/inspections/inspection';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';

const COLLAPSED_ROW_COUNT = 5;

export function InspectionScoresCard({ inspections }: { inspections: Inspection[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  return (
    <Card title={t('reports.inspectionScores')}>
      {inspections.length === 0 && <EmptySection icon="clipboard-check-outline" message={t('reports.noInspections')} />}
      <ExpandableList
        items={inspections}
        collapsedItemCount={COLLAPSED_ROW_COUNT}
        renderItem={({ id, score, scoreBand, siteName, capturedAt }) => (
          <Touchable key={id} onPress={() => router.navigate(`/inspections/${id}`)} style={layout.row}>
            <ScoreRing score={score} size="small" />
            <View style={layout.fill}>
              <Text variant="label">{siteName}</Text>
              <Text variant="caption">{`${formatDate(capturedAt)} · ${t(`inspections.bands.${scoreBand}`)}`}</Text>
            </View>
            <Icon name="chevron-right" />
          </Touchable>
        )}
      />
    </Card>
  );
}
