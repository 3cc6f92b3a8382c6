import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getCalendarDate, getCalendarMonth } from '@/domain/time';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';
import { colors, MAX_BAR_FONT_SCALE, TOUCH_TARGET_DP } from '@/styles/tokens';

import type { FieldProps } from './Field';
import { MonthCalendar } from './MonthCalendar';
import { MonthSelector } from './MonthSelector';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateFieldProps extends FieldProps {
  /** yyyy-MM-dd. */
  value: string | null;
  onChange: (date: string) => void;
  canSelectFuture?: boolean;
}

export function DateField({ value, onChange, canSelectFuture = false, ...field }: DateFieldProps): ReactElement {
  const { formatFullDate } = useFormat();
  const { primary, primaryContainer } = useTheme().colors;
  const [visibleMonth, setVisibleMonth] = useState<string | null>(null);
  const today = getCalendarDate(new Date());

  function renderDay(date: string, dayOfMonth: number): ReactElement {
    const isSelected = date === value;
    return (
      <Touchable
        aria-label={formatFullDate(date)}
        disabled={!canSelectFuture && date > today}
        onPress={() => {
          onChange(date);
          setVisibleMonth(null);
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
    <>
      <SelectField
        {...field}
        icon="calendar-month-outline"
        valueLabel={value ? formatFullDate(value) : null}
        onPress={() => setVisibleMonth(getCalendarMonth(value || today))}
      />
      {visibleMonth !== null && (
        <Sheet title={field.label} onClose={() => setVisibleMonth(null)}>
          <MonthSelector month={visibleMonth} onChange={setVisibleMonth} canSelectFuture={canSelectFuture} />
          <MonthCalendar month={visibleMonth} renderDay={renderDay} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', height: TOUCH_TARGET_DP },
  day: { width: 38, height: 38, borderRadius: 19 },
});
