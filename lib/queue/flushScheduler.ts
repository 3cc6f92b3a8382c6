import type { QueueItem } from '@/domain/queue/queueItem';

import { deliverItem, type DeliveryDependencies } from './deliverItem';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 10_000;
/** This many errors in a row mean that the network is down, so a long queue costs no more to retry than a short one. */
const MAX_CONSECUTIVE_ERROR_COUNT = 3;

interface FlushScheduler {
  /** Sends what can be sent now. A call during a flush adds one more pass to it. */
  flush(): Promise<void>;
  stop(): void;
}

/** Sends one item at a time, since parallel uploads on a weak link would all finish late. */
export function createFlushScheduler(dependencies: DeliveryDependencies, onRecovery: () => void): FlushScheduler {
  const lastErrorIndexes = new Map<string, number>();
  let errorCount = 0;
  let activeFlush: Promise<void> | null = null;
  let isPassRequested = false;
  let isStopped = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Returns the first pending item of each order key. One that met an error goes last, so none starves the rest. */
  function listSendableItems(): QueueItem[] {
    const firstItems = new Map<string, QueueItem>();
    for (const item of dependencies.store.getState().items) {
      const key = `${item.ownerId}/${item.orderKey}`;
      if (item.delivery.status === 'pending' && !firstItems.has(key)) firstItems.set(key, item);
    }
    return [...firstItems.values()]
      .filter((item) => dependencies.transport.canSend(item.ownerId))
      .sort((first, second) => getLastErrorIndex(first) - getLastErrorIndex(second));
  }

  function getLastErrorIndex(item: QueueItem): number {
    return lastErrorIndexes.get(item.id) ?? 0;
  }

  async function runPass(): Promise<void> {
    const attemptedIds = new Set<string>();
    let consecutiveErrorCount = 0;

    while (!isStopped && consecutiveErrorCount < MAX_CONSECUTIVE_ERROR_COUNT) {
      const item = listSendableItems().find(({ id }) => !attemptedIds.has(id));
      if (!item) return;
      attemptedIds.add(item.id);
      try {
        await deliverItem(dependencies, item);
        if (retryDelayMs > FIRST_RETRY_DELAY_MS) onRecovery();
        lastErrorIndexes.delete(item.id);
        consecutiveErrorCount = 0;
        retryDelayMs = FIRST_RETRY_DELAY_MS;
      } catch {
        errorCount += 1;
        lastErrorIndexes.set(item.id, errorCount);
        consecutiveErrorCount += 1;
      }
    }
  }

  async function runRequestedPasses(): Promise<void> {
    clearTimeout(retryTimer);
    const startedAtMs = Date.now();
    while (isPassRequested) {
      isPassRequested = false;
      await runPass();
    }
    activeFlush = null;

    if (isStopped || listSendableItems().length === 0) return;
    // Time spent waiting for a timeout counts towards the delay. The clock can be set back meanwhile.
    const elapsedMs = Math.abs(Date.now() - startedAtMs);
    retryTimer = setTimeout(flush, Math.max(0, retryDelayMs - elapsedMs));
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function flush(): Promise<void> {
    isPassRequested = true;
    activeFlush ??= runRequestedPasses();
    return activeFlush;
  }

  return {
    flush,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
