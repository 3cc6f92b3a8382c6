import type { ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { LANGUAGES, type LocalizedText } from '@/domain/language';

import type { BoundFieldProps } from './boundField';

export const EMPTY_TEXT: LocalizedText = { hi: '', en: '' };

/** One input for each language of a `LocalizedText`. */
export function FormLocalizedField<Values extends FieldValues, Output>({
  name,
  label,
  hint,
  ...props
}: BoundFieldProps<Values, Output> & { multiline?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {LANGUAGES.map((language, index) => (
        <FormTextField
          {...props}
          key={language}
          name={`${name}.${language}` as FieldPath<Values>}
          label={t(`admin.form.localizedLabel.${language}`, { label })}
          hint={index === 0 ? hint : undefined}
        />
      ))}
    </>
  );
}
