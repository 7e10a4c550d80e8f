import fc from 'fast-check';

/** A deterministic source of choices. */
export function createRandom(seed: number) {
  const [numbers] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), {
    seed,
    numRuns: 1,
  });

  /** Both bounds are inclusive. */
  function pickInteger(min: number, max: number): number {
    return min + (numbers.next().value % (max - min + 1));
  }

  return {
    pickInteger,
    /** `undefined` if `items` is empty. */
    pickItem: <Item>(items: readonly Item[]): Item =>
      items[pickInteger(0, Math.max(0, items.length - 1))],
    pickBoolean: (truePercent = 50) => pickInteger(1, 100) <= truePercent,
  };
}

export type Random = ReturnType<typeof createRandom>;
