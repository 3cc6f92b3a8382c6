import { useLocalSearchParams } from 'expo-router';

import type { GpPath } from '@/domain/areas/area';
import { useIdentity } from '@/lib/session/useIdentity';

/** The area that the route's parameters name. A district administrator always gets their own district. */
export function useRouteArea(): Partial<GpPath> {
  const { districtId, blockId, gpId } = useLocalSearchParams<Partial<GpPath>>();
  const { area } = useIdentity();
  return { districtId: area.districtId ?? districtId, blockId, gpId };
}
