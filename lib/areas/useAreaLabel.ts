import { useServices } from '@/context/services';
import { getAreaId, type Area, type AreaPath } from '@/domain/areas/area';
import { useFormat } from '@/lib/i18n/useFormat';
import { useSessionState } from '@/lib/session/useIdentity';

import { useArea, useListedAreas } from './useAreas';

/** Returns "Rajsamand block", or the state's name for a null `areaId`; undefined until the area is known. */
type AreaLabelGetter = (areaId: string | null) => string | undefined;

function useAreaLabelGetter(areas: Area[]): AreaLabelGetter {
  const { config } = useServices();
  const { language, formatAreaLabel } = useFormat();

  return (areaId) => {
    if (areaId === null) return config.stateName[language];
    const area = areas.find(({ id }) => id === areaId);
    return area && formatAreaLabel(area.type, area);
  };
}

export function useAreaLabel(areaId: string | null): string | undefined {
  const area = useArea(areaId).data;
  const getAreaLabel = useAreaLabelGetter(area ? [area] : []);
  return getAreaLabel(areaId);
}

/** Labels the area of each of the `rows` of the list `listKey`. */
export function useRowAreaLabels(listKey: string, rows: AreaPath[] = []): AreaLabelGetter {
  const areaIds = rows.flatMap((row) => getAreaId(row) ?? []);
  return useAreaLabelGetter(useListedAreas(listKey, areaIds));
}

/** Names an official's posting, or a citizen's GP and district. */
export function useHomeAreaLabel(): string | undefined {
  const { official, citizenLocation } = useSessionState();
  const { formatAreaName } = useFormat();
  const postingLabel = useAreaLabel(official && getAreaId(official));

  if (official || !citizenLocation) return postingLabel;
  return `${formatAreaName(citizenLocation.gp)} · ${formatAreaName(citizenLocation.district)}`;
}
