import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addCalendarMonths, getCalendarMonth } from '@/domain/time';
import { useFormat } from '@/lib/i18n/useFormat';

import { Stepper } from './Stepper';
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
    <Stepper
      previousLabel={t('common.previousMonth')}
      nextLabel={t('common.nextMonth')}
      hasNext={canSelectFuture || month < getCalendarMonth(new Date())}
      onStep={(offset) => onChange(addCalendarMonths(month, offset))}
    >
      <Text variant="title" align="center">
        {formatMonth(month)}
      </Text>
    </Stepper>
  );
}
