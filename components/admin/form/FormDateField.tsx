import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { DateField } from '@/components/ui/DateField';

import type { BoundFieldProps } from './boundField';

/** The form's value is a yyyy-MM-dd date. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundFieldProps<Values, Output> & { canSelectFuture?: boolean }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField {...props} value={field.value ?? null} onChange={field.onChange} error={fieldState.error?.message} />
  );
}
