import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Chip, ChipGroup } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';

import type { BoundFieldProps } from './boundField';

interface ChoiceProps<Value> {
  options: { value: Value; label: string }[];
  /** Runs after the choice changes, to reset the fields that depend on it. */
  onChange?: (value: Value) => void;
}

/** One choice among a few, all visible. */
export function FormChoiceField<Values extends FieldValues, Output, Value>({
  control,
  name,
  options,
  onChange,
  ...props
}: BoundFieldProps<Values, Output> & ChoiceProps<Value>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  function selectValue(value: Value): void {
    if (value === field.value) return;
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <Field {...props} error={fieldState.error?.message}>
      <ChipGroup>
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            icon={value === field.value ? 'check' : undefined}
            isSelected={value === field.value}
            onPress={() => selectValue(value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
