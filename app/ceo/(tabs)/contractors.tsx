import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DistrictContractors } from '@/components/contractors/DistrictContractors';
import { TabScreen } from '@/components/navigation/TabScreen';
import { useOfficial } from '@/lib/session/useIdentity';

export default function CeoContractorsScreen(): ReactElement {
  const { t } = useTranslation();
  const { districtId } = useOfficial();

  return (
    <TabScreen title={t('tabs.contractors')}>
      {districtId !== null && <DistrictContractors districtId={districtId} />}
    </TabScreen>
  );
}
