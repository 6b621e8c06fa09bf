import fc from 'fast-check';

import type { PickItem } from './clubChanges/clubChanges';

const maxPickCount = 3000;

/** Returns a function that selects random items, in a sequence that depends only on `seed`. */
export function createPicker(seed: number): PickItem {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: maxPickCount });
  return <Item>(items: readonly Item[]) => items[Number(numbers.pop()) % items.length] as Item;
}
