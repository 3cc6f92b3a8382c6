import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryFallback } from '@/components/data/QueryFallback';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useGpAttendance } from '@/lib/attendance/useGpAttendance';
import { layout } from '@/styles/layout';

import { SupervisorMonthCard } from './SupervisorMonthCard';

/** Each supervisor's month in the VDO's GP. It does not scroll by itself. */
export function GpAttendanceSection({ month }: { month: string }): ReactElement {
  const { t } = useTranslation();
  const supervisors = useGpAttendance(month);

  return (
    <View style={layout.stack}>
      <Text variant="title" role="heading">
        {t('attendanceGp.title')}
      </Text>
      {supervisors.data?.map((supervisor) => (
        <SupervisorMonthCard key={supervisor.id} month={month} supervisor={supervisor} />
      )) ?? <QueryFallback query={supervisors} />}
      {supervisors.data?.length === 0 && (
        <Notice
          tone="neutral"
          icon="account-off-outline"
          title={t('attendance.noSupervisorsTitle')}
          message={t('attendance.noSupervisorsMessage')}
        />
      )}
    </View>
  );
}
