import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '@/context/services';
import { parseQrPayload } from '@/domain/sites/qrPayload';
import { requestPosition } from '@/lib/location/requestPosition';
import { logError } from '@/lib/logError';
import { useEnqueue } from '@/lib/queue/useQueue';
import { useGpSites } from '@/lib/sites/useGpSites';

import { isClockSetBack } from './serverTime';
import { useScanOutcome, type ScanOutcome } from './useScanOutcome';

/** The camera reports a visible code about twice a second, so one unreported for this long has left its view. */
const OUT_OF_VIEW_TIMEOUT_MS = 3000;

type Attempt =
  { phase: 'scanning' | 'locating' } | { phase: 'queued'; itemId: string } | { phase: 'failed'; outcome: ScanOutcome };

interface Scanner {
  phase: Attempt['phase'];
  outcome: ScanOutcome | null;
  handleCode(qrPayload: string): void;
  /** Closes the outcome and scans the next code, even the same one. */
  resetScanner(): void;
  /** Closes the outcome, and ignores its code for as long as that stays in view. */
  dismissOutcome(): void;
}

/** Takes one code through the position check and the upload queue, and ignores others until its outcome is closed. */
export function useScanner(): Scanner {
  const { device, preferences } = useServices();
  const enqueue = useEnqueue();
  const sites = useGpSites().data ?? [];
  const [attempt, setAttempt] = useState<Attempt>({ phase: 'scanning' });
  const queuedOutcome = useScanOutcome(attempt.phase === 'queued' ? attempt.itemId : null, sites);
  // The camera reports a code in every frame, faster than a change of state renders.
  const isLocked = useRef(false);
  const scannedCode = useRef<{ qrPayload: string; lastSeenAtMs: number } | null>(null);

  const dismissOutcome = useCallback(() => {
    isLocked.current = false;
    setAttempt({ phase: 'scanning' });
  }, []);

  const resetScanner = useCallback(() => {
    scannedCode.current = null;
    dismissOutcome();
  }, [dismissOutcome]);
  useFocusEffect(resetScanner);

  async function queueScan(qrPayload: string): Promise<Attempt> {
    // Each scan takes a new fix, since an earlier one would let the supervisor leave the site before scanning.
    const result = await requestPosition(device.location);
    if (isClockSetBack(preferences, new Date())) return { phase: 'failed', outcome: { kind: 'clockSetBack' } };

    const siteId = parseQrPayload(qrPayload)?.siteId;
    const itemId = await enqueue({
      name: 'recordAttendance',
      payload: { qrPayload, position: result.status === 'found' ? result.position : null },
      display: { siteName: sites.find(({ id }) => id === siteId)?.name ?? null },
    });
    return { phase: 'queued', itemId };
  }

  function handleCode(qrPayload: string): void {
    const nowMs = Date.now();
    if (scannedCode.current?.qrPayload === qrPayload) {
      const hasStayedInView = nowMs - scannedCode.current.lastSeenAtMs < OUT_OF_VIEW_TIMEOUT_MS;
      scannedCode.current.lastSeenAtMs = nowMs;
      if (hasStayedInView) return;
    }
    if (isLocked.current) return;

    isLocked.current = true;
    scannedCode.current = { qrPayload, lastSeenAtMs: nowMs };
    setAttempt({ phase: 'locating' });
    queueScan(qrPayload).then(setAttempt, (error) => {
      logError(error);
      setAttempt({ phase: 'failed', outcome: { kind: 'saveFailed' } });
    });
  }

  const outcome = attempt.phase === 'failed' ? attempt.outcome : queuedOutcome;
  return { phase: attempt.phase, outcome, handleCode, resetScanner, dismissOutcome };
}
