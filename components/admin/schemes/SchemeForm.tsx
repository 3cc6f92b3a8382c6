import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { schemeFormSchema } from '@/domain/admin/schemeForm';
import { SCHEME_CATEGORIES, SCHEME_LEVELS, type Scheme } from '@/domain/schemes/scheme';
import { getCalendarDate } from '@/domain/time';
import { useNewRecord } from '@/lib/admin/useNewRecord';
import { useValidatedForm } from '@/lib/ui/useValidatedForm';

import { FormChoiceField } from '../form/FormChoiceField';
import { FormDateField } from '../form/FormDateField';
import { EMPTY_TEXT, FormLocalizedField } from '../form/FormLocalizedField';
import { RecordFormScreen } from '../form/RecordFormScreen';
import { RuleEditor } from './RuleEditor';

const EMPTY_SCHEME = {
  title: EMPTY_TEXT,
  highlight: EMPTY_TEXT,
  summary: EMPTY_TEXT,
  benefits: EMPTY_TEXT,
  howToApply: EMPTY_TEXT,
  eligibilityRules: [],
};

export function SchemeForm({ scheme }: { scheme?: Scheme }): ReactElement {
  const { t } = useTranslation();
  const newRecord = useNewRecord();
  const form = useValidatedForm(schemeFormSchema, {
    ...(scheme ?? { ...newRecord, ...EMPTY_SCHEME, informationDate: getCalendarDate(new Date()) }),
    otherConditions: scheme?.otherConditions ?? EMPTY_TEXT,
  });
  const { control } = form;

  return (
    <RecordFormScreen kind="scheme" record={scheme} form={form}>
      <Card>
        <FormLocalizedField control={control} name="title" label={t('adminFields.title')} />
        <FormChoiceField
          control={control}
          name="level"
          label={t('adminFields.level')}
          options={SCHEME_LEVELS.map((value) => ({ value, label: t(`schemeLevels.${value}`) }))}
        />
        <FormChoiceField
          control={control}
          name="category"
          label={t('adminFields.category')}
          options={SCHEME_CATEGORIES.map((value) => ({ value, label: t(`schemeCategories.${value}`) }))}
        />
        <FormLocalizedField control={control} name="summary" label={t('adminFields.summary')} multiline />
      </Card>
      <Card>
        <FormLocalizedField
          control={control}
          name="highlight"
          label={t('adminFields.highlight')}
          hint={t('adminRecords.scheme.highlightHint')}
        />
        <FormLocalizedField control={control} name="benefits" label={t('adminFields.benefits')} multiline />
      </Card>
      <Card title={t('adminFields.eligibilityRules')}>
        <Controller
          control={control}
          name="eligibilityRules"
          render={({ field, fieldState }) => (
            <RuleEditor rules={field.value} onChange={field.onChange} error={fieldState.error?.message} />
          )}
        />
        <FormLocalizedField
          control={control}
          name="otherConditions"
          label={t('adminFields.otherConditions')}
          hint={t('adminRecords.scheme.otherConditionsHint')}
          multiline
        />
      </Card>
      <Card>
        <FormLocalizedField control={control} name="howToApply" label={t('adminFields.howToApply')} multiline />
        <FormDateField control={control} name="informationDate" label={t('adminFields.informationDate')} />
      </Card>
    </RecordFormScreen>
  );
}
