// The constants of the Park–Miller generator. Math.random takes no seed, and generated data must be repeatable.
const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

export interface Random {
  /** From `min` up to, but not including, `max`. */
  getNumber(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickItem<T>(items: readonly T[]): T;
}

/** `seed` is a positive integer. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getNumber(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  return {
    getNumber,
    getBoolean: (probability) => getNumber(0, 1) < probability,
    pickItem(items) {
      const item = items[Math.floor(getNumber(0, items.length))];
      if (item === undefined) throw new Error('pickItem requires at least one item');
      return item;
    },
  };
}
