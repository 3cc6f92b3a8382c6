import pTimeout from 'p-timeout';

/** With the queue's longest retry delay, this keeps recovery from a hung request under 30 s. */
export const REQUEST_TIMEOUT_MS = 15_000;

export function applyTimeout<T>(promise: Promise<T>, timeoutMs = REQUEST_TIMEOUT_MS): Promise<T> {
  return pTimeout(promise, { milliseconds: timeoutMs });
}
