import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { requiredNoteSchema } from '@/domain/schemas';

import { Button } from './Button';
import { ChoiceNoteField } from './ChoiceNoteField';
import { Sheet } from './Sheet';

interface ReasonSheetProps {
  texts: { title: string; confirm: string; choices: string[] };
  isDestructive: boolean;
  /** The caller holds the text, so closing the sheet does not lose it. */
  reason: string;
  onChange: (reason: string) => void;
  onSubmit: () => void;
  onClose: () => void;
}

/** Asks for a required reason, with common ones as one-tap choices. */
export function ReasonSheet({
  texts,
  isDestructive,
  reason,
  onChange,
  onSubmit,
  onClose,
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const [showsError, setShowsError] = useState(false);
  const isValid = requiredNoteSchema.safeParse(reason).success;

  return (
    <Sheet
      title={texts.title}
      onClose={onClose}
      footer={
        <Button
          variant={isDestructive ? 'danger' : 'filled'}
          label={texts.confirm}
          onPress={isValid ? onSubmit : () => setShowsError(true)}
        />
      }
    >
      <ChoiceNoteField
        label={t('reason.label')}
        choices={texts.choices}
        value={reason}
        onChange={onChange}
        error={showsError && !isValid ? t('reason.required') : undefined}
      />
    </Sheet>
  );
}
