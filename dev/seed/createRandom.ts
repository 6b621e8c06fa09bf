export interface Random {
  /** Returns an integer from 0 up to but not including `limit`. */
  pickInteger: (limit: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** A Lehmer generator: the same `seed` gives the same data on every machine. */
export function createRandom(seed: number): Random {
  const modulus = 2_147_483_647;
  let state = seed;
  function pickInteger(limit: number): number {
    state = (state * 48_271) % modulus;
    return Math.floor((state / modulus) * limit);
  }
  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[pickInteger(items.length)];
    if (item === undefined) throw new Error(`Cannot pick an item: items.length=${items.length}`);
    return item;
  }
  return { pickInteger, pickItem };
}
