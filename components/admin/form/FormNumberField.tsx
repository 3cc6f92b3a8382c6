import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';

import type { BoundFieldProps } from './boundField';

function parseNumber(text: string): number | null {
  return text.trim() === '' ? null : Number(text);
}

/** The form's value is a number: null while the field is empty, and NaN for other text, which schemas refuse. */
export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundFieldProps<Values, Output> & { inputMode: 'numeric' | 'decimal' }): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  // Formatting the number would drop the "." and "0" of "25.05" while it is being typed.
  const [typedText, setTypedText] = useState('');

  return (
    <TextField
      {...props}
      ref={ref}
      value={Object.is(parseNumber(typedText), value) ? typedText : String(value ?? '')}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(parseNumber(text));
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
