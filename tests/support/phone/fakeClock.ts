import { setImmediate } from 'node:timers/promises';

/** Runs each test of the file on fake timers. */
export function installFakeClock(): void {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });
}

export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Fires one timer at a time. Jest's asynchronous variants take a real millisecond for each. */
export async function advanceUntilSettled<T>(promise: Promise<T>): Promise<T> {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  await setImmediate();
  while (!isSettled) {
    if (jest.getTimerCount() === 0) throw new Error('promise is pending and no timer is left');
    jest.advanceTimersToNextTimer();
    await setImmediate();
  }
  return promise;
}

export function advanceClock(durationMs: number): Promise<void> {
  return advanceUntilSettled(waitForDelay(durationMs));
}
