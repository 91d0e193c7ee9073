import fc from 'fast-check';

// For other seeds: SIMULATION_SEEDS="$(seq 50)" npx vitest run tests/simulation
export const SIMULATION_SEEDS = (process.env.SIMULATION_SEEDS ?? '1').trim().split(/\s+/).map(Number);

const RESOLUTION = 1_000_000;

export class SeededRandom {
  private readonly values: Iterator<number>;

  constructor(seed: number) {
    [this.values] = fc.sample(fc.infiniteStream(fc.nat(RESOLUTION - 1)), { seed, numRuns: 1, unbiased: true });
  }

  /** Returns an integer in [0, `limit`). */
  nextInteger(limit: number) {
    return Math.floor((this.values.next().value / RESOLUTION) * limit);
  }

  pickElement(elements) {
    return elements[this.nextInteger(elements.length)];
  }

  /** Returns a key of `weightByKey`, with a probability in proportion to its value. */
  pickKey(weightByKey: Record<string, number>) {
    return this.pickElement(Object.entries(weightByKey).flatMap(([key, weight]) => Array(weight).fill(key)));
  }
}
