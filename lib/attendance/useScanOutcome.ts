import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/services';
import type { RejectionReason } from '@/domain/attendance/attendance';
import { isCountedScan } from '@/domain/attendance/scan';
import { hasOperation } from '@/domain/queue/queueItem';
import type { Refusal } from '@/domain/refusals';
import type { Site } from '@/domain/sites/site';
import { getCalendarDate } from '@/domain/time';
import { useQueueItems } from '@/lib/queue/useQueue';

import { createQueuedScanView, type ScanView } from './scanView';
import { useOwnScans } from './useOwnScans';

/** How long the supervisor waits for the server before the scan is shown as pending. */
const RESPONSE_TIMEOUT_MS = 4000;

export type ScanOutcome =
  | { kind: 'accepted' | 'pending' | RejectionReason; scan: ScanView }
  | { kind: 'refused'; refusal: Refusal }
  | { kind: 'clockSetBack' | 'saveFailed' };

/** The outcome of a queued scan: the server's once it is known, and until then the phone's. Null while waiting. */
export function useScanOutcome(itemId: string | null, sites: Site[]): ScanOutcome | null {
  const isConnected = useStore(useServices().connection.store, (state) => state.isConnected);
  const item = useQueueItems().find(({ id }) => id === itemId);
  const todayScans = useOwnScans(getCalendarDate(new Date())).data ?? [];
  const [timedOutItemId, setTimedOutItemId] = useState<string | null>(null);

  useEffect(() => {
    if (itemId === null) return;
    const timer = setTimeout(() => setTimedOutItemId(itemId), RESPONSE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [itemId]);

  if (!item || !hasOperation(item, 'recordAttendance')) return null;
  if (item.delivery.status === 'failed') return { kind: 'refused', refusal: item.delivery.refusal };

  const scan = createQueuedScanView(item, sites);
  if (scan.accepted) return { kind: 'accepted', scan };
  if (scan.reason) return { kind: scan.reason, scan };
  if (isConnected && timedOutItemId !== itemId) return null;

  const isRepeated = todayScans.some(
    (other) => other.id !== scan.id && other.siteId === scan.siteId && isCountedScan(other),
  );
  return { kind: isRepeated ? 'alreadyMarked' : 'pending', scan };
}
