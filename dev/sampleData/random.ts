/** A seeded generator (Park–Miller), so that the same seed builds the same shop. */
export function createRandom(seed: number) {
  const MODULUS = 2_147_483_647;
  let state = (Math.abs(seed * 7919) % (MODULUS - 1)) + 1;

  function nextFloat(): number {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFloat() * (max - min + 1));
  }

  const nextHex = (digitCount: number) =>
    nextInteger(0, 16 ** digitCount - 1)
      .toString(16)
      .padStart(digitCount, '0');

  return {
    nextFloat,
    nextInteger,
    nextBoolean: (probability: number) => nextFloat() < probability,
    nextUuid: () =>
      `${nextHex(4)}${nextHex(4)}-${nextHex(4)}-4${nextHex(3)}-8${nextHex(3)}-${nextHex(6)}${nextHex(6)}`,
    pickItem: <Item>(items: readonly Item[]) => items[nextInteger(0, items.length - 1)] as Item,
  };
}

export type Random = ReturnType<typeof createRandom>;
