import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraPanel } from '@/components/media/CameraPanel';
import { useScanner } from '@/lib/attendance/useScanner';

import { ScanGuide } from './ScanGuide';
import { ScanResultSheet } from './ScanResultSheet';

export function AttendanceScanner(): ReactElement {
  const { t } = useTranslation();
  const { phase, outcome, handleCode, resetScanner, dismissOutcome } = useScanner();

  return (
    <CameraPanel
      deniedMessage={t('attendanceScanner.cameraDenied')}
      // Set in every phase, because adding or removing it restarts Android's camera.
      onCodeScanned={handleCode}
    >
      {outcome && <ScanResultSheet outcome={outcome} onRetry={resetScanner} onClose={dismissOutcome} />}
      {!outcome && phase !== 'failed' && (
        <ScanGuide prompt={t(`attendanceScanner.prompts.${phase}`)} isBusy={phase !== 'scanning'} />
      )}
    </CameraPanel>
  );
}
