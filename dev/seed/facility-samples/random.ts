const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Park-Miller generator: the same `seed` gives the same samples on every machine. */
export function createRandom(seed: number) {
  let state = seed;

  function nextFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFraction() * (max - min + 1));
  }

  return {
    nextFraction,
    nextInteger,
    nextBoolean: (probability: number) => nextFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) => items[nextInteger(0, items.length - 1)] as Item,
    pickSubset: <Item>(items: readonly Item[], probability: number) =>
      items.filter(() => nextFraction() < probability),
  };
}

export type Random = ReturnType<typeof createRandom>;
