import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { joinDetails } from '@/components/ui/joinDetails';
import { StatusChip, type StatusAppearance } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import type { AuditItem, AuditOperation } from '@/domain/admin/auditLog';
import { describeChanges } from '@/lib/admin/describeChanges';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';
import { colors, spacing } from '@/styles/tokens';

const OPERATION_APPEARANCES: Record<AuditOperation, StatusAppearance> = {
  created: { tone: 'success', icon: 'plus' },
  edited: { tone: 'info', icon: 'pencil-outline' },
  archived: { tone: 'neutral', icon: 'archive-outline' },
  restored: { tone: 'verified', icon: 'archive-arrow-up-outline' },
  deactivated: { tone: 'danger', icon: 'account-off-outline' },
  reactivated: { tone: 'verified', icon: 'account-check-outline' },
  imported: { tone: 'success', icon: 'file-upload-outline' },
  rotated: { tone: 'warning', icon: 'autorenew' },
  linkIssued: { tone: 'warning', icon: 'key-outline' },
  voided: { tone: 'danger', icon: 'close-circle-outline' },
};

export function AuditCard({ item, areaLabel }: { item: AuditItem; areaLabel?: string }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormat();
  const recordType = t(`adminAudit.recordTypes.${item.collectionName}`);
  const changeLines = describeChanges(item, formatter);

  return (
    <Card style={styles.card}>
      <View style={layout.spreadRow}>
        <StatusChip {...OPERATION_APPEARANCES[item.operation]} label={t(`adminAudit.operations.${item.operation}`)} />
        <Text variant="caption">{formatter.formatDateTime(item.createdAt)}</Text>
      </View>
      <View>
        <Text variant="title">{item.recordName?.[formatter.language] ?? recordType}</Text>
        <Text variant="caption">{joinDetails([item.recordName && recordType, areaLabel])}</Text>
      </View>
      {changeLines.length > 0 && (
        <Text variant="caption" color={colors.text}>
          {changeLines.join('\n')}
        </Text>
      )}
      <IconText icon="account-outline" text={item.actorName ?? t('adminAudit.operator')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
