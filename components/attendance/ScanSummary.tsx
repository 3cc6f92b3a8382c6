import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/components/ui/joinDetails';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { DeliveryChip } from '@/components/uploads/DeliveryChip';
import { isCountedScan, isVoidableScan } from '@/domain/attendance/scan';
import type { ScanView } from '@/lib/attendance/scanView';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/tokens';

import { DAY_APPEARANCES, getRejectionAppearance } from './appearance';

/** Where and when a scan was made, and what became of it. */
export function ScanSummary({ scan }: { scan: ScanView }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDistance } = useFormat();
  const { siteName, scannedAt, distanceM, reason, voidReason } = scan;
  const captionParts = [formatDateTime(scannedAt), distanceM !== null && formatDistance(distanceM)];

  return (
    <View style={styles.summary}>
      <View style={layout.spreadRow}>
        <Text variant="label">{siteName ?? t('attendance.unknownSite')}</Text>
        <View style={[layout.wrappingRow, layout.shrink]}>
          {isCountedScan(scan) && <StatusChip {...DAY_APPEARANCES.present} label={t('attendance.accepted')} />}
          {isVoidableScan(scan) && <StatusChip tone="warning" icon="history" label={t('attendance.lateUpload')} />}
          {voidReason !== null && (
            <StatusChip tone="danger" icon="calendar-remove-outline" label={t('attendance.voided')} />
          )}
          {reason !== null && (
            <StatusChip {...getRejectionAppearance(reason)} label={t(`attendance.reasons.${reason}`)} />
          )}
          {scan.isPending && <DeliveryChip status="pending" />}
        </View>
      </View>
      <Text variant="caption">{joinDetails(captionParts)}</Text>
      {voidReason !== null && <Text variant="caption">“{voidReason}”</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { rowGap: spacing.xs },
});
