export type NonEmptyArray<Item> = [Item, ...Item[]];

/** Groups `items` by key, keeping their order. Hermes and Node 20 have no `Map.groupBy`. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, NonEmptyArray<Item>> {
  const groups = new Map<Key, NonEmptyArray<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
