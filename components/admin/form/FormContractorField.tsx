import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CachedList } from '@/components/data/CachedList';
import { ListRow } from '@/components/ui/ListRow';
import { MessageState } from '@/components/ui/MessageState';
import { NoMatchState } from '@/components/ui/NoMatchState';
import { SearchField } from '@/components/ui/SearchField';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { matchesSearch } from '@/domain/search';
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
  const [searchText, setSearchText] = useState('');
  const selected = useContractor(field.value);
  const contractors = useDistrictContractors(isOpen ? districtId : null);
  const matches = contractors.data?.filter((item) => matchesSearch([item.name, item.registrationNo], searchText));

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
        <Sheet title={props.label} onClose={() => setIsOpen(false)} isScrollable={false}>
          <CachedList
            query={{ ...contractors, data: matches }}
            hasSyncBanner={false}
            header={
              <SearchField label={t('contractors.searchLabel')} value={searchText} onChangeText={setSearchText} />
            }
            renderItem={(item) => (
              <ListRow title={item.name} description={item.registrationNo} onPress={() => selectContractor(item.id)} />
            )}
            emptyState={
              searchText ? (
                <NoMatchState />
              ) : (
                <MessageState
                  icon={RECORD_ICONS.contractor}
                  title={t('contractors.districtEmptyTitle')}
                  message={t('adminRecords.project.addContractorFirst')}
                />
              )
            }
          />
        </Sheet>
      )}
    </>
  );
}
