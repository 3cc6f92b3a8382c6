import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addCalendarMonths, getCalendarMonth } from '@/domain/time';
import { useFormat } from '@/lib/i18n/useFormat';
import { layout } from '@/styles/layout';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface MonthSelectorProps {
  /** yyyy-MM. */
  month: string;
  onChange: (month: string) => void;
  canSelectFuture?: boolean;
}

export function MonthSelector({ month, onChange, canSelectFuture = false }: MonthSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();

  return (
    <View style={layout.row}>
      <IconButton
        icon="chevron-left"
        label={t('common.previousMonth')}
        onPress={() => onChange(addCalendarMonths(month, -1))}
      />
      <Text variant="title" align="center" aria-live="polite" style={layout.fill}>
        {formatMonth(month)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('common.nextMonth')}
        isDisabled={!canSelectFuture && month >= getCalendarMonth(new Date())}
        onPress={() => onChange(addCalendarMonths(month, 1))}
      />
    </View>
  );
}
