import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DistrictAttendance } from '@/components/attendance/report/DistrictAttendance';
import { TabScreen } from '@/components/navigation/TabScreen';
import { useOfficial } from '@/lib/session/useIdentity';

export default function CeoAttendanceScreen(): ReactElement {
  const { t } = useTranslation();
  const { districtId } = useOfficial();

  return (
    <TabScreen title={t('tabs.attendance')}>
      {districtId !== null && <DistrictAttendance districtId={districtId} />}
    </TabScreen>
  );
}
