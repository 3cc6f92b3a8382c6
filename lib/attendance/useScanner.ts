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

type Attempt =
  { phase: 'scanning' | 'locating' } | { phase: 'queued'; itemId: string } | { phase: 'failed'; outcome: ScanOutcome };

interface Scanner {
  phase: Attempt['phase'];
  outcome: ScanOutcome | null;
  handleCode(qrPayload: string): void;
  resetScanner(): void;
}

/** Takes one code through the position check and the upload queue, and ignores others until `resetScanner`. */
export function useScanner(): Scanner {
  const { device, preferences } = useServices();
  const enqueue = useEnqueue();
  const sites = useGpSites().data ?? [];
  const [attempt, setAttempt] = useState<Attempt>({ phase: 'scanning' });
  const queuedOutcome = useScanOutcome(attempt.phase === 'queued' ? attempt.itemId : null, sites);
  // The camera reports a code in every frame, faster than a change of state renders.
  const isLocked = useRef(false);

  const resetScanner = useCallback(() => {
    isLocked.current = false;
    setAttempt({ phase: 'scanning' });
  }, []);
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
    if (isLocked.current) return;
    isLocked.current = true;
    setAttempt({ phase: 'locating' });
    queueScan(qrPayload).then(setAttempt, (error) => {
      logError(error);
      setAttempt({ phase: 'failed', outcome: { kind: 'saveFailed' } });
    });
  }

  const outcome = attempt.phase === 'failed' ? attempt.outcome : queuedOutcome;
  return { phase: attempt.phase, outcome, handleCode, resetScanner };
}
