import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import type { StatusAppearance } from '@/components/ui/StatusChip';
import { useServices } from '@/context/services';
import type { ScanOutcome } from '@/lib/attendance/useScanOutcome';
import { useFormat } from '@/lib/i18n/useFormat';
import { playHaptic } from '@/lib/ui/haptics';
import { useBackHandler } from '@/lib/ui/useBackHandler';
import { colors, radius } from '@/styles/tokens';

import { getRejectionAppearance } from '../appearance';
import { describeOutcome } from './describeOutcome';

const RECORDED_KINDS: ScanOutcome['kind'][] = ['accepted', 'pending', 'alreadyMarked'];
const SETTINGS_KINDS: ScanOutcome['kind'][] = ['locationOff', 'lowAccuracy'];

interface ScanResultSheetProps {
  outcome: ScanOutcome;
  onRetry: () => void;
  onClose: () => void;
}

/** Covers the viewfinder and leaves the tabs in reach, unlike a modal sheet. */
export function ScanResultSheet({ outcome, onRetry, onClose }: ScanResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormat();
  const { openSettings, subscribeToForeground } = useServices().device;
  const { kind } = outcome;
  const isRecorded = RECORDED_KINDS.includes(kind);

  useBackHandler(onClose);
  useEffect(() => playHaptic(isRecorded ? 'success' : 'error'), [isRecorded]);
  // A result that stayed open overnight would pass for the next day's.
  useEffect(
    () => subscribeToForeground((isForeground) => !isForeground && onClose()),
    [subscribeToForeground, onClose],
  );

  return (
    <View style={styles.backdrop}>
      <ScrollView style={styles.sheet}>
        <MessageState
          {...getOutcomeAppearance(kind)}
          title={t(`attendanceScanner.titles.${kind}`)}
          message={describeOutcome(outcome, formatter)}
        >
          {isRecorded ? (
            <>
              <Button label={t('attendanceScanner.openJobs')} onPress={() => router.navigate('/supervisor/today')} />
              <Button variant="text" label={t('attendanceScanner.scanAnother')} onPress={onClose} />
            </>
          ) : (
            <Button icon="qrcode-scan" label={t('attendanceScanner.scanAgain')} onPress={onRetry} />
          )}
          {SETTINGS_KINDS.includes(kind) && (
            <Button variant="text" icon="cog-outline" label={t('common.openSettings')} onPress={openSettings} />
          )}
        </MessageState>
      </ScrollView>
    </View>
  );
}

function getOutcomeAppearance(kind: ScanOutcome['kind']): StatusAppearance {
  switch (kind) {
    case 'accepted':
      return { tone: 'success', icon: 'check-bold' };
    case 'pending':
      return { tone: 'pending', icon: 'cloud-upload-outline' };
    case 'clockSetBack':
      return getRejectionAppearance('invalidTime');
    case 'refused':
    case 'saveFailed':
      return { tone: 'danger', icon: 'alert-circle-outline' };
    default:
      return getRejectionAppearance(kind);
  }
}

const styles = StyleSheet.create({
  // The zIndex covers the torch button too.
  backdrop: { flex: 1, zIndex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexGrow: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
});
