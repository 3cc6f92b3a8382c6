import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CachedList } from '@/components/data/CachedList';
import { Card } from '@/components/ui/Card';
import { MessageState } from '@/components/ui/MessageState';
import { MetricCard, MetricRow } from '@/components/ui/MetricCard';
import { MonthSelector } from '@/components/ui/MonthSelector';
import { Text } from '@/components/ui/Text';
import { getCalendarMonth } from '@/domain/time';
import { useOwnAttendance } from '@/lib/attendance/useOwnAttendance';
import { NO_VALUE } from '@/lib/i18n/formatFigures';
import { useFormat } from '@/lib/i18n/useFormat';
import { spacing } from '@/styles/tokens';

import { DAY_APPEARANCES } from '../appearance';
import { AttendanceCalendar } from '../AttendanceCalendar';
import { DayScansSheet } from '../DayScansSheet';
import { ScanCard } from '../ScanCard';

const COUNTED_STATUSES = ['present', 'absent', 'pending'] as const;

/** The supervisor's month: day counts, the calendar and the scan log. */
export function CalendarHistory(): ReactElement {
  const { t } = useTranslation();
  const { language, formatNumber, formatPattern } = useFormat();
  const [month, setMonth] = useState(() => getCalendarMonth(new Date()));
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const attendance = useOwnAttendance(month);
  const { scans, statusByDate, holidays } = attendance;

  return (
    <>
      <CachedList
        query={scans}
        header={
          <>
            <MetricRow>
              {COUNTED_STATUSES.map((status) => (
                <MetricCard
                  key={status}
                  tone={DAY_APPEARANCES[status].tone}
                  label={t(`attendance.days.${status}`)}
                  value={
                    scans.updatedAt || status === 'pending' ? formatNumber(attendance[`${status}DayCount`]) : NO_VALUE
                  }
                />
              ))}
            </MetricRow>
            <Card style={styles.calendar}>
              <MonthSelector month={month} onChange={setMonth} />
              <AttendanceCalendar month={month} statusByDate={statusByDate} onSelectDate={setSelectedDate} />
            </Card>
            <Text variant="title" role="heading">
              {t('attendanceHistory.scanLog')}
            </Text>
          </>
        }
        renderItem={(scan) => <ScanCard scan={scan} />}
        emptyState={
          <MessageState
            icon="qrcode-scan"
            title={t('attendanceHistory.noScansTitle')}
            message={t('attendanceHistory.noScansMessage')}
          />
        }
      />
      {selectedDate !== null && (
        <DayScansSheet
          title={formatPattern(selectedDate, 'EEEE, d MMMM')}
          caption={holidays.find(({ date }) => date === selectedDate)?.name[language]}
          status={statusByDate[selectedDate] ?? 'notPosted'}
          scans={{ ...scans, data: scans.data?.filter(({ date }) => date === selectedDate) }}
          onClose={() => setSelectedDate(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: 0, padding: spacing.xs },
});
