import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/context/services';
import type { saveChecklistSchema } from '@/domain/admin/requests';
import { MAX_QUESTIONS_PER_SECTION } from '@/domain/inspections/checklist';
import { layout } from '@/styles/layout';

import { EMPTY_TEXT, FormLocalizedField } from '../form/FormLocalizedField';
import { ItemHeader } from '../form/ItemHeader';

export type ChecklistControl = Control<z.infer<typeof saveChecklistSchema>, unknown>;

interface QuestionFieldsProps {
  control: ChecklistControl;
  sectionIndex: number;
}

export function QuestionFields({ control, sectionIndex }: QuestionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const name = `sections.${sectionIndex}.questions` as const;
  const { fields, append, remove, move } = useFieldArray({ control, name, keyName: 'key' });

  return (
    <>
      {fields.map(({ key }, index) => {
        const title = t('adminChecklist.numberedQuestion', { number: index + 1 });
        return (
          <View key={key}>
            <ItemHeader title={title} onRemove={fields.length > 1 ? () => remove(index) : undefined}>
              {index > 0 && (
                <IconButton
                  icon="arrow-up"
                  label={t('admin.form.moveItemUp', { item: title })}
                  onPress={() => move(index, index - 1)}
                />
              )}
            </ItemHeader>
            <View style={layout.stack}>
              <FormLocalizedField
                control={control}
                name={`${name}.${index}.text`}
                label={t('adminChecklist.question')}
                multiline
              />
            </View>
          </View>
        );
      })}
      {fields.length < MAX_QUESTIONS_PER_SECTION && (
        <Button
          variant="tonal"
          icon="plus"
          label={t('adminChecklist.addQuestion')}
          onPress={() => append({ id: device.createUuid(), text: EMPTY_TEXT })}
        />
      )}
    </>
  );
}
