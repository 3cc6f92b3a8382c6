import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DistrictContractors } from '@/components/contractors/DistrictContractors';
import { Screen } from '@/components/ui/Screen';
import { useAreaLabel } from '@/lib/areas/useAreaLabel';

export default function DistrictContractorsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const areaLabel = useAreaLabel(id);

  return (
    <Screen title={t('tabs.contractors')} subtitle={areaLabel}>
      <DistrictContractors districtId={id} />
    </Screen>
  );
}
