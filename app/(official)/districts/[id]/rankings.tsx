import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DistrictRankings } from '@/components/oversight/rankings/DistrictRankings';

export default function DistrictRankingsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DistrictRankings districtId={id} />;
}
