import { useEffect, useState } from 'react';

import { useCorruptItems, useQueueItems } from './useQueue';

/** A write on a working network is sent within this time, and should not flash a banner. */
const DELAY_THRESHOLD_MS = 4000;

interface UnsentCounts {
  /** The number of pending items, or 0 until the queue has been waiting for a few seconds. */
  delayedCount: number;
  /** The number of refused and corrupt items. */
  failedCount: number;
}

export function useUnsentCounts(): UnsentCounts {
  const statuses = useQueueItems().map((item) => item.delivery.status);
  const corruptCount = useCorruptItems().length;
  const pendingCount = statuses.filter((status) => status === 'pending').length;
  const hasPendingItems = pendingCount > 0;
  const [isDelayed, setIsDelayed] = useState(false);

  useEffect(() => {
    if (!hasPendingItems) return;
    const timer = setTimeout(() => setIsDelayed(true), DELAY_THRESHOLD_MS);
    return () => {
      clearTimeout(timer);
      setIsDelayed(false);
    };
  }, [hasPendingItems]);

  return {
    delayedCount: isDelayed ? pendingCount : 0,
    failedCount: statuses.filter((status) => status === 'failed').length + corruptCount,
  };
}
