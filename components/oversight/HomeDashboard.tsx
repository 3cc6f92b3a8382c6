import type { ReactElement } from 'react';

import { getAreaId } from '@/domain/areas/area';
import { useIdentity } from '@/lib/session/useIdentity';

import { AreaDashboard } from './dashboard/AreaDashboard';

/** The home of a BDO, CEO or SMD. */
export function HomeDashboard(): ReactElement {
  return <AreaDashboard areaId={getAreaId(useIdentity().area)} isTopLevel />;
}
