import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { joinDetails } from '@/components/ui/joinDetails';
import { ListRow } from '@/components/ui/ListRow';
import type { StatusAppearance } from '@/components/ui/StatusChip';
import { useTodayAttendance, type TodayAttendance } from '@/lib/attendance/useTodayAttendance';
import { useFormat } from '@/lib/i18n/useFormat';

const APPEARANCES: Record<TodayAttendance['status'], Partial<StatusAppearance>> = {
  loading: { icon: 'qrcode-scan' },
  notMarked: { icon: 'qrcode-scan' },
  present: { icon: 'check-circle', tone: 'success' },
  pending: { icon: 'cloud-upload-outline', tone: 'pending' },
  dayOff: { icon: 'calendar-blank-outline', tone: 'neutral' },
};

export function TodayAttendanceCard(): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { status, scan } = useTodayAttendance();

  const description = scan
    ? joinDetails([scan.siteName, formatTime(scan.scannedAt)])
    : t(status === 'dayOff' ? 'attendance.dayOffMessage' : 'attendance.scanHint');

  return (
    <Card>
      <ListRow
        {...APPEARANCES[status]}
        title={t(`attendance.today.${status}`)}
        description={description}
        onPress={() => router.navigate('/supervisor/attendance')}
      />
    </Card>
  );
}
