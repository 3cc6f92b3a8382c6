import { isCountedScan } from '@/domain/attendance/scan';
import type { Coordinates } from '@/domain/position';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';

import type { ScanView } from './scanView';
import { useOwnScans } from './useOwnScans';

/** The coordinates are the latest scan's, because a supervisor cannot read the sites of an earlier posting. */
export interface AttendedSite extends Coordinates {
  id: string;
  name: string;
  dayCount: number;
  lastScannedAt: string;
}

/** The sites at which the supervisor was marked present in `month`, the most attended first. */
export function useAttendedSites(month: string): CachedQuery<AttendedSite[]> {
  const scans = useOwnScans(month);
  return { ...scans, data: scans.data && groupBySite(scans.data.filter(isCountedScan)) };
}

/** `scans` are newest first. */
function groupBySite(scans: ScanView[]): AttendedSite[] {
  const sites = new Map<string, AttendedSite>();
  for (const { siteId, siteName, lat, lng, scannedAt } of scans) {
    if (siteId === null || siteName === null || lat === null || lng === null) continue;
    const site = sites.get(siteId) ?? { id: siteId, name: siteName, lat, lng, dayCount: 0, lastScannedAt: scannedAt };
    sites.set(siteId, { ...site, dayCount: site.dayCount + 1 });
  }
  return [...sites.values()].sort((first, second) => second.dayCount - first.dayCount);
}
