import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Button, ButtonRow } from '@/components/ui/Button';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { combineDateAndTime } from '@/domain/admin/eventForm';
import { getCalendarDate } from '@/domain/time';
import { useFormat } from '@/lib/i18n/useFormat';

import type { BoundFieldProps } from './boundField';

const FIRST_HOUR = 6;
const HOUR_COUNT = 16;
const HOURS = Array.from({ length: HOUR_COUNT }, (_, index) => String(FIRST_HOUR + index).padStart(2, '0'));

/** The form's value is an HH:mm time. The sheet offers each half hour from 06:00 to 21:30. */
export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { formatTime } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const getLabel = (time: string): string => formatTime(combineDateAndTime(getCalendarDate(new Date()), time));

  function selectTime(time: string): void {
    field.onChange(time);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        {...props}
        icon="clock-outline"
        valueLabel={field.value ? getLabel(field.value) : null}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={props.label} onClose={() => setIsOpen(false)}>
          {HOURS.map((hour) => (
            <ButtonRow key={hour}>
              {[`${hour}:00`, `${hour}:30`].map((time) => (
                <Button
                  key={time}
                  variant={time === field.value ? 'filled' : 'outlined'}
                  label={getLabel(time)}
                  onPress={() => selectTime(time)}
                />
              ))}
            </ButtonRow>
          ))}
        </Sheet>
      )}
    </>
  );
}
