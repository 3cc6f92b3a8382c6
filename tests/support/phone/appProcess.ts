const NEVER_SETTLED = new Promise<never>(() => {});

/** One run of the app. Promises outlive a simulated kill, so the run's I/O goes through `bind`, which ends with it. */
export function createAppProcess() {
  let isKilled = false;

  /** Wraps an object of asynchronous methods. After `kill` no call starts, and none in progress settles. */
  function bind<T extends object>(target: T): T {
    return new Proxy(target, {
      get(_target, name) {
        if (typeof Reflect.get(target, name) !== 'function') return Reflect.get(target, name);
        return async (...parameters: unknown[]) => {
          if (isKilled) return NEVER_SETTLED;
          const result = Reflect.apply(Reflect.get(target, name) as () => unknown, target, parameters);
          return Promise.resolve(result).finally(() => isKilled && NEVER_SETTLED);
        };
      },
    });
  }

  return {
    bind,
    kill() {
      isKilled = true;
    },
  };
}
