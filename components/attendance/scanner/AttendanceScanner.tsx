import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CameraPanel } from '@/components/media/CameraPanel';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useScanner } from '@/lib/attendance/useScanner';
import { layout } from '@/styles/layout';
import { colors, radius, spacing } from '@/styles/tokens';

import { ScanResultSheet } from './ScanResultSheet';

const FRAME_CORNERS_PATH = 'M3 26V10q0-7 7-7h16M74 3h16q7 0 7 7v16M97 74v16q0 7-7 7H74M26 97H10q-7 0-7-7V74';

export function AttendanceScanner(): ReactElement {
  const { t } = useTranslation();
  const { phase, outcome, handleCode, resetScanner } = useScanner();

  return (
    <CameraPanel
      deniedMessage={t('attendanceScanner.cameraDenied')}
      onCodeScanned={phase === 'scanning' ? handleCode : undefined}
    >
      <View style={[layout.fill, layout.center]}>
        <View style={styles.frame}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100" aria-hidden>
            <Path d={FRAME_CORNERS_PATH} stroke={colors.surface} strokeWidth={4} strokeLinecap="round" fill="none" />
          </Svg>
        </View>
      </View>
      {outcome ? (
        <ScanResultSheet outcome={outcome} onClose={resetScanner} />
      ) : (
        <View aria-live="polite" style={[layout.row, styles.prompt]}>
          {phase === 'scanning' ? (
            <Icon name="qrcode" color={colors.text} />
          ) : (
            <ActivityIndicator color={colors.text} aria-hidden />
          )}
          <Text variant="label" style={layout.shrink}>
            {t(`attendanceScanner.prompts.${phase === 'failed' ? 'scanning' : phase}`)}
          </Text>
        </View>
      )}
    </CameraPanel>
  );
}

const styles = StyleSheet.create({
  frame: { width: '60%', height: '70%' },
  prompt: {
    alignSelf: 'center',
    margin: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
});
