import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import type { StatusAppearance } from '@/components/ui/StatusChip';
import { useServices } from '@/context/services';
import type { ScanOutcome } from '@/lib/attendance/useScanOutcome';
import { useFormat } from '@/lib/i18n/useFormat';
import { playHaptic } from '@/lib/ui/toast';
import { useBackHandler } from '@/lib/ui/useBackHandler';
import { colors, radius } from '@/styles/tokens';

import { getRejectionAppearance } from '../appearance';
import { describeOutcome } from './describeOutcome';

const RECORDED_KINDS: ScanOutcome['kind'][] = ['accepted', 'pending', 'alreadyMarked'];
const SETTINGS_KINDS: ScanOutcome['kind'][] = ['locationOff', 'lowAccuracy'];

/** Covers the foot of the viewfinder and leaves the tabs in reach, unlike a modal sheet. */
export function ScanResultSheet({ outcome, onClose }: { outcome: ScanOutcome; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormat();
  const { openSettings } = useServices().device;
  const { kind } = outcome;
  const isRecorded = RECORDED_KINDS.includes(kind);

  useBackHandler(onClose);
  useEffect(() => playHaptic(isRecorded ? 'success' : 'error'), [isRecorded]);

  return (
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
          <Button icon="qrcode-scan" label={t('attendanceScanner.scanAgain')} onPress={onClose} />
        )}
        {SETTINGS_KINDS.includes(kind) && (
          <Button variant="text" icon="cog-outline" label={t('common.openSettings')} onPress={openSettings} />
        )}
      </MessageState>
    </ScrollView>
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
  sheet: {
    flexGrow: 0,
    // Above the torch button, which a tall sheet reaches on a small screen.
    zIndex: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
});
