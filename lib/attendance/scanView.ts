import { scanResultSchema, type Attendance } from '@/domain/attendance/attendance';
import { getPositionRejection } from '@/domain/attendance/scan';
import { getDistanceM } from '@/domain/position';
import type { QueueItem } from '@/domain/queue/queueItem';
import { parseQrPayload } from '@/domain/sites/qrPayload';
import type { Site } from '@/domain/sites/site';
import { getCalendarDate } from '@/domain/time';

/** A scan as screens show it: the server's record, or one from the upload queue. */
export interface ScanView extends Omit<
  Attendance,
  'userId' | 'userName' | 'districtId' | 'blockId' | 'gpId' | 'createdAt'
> {
  /** Whether the scan, or its voiding, has yet to reach the server. */
  isPending?: boolean;
  /** Known only for a scan from the queue. */
  radiusM?: number;
}

/** Until the server answers, `reason` is the rejection that the phone can foresee from its stored `sites`. */
export function createQueuedScanView(item: QueueItem<'recordAttendance'>, sites: Site[]): ScanView {
  const { qrPayload, position } = item.operation.payload;
  const siteId = parseQrPayload(qrPayload)?.siteId ?? null;
  const site = sites.find(({ id }) => id === siteId) ?? null;
  const view: ScanView = {
    id: item.id,
    siteId,
    siteName: site?.name ?? item.operation.display.siteName,
    radiusM: site?.radiusM,
    date: getCalendarDate(item.capturedAt),
    scannedAt: item.capturedAt,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    distanceM: site && position && getDistanceM(position, site),
    accepted: false,
    reason: siteId ? getPositionRejection(position, site) : 'badCode',
    isLate: false,
    voidReason: null,
    isPending: true,
  };

  const result = item.delivery.status === 'sent' ? scanResultSchema.safeParse(item.delivery.response).data : undefined;
  if (!result) return view;
  const { accepted, date, scannedAt, isLate, reason = null, distanceM = null } = result;
  const siteFields = { siteName: result.site?.name ?? null, radiusM: result.site?.radiusM };
  return { ...view, ...siteFields, accepted, date, scannedAt, isLate, reason, distanceM, isPending: false };
}

/** Returns whether the scan is queued and the phone foresees no rejection. */
export function isUndecidedScan({ accepted, reason }: ScanView): boolean {
  return !accepted && reason === null;
}

export function sortNewestFirst<Scan extends ScanView>(scans: Scan[]): Scan[] {
  return [...scans].sort((first, second) => second.scannedAt.localeCompare(first.scannedAt));
}
