import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DistrictAttendance } from '@/components/attendance/report/DistrictAttendance';
import { Screen } from '@/components/ui/Screen';
import { useAreaLabel } from '@/lib/areas/useAreaLabel';

export default function DistrictAttendanceScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const areaLabel = useAreaLabel(id);

  return (
    <Screen title={t('tabs.attendance')} subtitle={areaLabel}>
      <DistrictAttendance districtId={id} />
    </Screen>
  );
}
