/** Returns a uniformly distributed number in [min, max). */
export type Random = (min: number, max: number) => number;

/** Mulberry32: the same `seed` gives the same sequence on every platform. */
export function createRandom(seed: number): Random {
  let state = seed;
  return (min, max) => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  };
}
