import type { Random } from '../src/services/random';

// Counted across instances, so that two fake devices never share an id.
let idCount = 0;

/** A linear congruential generator: the same `seed` gives the same fractions. */
export function createFakeRandom(seed = 1): Random {
  let state = seed;
  return {
    createId: () => `id-${(idCount += 1)}`,
    getFraction() {
      state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
      return state / 2 ** 32;
    },
  };
}
