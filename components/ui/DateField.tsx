import { useState, type ReactElement } from 'react';

import { useFormat } from '@/lib/i18n/useFormat';

import { DateSheet } from './DateSheet';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

interface DateFieldProps extends FieldProps {
  /** yyyy-MM-dd. */
  value: string | null;
  onChange: (date: string) => void;
  canSelectFuture?: boolean;
}

export function DateField({ value, onChange, canSelectFuture, ...field }: DateFieldProps): ReactElement {
  const { formatFullDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        {...field}
        icon="calendar-month-outline"
        valueLabel={value ? formatFullDate(value) : null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateSheet
          title={field.label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
          canSelectFuture={canSelectFuture}
        />
      )}
    </>
  );
}
