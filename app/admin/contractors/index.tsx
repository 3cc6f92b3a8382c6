import type { ReactElement } from 'react';

import { RecordListScreen } from '@/components/admin/list/RecordListScreen';
import { ContractorRecordCard } from '@/components/admin/records/recordCards';
import { createContractorSource } from '@/lib/admin/recordSources';
import { useRecordList } from '@/lib/admin/useRecordList';
import { useRowAreaLabels } from '@/lib/areas/useAreaLabel';

export default function AdminContractorsScreen(): ReactElement {
  const contractors = useRecordList(createContractorSource, ({ name, registrationNo }) => [name, registrationNo]);
  const getAreaLabel = useRowAreaLabels(
    'contractors',
    contractors.data?.map(({ districtId }) => districtId),
  );
  return (
    <RecordListScreen
      kind="contractor"
      list={contractors}
      lowestAreaType="district"
      renderItem={(contractor) => <ContractorRecordCard contractor={contractor} getAreaLabel={getAreaLabel} />}
    />
  );
}
