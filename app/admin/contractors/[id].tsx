import type { ReactElement } from 'react';

import { RouteRecordLoader } from '@/components/admin/form/RouteRecordLoader';
import { ContractorForm } from '@/components/admin/records/ContractorForm';
import { contractorSchema } from '@/domain/contractors/contractor';

export default function EditContractorScreen(): ReactElement {
  return (
    <RouteRecordLoader
      kind="contractor"
      schema={contractorSchema}
      renderForm={(contractor) => <ContractorForm contractor={contractor} />}
    />
  );
}
