import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScoreRing } from '@/components/inspections/ScoreRing';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptySection } from '@/components/ui/EmptySection';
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
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleInspections = isExpanded ? inspections : inspections.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Card title={t('reports.inspectionScores')}>
      {inspections.length === 0 && <EmptySection icon="clipboard-check-outline" message={t('reports.noInspections')} />}
      {visibleInspections.map(({ id, score, scoreBand, siteName, capturedAt }) => (
        <Touchable key={id} onPress={() => router.push(`/inspections/${id}`)} style={layout.row}>
          <ScoreRing score={score} size="small" />
          <View style={layout.fill}>
            <Text variant="label">{siteName}</Text>
            <Text variant="caption">{`${formatDate(capturedAt)} · ${t(`inspections.bands.${scoreBand}`)}`}</Text>
          </View>
          <Icon name="chevron-right" />
        </Touchable>
      ))}
      {visibleInspections.length < inspections.length && (
        <Button
          variant="tonal"
          label={t('reports.showAll', { total: inspections.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
