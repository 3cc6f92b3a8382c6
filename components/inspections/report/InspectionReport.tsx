import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { Notice } from '@/components/ui/Notice';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { DeliveryChip } from '@/components/uploads/DeliveryChip';
import { listPhotoUrls } from '@/domain/inspections/answers';
import type { InspectionItem } from '@/domain/inspections/inspection';
import { groupItemsBySection, isPositionSuspect, listFailedItems } from '@/domain/inspections/summary';
import { useFormat } from '@/lib/i18n/useFormat';
import { describePosition } from '@/lib/inspections/describeInspection';
import type { InspectionView } from '@/lib/inspections/inspectionView';
import { layout } from '@/styles/layout';
import { colors, spacing } from '@/styles/tokens';

import { ScoreSummary } from '../ScoreSummary';
import { ProblemRow } from './ProblemRow';

export function InspectionReport({ inspection }: { inspection: InspectionView }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormat();
  const { items, remarks, unsentStatus } = inspection;
  const failedItems = listFailedItems(items);
  const positionText = describePosition(inspection, formatter);
  const isSuspect = isPositionSuspect(inspection);

  return (
    <>
      <Card>
        <ScoreSummary items={items}>{unsentStatus && <DeliveryChip status={unsentStatus} />}</ScoreSummary>
        <View style={[styles.divided, styles.metadata]}>
          <IconText icon="calendar-outline" text={formatter.formatDateTime(inspection.capturedAt)} />
          <IconText icon="account-outline" text={inspection.officerName} />
          {!isSuspect && <IconText icon="map-marker-outline" text={positionText} />}
        </View>
      </Card>
      {isSuspect && (
        <Notice
          tone="warning"
          icon="map-marker-alert-outline"
          title={t('inspections.checkLocation')}
          message={positionText}
        />
      )}
      {failedItems.length > 0 && (
        <Card title={t('inspections.problemCount', { count: failedItems.length })}>
          {failedItems.map((item) => (
            <ProblemRow
              key={item.questionId}
              item={item}
              answerLabel={t('common.no')}
              galleryUrls={listPhotoUrls(items)}
            />
          ))}
        </Card>
      )}
      {remarks !== '' && (
        <Card title={t('inspectionReport.remarks')}>
          <Text selectable>{remarks}</Text>
        </Card>
      )}
      {groupItemsBySection(items).map((section, index) => (
        <Card key={index} title={section.title[formatter.language]}>
          {section.items.map((item) => (
            <AnswerRow key={item.questionId} item={item} />
          ))}
        </Card>
      ))}
    </>
  );
}

function AnswerRow({ item }: { item: InspectionItem }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();

  return (
    <View accessible style={[layout.row, styles.divided]}>
      <Text style={layout.fill}>{item.question[language]}</Text>
      {item.answer ? (
        <StatusChip tone="success" icon="check" label={t('common.yes')} />
      ) : (
        <StatusChip tone="danger" icon="close" label={t('common.no')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  divided: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  metadata: { gap: spacing.xs },
});
