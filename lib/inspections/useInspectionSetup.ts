import { useServices } from '@/context/services';
import type { Area } from '@/domain/areas/area';
import type { Checklist } from '@/domain/inspections/checklist';
import type { Site } from '@/domain/sites/site';
import { useArea } from '@/lib/areas/useAreas';
import { combineQueries } from '@/lib/cache/combineQueries';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';
import { useIdentity } from '@/lib/session/useIdentity';
import { useGpSites } from '@/lib/sites/useGpSites';

import { readInspectionDrafts, type DraftSubject } from './inspectionDrafts';
import { useChecklist } from './useChecklist';

interface InspectionSetup {
  gp: Area;
  sites: Site[];
  checklist: Checklist | null;
}

/** Everything that the VDO needs to begin an inspection. */
export function useInspectionSetup(): CachedQuery<InspectionSetup> {
  const gp = useArea(useIdentity().area.gpId);
  const sites = useGpSites();
  const checklist = useChecklist();

  const data =
    gp.data && sites.data && checklist.data !== undefined
      ? { gp: gp.data, sites: sites.data, checklist: checklist.data }
      : undefined;
  return combineQueries([gp, sites, checklist], data);
}

/** A draft keeps the checklist version under which it began, but follows changes to its site. */
export function useDraftSubject(siteId: string): CachedQuery<DraftSubject | null> {
  const services = useServices();
  const { ownerId } = useIdentity();
  const setup = useInspectionSetup();
  const site = setup.data?.sites.find(({ id }) => id === siteId);

  const draft = readInspectionDrafts(services, ownerId).find(({ subject }) => subject.site.id === siteId);
  if (draft) return { ...setup, data: { ...draft.subject, site: site ?? draft.subject.site } };
  if (!setup.data) return { ...setup, data: undefined };

  const { gp, checklist } = setup.data;
  return { ...setup, data: site && checklist ? { site, gp, checklist } : null };
}
