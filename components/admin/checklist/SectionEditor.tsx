import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FieldError } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/lib/i18n/useFormat';

import { FormLocalizedField } from '../form/FormLocalizedField';
import { RECORD_ICONS } from '../recordIcons';
import { QuestionFields, type ChecklistControl } from './QuestionFields';

interface SectionEditorProps {
  control: ChecklistControl;
  index: number;
  isOpen: boolean;
  onToggle: () => void;
  /** Each is left out where it does not apply. */
  onMoveUp?: () => void;
  onRemove?: () => void;
}

export function SectionEditor({
  control,
  index,
  isOpen,
  onToggle,
  onMoveUp,
  onRemove,
}: SectionEditorProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const section = useWatch({ control, name: 'sections' })[index];
  const { errors } = useFormState({ control });
  const [isConfirming, setIsConfirming] = useState(false);
  const title = section?.title[language] || t('adminChecklist.newSection');

  return (
    <Card>
      <ListRow
        icon={RECORD_ICONS.checklist}
        title={title}
        description={t('adminChecklist.questionCount', { count: section?.questions.length ?? 0 })}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
        onPress={onToggle}
      />
      {!isOpen && errors.sections?.[index] && <FieldError message={t('adminChecklist.hasErrors')} />}
      {isOpen && (
        <>
          <FormLocalizedField
            control={control}
            name={`sections.${index}.title`}
            label={t('adminChecklist.sectionTitle')}
          />
          <QuestionFields key={index} control={control} sectionIndex={index} />
          <ButtonRow>
            {onMoveUp && (
              <Button variant="outlined" icon="arrow-up" label={t('adminChecklist.moveSectionUp')} onPress={onMoveUp} />
            )}
            {onRemove && (
              <Button
                variant="outlined"
                icon="delete-outline"
                label={t('adminChecklist.removeSection')}
                onPress={() => setIsConfirming(true)}
              />
            )}
          </ButtonRow>
        </>
      )}
      {isConfirming && onRemove && (
        <ConfirmSheet
          title={title}
          message={t('adminChecklist.removeSectionMessage')}
          confirmLabel={t('adminChecklist.confirmRemove')}
          isDestructive
          onConfirm={onRemove}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
