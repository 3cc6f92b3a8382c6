const NEVER_SETTLED = new Promise<never>(() => {});

/** One run of the app. Promises outlive a simulated kill, so the run's I/O goes through `bind`, which ends with it. */
export function createAppProcess() {
  let isKilled = false;

  /** Wraps an object of asynchronous methods. After `kill` no call starts, and none in progress settles. */
  function bind<T extends object>(target: T): T {
    const bindMethod =
      (name: string | symbol) =>
      (...parameters: unknown[]) =>
        isKilled
          ? NEVER_SETTLED
          : Promise.resolve(target[name](...parameters)).finally(() => isKilled && NEVER_SETTLED);
    return new Proxy(target, {
      get: (_, name) => (typeof target[name] === 'function' ? bindMethod(name) : target[name]),
    });
  }

  return {
    bind,
    kill() {
      isKilled = true;
    },
  };
}
