import { attendanceSchema } from '@/domain/attendance/attendance';
import { useCachedList } from '@/lib/cache/useCachedList';
import type { CachedQuery } from '@/lib/cache/useCachedQuery';
import { selectUnconfirmedItems, useQueueItems } from '@/lib/queue/useQueue';
import { useOfficial } from '@/lib/session/useIdentity';
import { useGpSites } from '@/lib/sites/useGpSites';

import { createOwnScansQuery, UNPAGED_LIMIT } from './queries';
import { createQueuedScanView, sortNewestFirst, type ScanView } from './scanView';

/** The supervisor's scans in a yyyy-MM month or on a yyyy-MM-dd date, queued ones included, newest first. */
export function useOwnScans(period: string): CachedQuery<ScanView[]> {
  const { id: userId } = useOfficial();
  const items = useQueueItems();
  const sites = useGpSites().data ?? [];
  const stored = useCachedList({
    key: `attendance/ownScans/${period}`,
    itemSchema: attendanceSchema,
    pageSize: UNPAGED_LIMIT,
    createQuery: (firestore) => createOwnScansQuery(firestore, userId, period),
  });

  const queuedScans = selectUnconfirmedItems(items, 'recordAttendance', stored.updatedAt)
    .filter((item) => !stored.data?.some(({ id }) => id === item.id))
    .map((item) => createQueuedScanView(item, sites))
    .filter((scan) => scan.date.startsWith(period));
  const scans = sortNewestFirst([...queuedScans, ...(stored.data ?? [])]);
  return { ...stored, data: stored.data || scans.length > 0 ? scans : undefined };
}
