import type { Posting } from '../accounts/posting';
import { gpPathSchema } from '../areas/area';
import { getDistanceM, PRECISE_ACCURACY_M, type Position } from '../position';
import type { Site } from '../sites/site';
import { getCalendarDate } from '../time';
import type { Attendance, RejectionReason } from './attendance';

interface ScanInput {
  id: string;
  /** The supervisor's posting on the scan's date. */
  posting: Posting;
  /** Null unless the code is an active site's, with a valid signature. */
  site: Site | null;
  position: Position | null;
  /** The capture time by the server's clock; null when it is implausible. */
  capturedAt: Date | null;
  /** The sites at which the supervisor already has an accepted scan on that date. */
  markedSiteIds: string[];
  now: Date;
}

/** Decides a scan and returns its record. */
export function createScan(input: ScanInput): Attendance {
  const { id, posting, site, position, capturedAt, now } = input;
  const scannedAt = capturedAt ?? now;
  const date = getCalendarDate(scannedAt);
  const reason = getRejectionReason(input);

  return {
    id,
    userId: posting.userId,
    userName: posting.userName,
    ...gpPathSchema.parse(posting),
    siteId: site?.id ?? null,
    siteName: site?.name ?? null,
    date,
    scannedAt: scannedAt.toISOString(),
    createdAt: now.toISOString(),
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    distanceM: site && position && getDistanceM(position, site),
    accepted: reason === null,
    reason,
    isLate: date < getCalendarDate(now),
    voidReason: null,
  };
}

function getRejectionReason({ posting, site, position, capturedAt, markedSiteIds }: ScanInput): RejectionReason | null {
  if (!capturedAt) return 'invalidTime';
  if (!site) return 'badCode';
  if (site.gpId !== posting.gpId) return 'wrongArea';
  return getPositionRejection(position, site) ?? (markedSiteIds.includes(site.id) ? 'alreadyMarked' : null);
}

/** The part of the decision that the phone can make too. `site` is null when the phone has not stored it. */
export function getPositionRejection(position: Position | null, site: Site | null): RejectionReason | null {
  if (!position) return 'locationOff';
  if (position.isMocked) return 'mockLocation';
  if (!site) return null;
  if (position.accuracyM > Math.max(PRECISE_ACCURACY_M, site.radiusM)) return 'lowAccuracy';
  return getDistanceM(position, site) > site.radiusM ? 'tooFar' : null;
}

/** Returns whether the scan makes its date a present day. */
export function isCountedScan({ accepted, voidReason }: Pick<Attendance, 'accepted' | 'voidReason'>): boolean {
  return accepted && voidReason === null;
}

/** Only a late upload rests on the phone's clock, so only it can be voided. */
export function isVoidableScan(scan: Pick<Attendance, 'accepted' | 'voidReason' | 'isLate'>): boolean {
  return isCountedScan(scan) && scan.isLate;
}
