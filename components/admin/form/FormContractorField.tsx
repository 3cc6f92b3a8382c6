import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/data/PickerSheet';
import { MessageState } from '@/components/ui/MessageState';
import { SelectField } from '@/components/ui/SelectField';
import { useContractor } from '@/lib/contractors/districtQueries';
import { useDistrictContractors } from '@/lib/contractors/useDistrictContractors';

import { RECORD_ICONS } from '../recordIcons';
import type { BoundFieldProps } from './boundField';

/** The form's value is the id of a contractor of `districtId`. The field is disabled while that is null. */
export function FormContractorField<Values extends FieldValues, Output>({
  control,
  name,
  districtId,
  ...props
}: BoundFieldProps<Values, Output> & { districtId: string | null }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selected = useContractor(field.value);
  const contractors = useDistrictContractors(isOpen ? districtId : null);

  function selectContractor(contractorId: string): void {
    field.onChange(contractorId);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        {...props}
        valueLabel={selected.data?.name ?? null}
        error={fieldState.error?.message}
        isDisabled={districtId === null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={props.label}
          searchLabel={t('contractors.searchLabel')}
          query={contractors}
          getSearchTerms={(item) => [item.name, item.registrationNo]}
          describeItem={(item) => ({ title: item.name, description: item.registrationNo })}
          emptyState={
            <MessageState
              icon={RECORD_ICONS.contractor}
              title={t('contractors.districtEmptyTitle')}
              message={t('adminRecords.project.addContractorFirst')}
            />
          }
          onSelect={(item) => selectContractor(item.id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
