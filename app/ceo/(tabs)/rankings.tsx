import type { ReactElement } from 'react';

import { DistrictRankings } from '@/components/oversight/rankings/DistrictRankings';
import { useIdentity } from '@/lib/session/useIdentity';

export default function CeoRankingsScreen(): ReactElement | null {
  const { districtId } = useIdentity().area;
  return districtId === null ? null : <DistrictRankings districtId={districtId} isTopLevel />;
}
