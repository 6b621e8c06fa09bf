/** Returns `items` with `newItem` at the index of the item with its `id`, or else appended. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  newItem: Item,
): Item[] {
  return items.some(item => item.id === newItem.id)
    ? items.map(item => (item.id === newItem.id ? newItem : item))
    : [...items, newItem];
}
