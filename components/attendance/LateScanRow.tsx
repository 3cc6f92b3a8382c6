import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ReasonSheet } from '@/components/ui/ReasonSheet';
import { isVoidableScan } from '@/domain/attendance/scan';
import type { ScanView } from '@/lib/attendance/scanView';
import { useEnqueue } from '@/lib/queue/useQueue';
import { showToast } from '@/lib/ui/toast';
import { useAction } from '@/lib/ui/useAction';
import { colors, spacing } from '@/styles/tokens';

import { ScanSummary } from './ScanSummary';

/** A late upload, which the VDO can void with a reason. */
export function LateScanRow({ scan, userName }: { scan: ScanView; userName: string }): ReactElement {
  const { t } = useTranslation();
  const enqueue = useEnqueue();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [reason, setReason] = useState('');

  const voidScan = useAction(async () => {
    await enqueue({ name: 'voidAttendance', payload: { attendanceId: scan.id, reason }, display: { userName } });
    setIsSheetOpen(false);
    showToast('success', t('uploads.operations.voidAttendance'));
  });

  return (
    <View style={styles.row}>
      <ScanSummary scan={scan} />
      {isVoidableScan(scan) && (
        <Button
          variant="outlined"
          icon="calendar-remove-outline"
          label={t('attendanceGp.voidScan')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <ReasonSheet
          isDestructive
          texts={t('attendanceGp.voidSheet', { returnObjects: true })}
          reason={reason}
          onChange={setReason}
          onSubmit={() => voidScan.run()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
});
