/** Reads `items[index]` where a missing item is a programming error. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is outside an array of length ${items.length}`);
  }
  return item;
}

/** The integers from 1 to `count`. */
export function createSequence(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}
