import fc from 'fast-check';

/** Returns the next random one of `items`, which must not be empty. */
export type PickItem = <Item>(items: readonly Item[]) => Item;

const maxPickCount = 3000;

/** Returns a function that selects random items, in a sequence that depends only on `seed`. */
export function createPicker(seed: number): PickItem {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: maxPickCount });
  return <Item>(items: readonly Item[]) => items[Number(numbers.pop()) % items.length] as Item;
}
