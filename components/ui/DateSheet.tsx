import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getCalendarDate, getCalendarMonth } from '@/domain/time';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';
import { colors, MAX_BAR_FONT_SCALE, TOUCH_TARGET_DP } from '@/styles/tokens';

import { MonthCalendar } from './MonthCalendar';
import { MonthSelector } from './MonthSelector';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateSheetProps {
  title: string;
  /** yyyy-MM-dd. */
  value: string | null;
  onChange: (date: string) => void;
  onClose: () => void;
  canSelectFuture?: boolean;
}

/** A calendar that closes once a date is selected. */
export function DateSheet({ title, value, onChange, onClose, canSelectFuture = false }: DateSheetProps): ReactElement {
  const { formatFullDate } = useFormat();
  const { primary, primaryContainer } = useTheme().colors;
  const today = getCalendarDate(new Date());
  const [visibleMonth, setVisibleMonth] = useState(getCalendarMonth(value || today));

  function renderDay(date: string, dayOfMonth: number): ReactElement {
    const isSelected = date === value;
    return (
      <Touchable
        aria-label={formatFullDate(date)}
        disabled={!canSelectFuture && date > today}
        onPress={() => {
          onChange(date);
          onClose();
        }}
        style={[layout.center, styles.cell]}
      >
        <View
          style={[
            layout.center,
            styles.day,
            date === today && { backgroundColor: primaryContainer },
            isSelected && { backgroundColor: primary },
          ]}
        >
          <Text color={isSelected ? colors.onPrimary : colors.text} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {dayOfMonth}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <MonthSelector month={visibleMonth} onChange={setVisibleMonth} canSelectFuture={canSelectFuture} />
      <MonthCalendar month={visibleMonth} renderDay={renderDay} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', height: TOUCH_TARGET_DP },
  day: { width: 38, height: 38, borderRadius: 19 },
});
