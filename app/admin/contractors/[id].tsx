import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/admin/form/RecordLoader';
import { ContractorForm } from '@/components/admin/records/ContractorForm';
import { contractorSchema } from '@/domain/contractors/contractor';
import { useRouteRecord } from '@/lib/admin/useRouteRecord';

export default function EditContractorScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRouteRecord('contractor', contractorSchema);
  return (
    <RecordLoader
      title={t('adminRecords.contractor.edit')}
      query={query}
      renderForm={(contractor) => <ContractorForm contractor={contractor} />}
    />
  );
}
