import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { saveContractorSchema } from '@/domain/admin/requests';
import type { Contractor } from '@/domain/contractors/contractor';
import { useRouteArea } from '@/lib/admin/useRouteArea';
import { useNewRecord } from '@/lib/admin/useNewRecord';
import { useValidatedForm } from '@/lib/ui/useValidatedForm';

import { FormAreaField } from '../form/FormAreaField';
import { RecordFormScreen } from '../form/RecordFormScreen';

const newContractorSchema = saveContractorSchema.extend({ phoneNumber: saveContractorSchema.shape.phoneNumber.min(1) });

export function ContractorForm({ contractor }: { contractor?: Contractor }): ReactElement {
  const { t } = useTranslation();
  const newRecord = useNewRecord();
  const { districtId } = useRouteArea();
  const form = useValidatedForm(
    contractor ? saveContractorSchema : newContractorSchema,
    contractor
      ? { ...contractor, phoneNumber: '' }
      : { ...newRecord, districtId, name: '', registrationNo: '', phoneNumber: '' },
  );
  const { control } = form;

  return (
    <RecordFormScreen kind="contractor" record={contractor} form={form} uniqueFieldName="registrationNo">
      <Card>
        <FormTextField control={control} name="name" label={t('adminFields.name')} autoCapitalize="words" />
        <FormTextField
          control={control}
          name="registrationNo"
          label={t('adminFields.registrationNo')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="phoneNumber"
          label={t('adminFields.phoneMasked')}
          hint={t(contractor ? 'adminRecords.contractor.keepPhoneHint' : 'adminRecords.contractor.phoneHint')}
          placeholder={contractor?.phoneMasked}
          inputMode="tel"
        />
        <FormAreaField
          control={control}
          name="districtId"
          type="district"
          label={t('areaTypes.district')}
          isDisabled={contractor !== undefined}
        />
      </Card>
    </RecordFormScreen>
  );
}
