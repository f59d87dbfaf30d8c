/** Multiples of these irrational numbers fill [0, 1) evenly, and independently of each other. */
const STEPS = { x: 0.754878, y: 0.56984, size: 0.414214 };

/** A value in [0, 1) that looks random, and is the same for each `index` on every render. */
export function getScatter(index: number, dimension: keyof typeof STEPS): number {
  return (index * STEPS[dimension]) % 1;
}
