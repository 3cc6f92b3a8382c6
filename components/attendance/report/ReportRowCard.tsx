import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { joinDetails } from '@/components/ui/joinDetails';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import type { AttendanceReportRequest, ReportRow } from '@/domain/attendance/report';
import { useReportScans } from '@/lib/attendance/useAttendanceReport';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/tokens';

import { DayScansSheet } from '../DayScansSheet';
import { DayStatusChip } from '../DayStatusChip';

interface ReportRowProps {
  row: ReportRow;
  request: AttendanceReportRequest;
}

/** One supervisor in the table. Pressing it opens their scans of that date. */
export function ReportRowCard({ row, request }: ReportRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAreaName, formatTime } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { firstScan, rejectedScanCount, lateScanCount } = row;
  const captionParts = [formatAreaName(row.gpName), firstScan?.siteName, firstScan && formatTime(firstScan.scannedAt)];

  return (
    <>
      <Card onPress={() => setIsSheetOpen(true)} style={styles.card}>
        <View style={layout.spreadRow}>
          <Text variant="label">{row.name}</Text>
          <DayStatusChip status={row.status} />
        </View>
        <Text variant="caption">{joinDetails(captionParts)}</Text>
        {rejectedScanCount + lateScanCount > 0 && (
          <View style={layout.wrappingRow}>
            {rejectedScanCount > 0 && (
              <StatusChip
                tone="danger"
                icon="qrcode-remove"
                label={t('attendanceReport.rejectedScans', { count: rejectedScanCount })}
              />
            )}
            {lateScanCount > 0 && (
              <StatusChip
                tone="warning"
                icon="history"
                label={t('attendanceReport.lateUploads', { count: lateScanCount })}
              />
            )}
          </View>
        )}
      </Card>
      {isSheetOpen && <RowScansSheet row={row} request={request} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function RowScansSheet({ row, request, onClose }: ReportRowProps & { onClose: () => void }): ReactElement {
  const { formatAreaName, formatDate } = useFormat();
  const scans = useReportScans(request, row.id);
  const caption = `${formatDate(request.date)} · ${formatAreaName(row.gpName)}`;
  return <DayScansSheet title={row.name} caption={caption} status={row.status} scans={scans} onClose={onClose} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
