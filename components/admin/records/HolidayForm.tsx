import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { holidaySchema, type Holiday } from '@/domain/attendance/holiday';
import { useRouteArea } from '@/lib/admin/useRouteArea';
import { useNewRecord } from '@/lib/admin/useNewRecord';
import { useIdentity } from '@/lib/session/useIdentity';
import { useValidatedForm } from '@/lib/ui/useValidatedForm';

import { FormAreaField } from '../form/FormAreaField';
import { FormDateField } from '../form/FormDateField';
import { EMPTY_TEXT, FormLocalizedField } from '../form/FormLocalizedField';
import { RecordFormScreen } from '../form/RecordFormScreen';

export function HolidayForm({ holiday }: { holiday?: Holiday }): ReactElement {
  const { t } = useTranslation();
  const { role } = useIdentity();
  const newRecord = useNewRecord();
  const { districtId = null } = useRouteArea();
  const form = useValidatedForm(holidaySchema, holiday ?? { ...newRecord, districtId, name: EMPTY_TEXT });
  const { control } = form;
  const isStateWide = useWatch({ control, name: 'districtId' }) === null;

  function setStateWide(value: boolean): void {
    if (value === isStateWide) return;
    form.setValue('districtId', value ? null : '', { shouldDirty: true, shouldValidate: value });
  }

  return (
    <RecordFormScreen kind="holiday" record={holiday} form={form}>
      <Card>
        <FormLocalizedField control={control} name="name" label={t('adminFields.name')} />
        <FormDateField
          control={control}
          name="date"
          label={t('adminFields.date')}
          hint={t('adminRecords.holiday.dateHint')}
          canSelectFuture
        />
        {role === 'smd' && (
          <Field label={t('adminRecords.holiday.appliesTo')}>
            <SegmentedControl
              label={t('adminRecords.holiday.appliesTo')}
              options={[
                { value: true, label: t('adminRecords.holiday.wholeState') },
                { value: false, label: t('adminRecords.holiday.oneDistrict') },
              ]}
              value={isStateWide}
              onChange={setStateWide}
            />
          </Field>
        )}
        {!isStateWide && (
          <FormAreaField control={control} name="districtId" type="district" label={t('areaTypes.district')} />
        )}
      </Card>
    </RecordFormScreen>
  );
}
