/** Like `groupBy`, for items that have any number of keys. An item is in each group at most once. */
export function groupByKeys<Item>(
  items: Iterable<Item>,
  listKeys: (item: Item) => string[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of new Set(listKeys(item))) {
      const group = groups.get(key) ?? [];
      group.push(item);
      groups.set(key, group);
    }
  }
  return groups;
}
