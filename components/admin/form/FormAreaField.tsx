import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { AreaField } from '@/components/areas/AreaField';
import type { AreaType } from '@/domain/areas/area';

import type { BoundFieldProps } from './boundField';

/** The form's value is an area id. */
export function FormAreaField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundFieldProps<Values, Output> & { type: AreaType; isDisabled?: boolean }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <AreaField
      {...props}
      value={field.value ?? null}
      onChange={(area) => field.onChange(area.id)}
      error={fieldState.error?.message}
    />
  );
}
