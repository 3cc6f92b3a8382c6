import { useServices } from '@/context/services';
import { getAreaId } from '@/domain/areas/area';
import { useFormat } from '@/lib/i18n/useFormat';
import { useSessionState } from '@/lib/session/useIdentity';

import { useArea } from './useAreas';

/** "Rajsamand block", or the state's name for a null `areaId`; undefined until the area is known. */
export function useAreaLabel(areaId: string | null): string | undefined {
  const { config } = useServices();
  const { language, formatAreaLabel } = useFormat();
  const area = useArea(areaId).data;

  if (areaId === null) return config.stateName[language];
  return area ? formatAreaLabel(area.type, area) : undefined;
}

/** Names an official's posting, or a citizen's GP and district. */
export function useHomeAreaLabel(): string | undefined {
  const { official, citizenLocation } = useSessionState();
  const { formatAreaName } = useFormat();
  const postingLabel = useAreaLabel(official && getAreaId(official));

  if (official || !citizenLocation) return postingLabel;
  return `${formatAreaName(citizenLocation.gp)} · ${formatAreaName(citizenLocation.district)}`;
}
