import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { layout } from '@/styles/layout';
import { MAX_BAR_FONT_SCALE } from '@/styles/tokens';

import { Text } from './Text';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface MonthCalendarProps {
  /** yyyy-MM. */
  month: string;
  /** Draws the cell of a yyyy-MM-dd date. */
  renderDay: (date: string, dayOfMonth: number) => ReactElement;
}

/** The grid of one month. Pair it with `MonthSelector`. */
export function MonthCalendar({ month, renderDay }: MonthCalendarProps): ReactElement {
  return (
    <Calendar
      key={month}
      current={`${month}-01`}
      hideExtraDays
      customHeader={WeekdayHeader}
      dayComponent={({ date }: { date?: DateData }) => (date ? renderDay(date.dateString, date.day) : null)}
      theme={CALENDAR_THEME}
      style={styles.calendar}
    />
  );
}

function WeekdayHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.header}>
      {t('common.weekdays', { returnObjects: true }).map((weekday) => (
        <Text
          key={weekday}
          variant="caption"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={layout.fill}
        >
          {weekday}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  header: { flexDirection: 'row' },
});
