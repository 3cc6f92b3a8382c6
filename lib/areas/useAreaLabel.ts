import { useServices } from '@/context/services';
import { getAreaId, type Area } from '@/domain/areas/area';
import { useFormat } from '@/lib/i18n/useFormat';
import { useSessionState } from '@/lib/session/useIdentity';

import { useArea, useListedAreas } from './useAreas';

/** Returns "Rajsamand block", or the state's name for a null `areaId`; undefined until the area is known. */
export type AreaLabelGetter = (areaId: string | null) => string | undefined;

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

/** Labels the areas that the rows of the list `listKey` name, with one request. */
export function useRowAreaLabels(listKey: string, areaIds: (string | null)[] = []): AreaLabelGetter {
  return useAreaLabelGetter(
    useListedAreas(
      listKey,
      areaIds.filter((areaId) => areaId !== null),
    ),
  );
}

/** Names an official's posting, or a citizen's GP and district. */
export function useHomeAreaLabel(): string | undefined {
  const { official, citizenLocation } = useSessionState();
  const { formatAreaName } = useFormat();
  const postingLabel = useAreaLabel(official && getAreaId(official));

  if (official || !citizenLocation) return postingLabel;
  return `${formatAreaName(citizenLocation.gp)} · ${formatAreaName(citizenLocation.district)}`;
}
