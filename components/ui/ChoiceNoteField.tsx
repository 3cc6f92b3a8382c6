import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_NOTE_LENGTH } from '@/domain/limits';

import { Chip } from './Chips';
import { Field, FieldError, type FieldProps } from './Field';
import { Input } from './TextField';

interface ChoiceNoteFieldProps extends FieldProps {
  choices: string[];
  value: string;
  onChange: (note: string) => void;
}

/** A note that one tap on a common wording fills in, and that can also be typed. */
export function ChoiceNoteField({ choices, value, onChange, error, ...field }: ChoiceNoteFieldProps): ReactElement {
  const { t } = useTranslation();

  function selectChoice(choice: string): void {
    const hasTypedText = value.trim() !== '' && !choices.includes(value);
    onChange(hasTypedText ? `${value.trim()} ${choice}`.slice(0, MAX_NOTE_LENGTH) : choice);
  }

  return (
    <Field {...field}>
      {/* Above the choices, because on a small screen the input is below the viewport. */}
      {error !== undefined && <FieldError message={error} />}
      {/* One per line: wrapped chips would move under the finger when a check mark widens one. */}
      <View>
        {choices.map((choice) => (
          <Chip
            key={choice}
            label={choice}
            icon={choice === value ? 'check' : undefined}
            isSelected={choice === value}
            onPress={() => selectChoice(choice)}
          />
        ))}
      </View>
      <Input
        multiline
        aria-label={field.label}
        placeholder={t('reason.placeholder')}
        maxLength={MAX_NOTE_LENGTH}
        isInvalid={error !== undefined}
        value={value}
        onChangeText={onChange}
      />
    </Field>
  );
}
