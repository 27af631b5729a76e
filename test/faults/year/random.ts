// A seeded pseudorandom generator (Park-Miller), so that a seed always gives the same simulation.
const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** `seed` must be an integer from 1 to MODULUS - 1. */
export function createRandom(seed: number) {
  let state = seed;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  return {
    getInteger,
    getBoolean: (probability = 0.5) => getFraction() < probability,
    chooseItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)]!,
  };
}

export type Random = ReturnType<typeof createRandom>;
