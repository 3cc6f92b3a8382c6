import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DistrictReadinessList } from '@/components/admin/readiness/DistrictReadinessList';
import { UnreadyGpList } from '@/components/admin/readiness/UnreadyGpList';
import { Screen } from '@/components/ui/Screen';
import { useRouteArea } from '@/lib/admin/useRouteArea';
import { useAreaLabel } from '@/lib/areas/useAreaLabel';

export default function ReadinessScreen(): ReactElement {
  const { t } = useTranslation();
  const { districtId = null } = useRouteArea();
  const areaLabel = useAreaLabel(districtId);

  return (
    <Screen title={t('adminReadiness.title')} subtitle={areaLabel}>
      {districtId ? <UnreadyGpList districtId={districtId} /> : <DistrictReadinessList />}
    </Screen>
  );
}
