import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ExpandableList } from '@/components/ui/ExpandableList';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getAttendanceRatePct } from '@/domain/attendance/dayCounts';
import type { SupervisorAttendance } from '@/lib/attendance/supervisorAttendance';
import { useFormat } from '@/lib/i18n/useFormat';

import { AttendanceBar } from './AttendanceBar';
import { AttendanceCalendar } from './AttendanceCalendar';
import { LateScanRow } from './LateScanRow';

const COLLAPSED_SCAN_COUNT = 2;

interface SupervisorMonthCardProps {
  month: string;
  supervisor: SupervisorAttendance;
}

export function SupervisorMonthCard({ month, supervisor }: SupervisorMonthCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { name, lateScans, presentDayCount, absentDayCount } = supervisor;
  const caption = t('attendanceGp.dayCounts', { present: presentDayCount, absent: absentDayCount });

  return (
    <Card>
      <AttendanceBar
        title={name}
        caption={caption}
        ratePct={getAttendanceRatePct(supervisor)}
        onPress={() => setIsCalendarOpen(true)}
      />
      <ExpandableList
        items={lateScans}
        collapsedItemCount={COLLAPSED_SCAN_COUNT}
        expandLabel={t('attendanceGp.showAllLate', { total: lateScans.length })}
        renderItem={(scan) => <LateScanRow key={scan.id} scan={scan} userName={name} />}
      />
      {isCalendarOpen && (
        <Sheet title={name} onClose={() => setIsCalendarOpen(false)}>
          <Text variant="caption">{`${formatMonth(month)} · ${caption}`}</Text>
          <AttendanceCalendar month={month} statusByDate={supervisor.statusByDate} />
        </Sheet>
      )}
    </Card>
  );
}
