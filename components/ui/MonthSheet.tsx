import { monthsInYear } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { addCalendarMonths, getCalendarMonth } from '@/domain/time';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Stepper } from './Stepper';
import { Text } from './Text';

const MIN_MONTH_WIDTH_DP = 84;

interface MonthSheetProps {
  /** yyyy-MM. */
  month: string;
  onSelect: (month: string) => void;
  onClose: () => void;
}

/** Picks the current month or an earlier one. */
export function MonthSheet({ month, onSelect, onClose }: MonthSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatPattern } = useFormat();
  const { fontScale } = useWindowDimensions();
  const [year, setYear] = useState(Number(month.slice(0, 4)));
  const currentMonth = getCalendarMonth(new Date());
  const options = Array.from({ length: monthsInYear }, (_, index) => addCalendarMonths(`${year}-01`, index));

  return (
    <Sheet title={t('monthPicker.title')} onClose={onClose}>
      <Stepper
        previousLabel={t('monthPicker.previousYear')}
        nextLabel={t('monthPicker.nextYear')}
        hasNext={`${year + 1}-01` <= currentMonth}
        onStep={(offset) => setYear(year + offset)}
      >
        <Text variant="title" align="center">
          {year}
        </Text>
      </Stepper>
      <View style={layout.wrappingRow}>
        {options.map((option) => (
          <Button
            key={option}
            variant={option === month ? 'filled' : 'outlined'}
            label={formatPattern(`${option}-01`, 'MMMM')}
            isDisabled={option > currentMonth}
            onPress={() => onSelect(option)}
            style={[styles.month, { flexBasis: MIN_MONTH_WIDTH_DP * fontScale }]}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  month: { flexGrow: 1, paddingHorizontal: 0 },
});
