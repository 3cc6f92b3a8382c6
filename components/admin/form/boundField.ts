import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** The props of a field that is bound to a form from `useValidatedForm`. */
export interface BoundFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}
