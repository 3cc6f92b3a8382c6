import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon } from '@/components/ui/Icon';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { DayStatus } from '@/domain/attendance/dayStatus';
import { getCalendarDate } from '@/domain/time';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';
import { colors, MAX_BAR_FONT_SCALE, spacing, tones, TOUCH_TARGET_DP } from '@/styles/tokens';

import { DAY_APPEARANCES } from './appearance';
import { DayStatusChip } from './DayStatusChip';

const MARKED_STATUSES: DayStatus[] = ['present', 'absent', 'pending', 'dayOff'];

interface AttendanceCalendarProps {
  month: string;
  statusByDate: Record<string, DayStatus>;
  onSelectDate?: (date: string) => void;
}

export function AttendanceCalendar({ month, statusByDate, onSelectDate }: AttendanceCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const legendStatuses = MARKED_STATUSES.filter((status) => Object.values(statusByDate).includes(status));

  function renderDay(date: string, dayOfMonth: number): ReactElement {
    const status = statusByDate[date] ?? 'notPosted';
    const label = MARKED_STATUSES.includes(status)
      ? `${formatDate(date)}: ${t(`attendance.days.${status}`)}`
      : formatDate(date);
    const mark = <DayMark status={status} dayOfMonth={dayOfMonth} isToday={date === getCalendarDate(new Date())} />;

    return onSelectDate ? (
      <Touchable aria-label={label} onPress={() => onSelectDate(date)} style={styles.cell}>
        {mark}
      </Touchable>
    ) : (
      <View accessible role="img" aria-label={label} style={styles.cell}>
        {mark}
      </View>
    );
  }

  return (
    <View>
      <MonthCalendar month={month} renderDay={renderDay} />
      <View aria-hidden style={[layout.wrappingRow, styles.legend]}>
        {legendStatuses.map((status) => (
          <DayStatusChip key={status} status={status} />
        ))}
      </View>
    </View>
  );
}

interface DayMarkProps {
  status: DayStatus;
  dayOfMonth: number;
  isToday: boolean;
}

function DayMark({ status, dayOfMonth, isToday }: DayMarkProps): ReactElement {
  const { primary } = useTheme().colors;
  const { tone, icon } = DAY_APPEARANCES[status];
  const isMarked = MARKED_STATUSES.includes(status);
  const { text, background } = isMarked ? tones[tone] : { text: colors.secondaryText, background: colors.surface };

  return (
    <View
      style={[layout.center, styles.day, { backgroundColor: background, borderColor: isToday ? primary : background }]}
    >
      <Text color={text} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {dayOfMonth}
      </Text>
      {isMarked && (
        <View style={styles.badge}>
          <Icon name={icon} size={15} color={text} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', height: TOUCH_TARGET_DP, alignItems: 'center', justifyContent: 'center' },
  day: { width: 34, height: 34, borderWidth: 2, borderRadius: 17 },
  badge: { position: 'absolute', right: -6, bottom: -6, borderRadius: 8, backgroundColor: colors.surface },
  legend: { justifyContent: 'center', paddingVertical: spacing.sm },
});
