import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttendanceScanner } from '@/components/attendance/scanner/AttendanceScanner';
import { TabScreen } from '@/components/navigation/TabScreen';

export default function ScannerScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <TabScreen title={t('tabs.attendance')}>
      <AttendanceScanner />
    </TabScreen>
  );
}
