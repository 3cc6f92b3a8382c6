import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AreaDashboard } from '@/components/oversight/dashboard/AreaDashboard';

export default function AreaDashboardScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AreaDashboard areaId={id} />;
}
