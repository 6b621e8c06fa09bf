import type { IdListChanges } from '@stickside/contract';

/** Returns the entries of `values` that differ from `original`, so a save overwrites nothing else. */
export function pickChangedFields<Values extends object>(
  original: NoInfer<Partial<Values>>,
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(original[key as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}

/** Returns the items that `ids` adds to and removes from `originalIds`. */
export function getIdListChanges(originalIds: string[] = [], ids: string[] = []): IdListChanges {
  return {
    addedIds: ids.filter(id => !originalIds.includes(id)),
    removedIds: originalIds.filter(id => !ids.includes(id)),
  };
}

/** Replaces `locationIds` with its difference from `original`. Without `original` it stays whole. */
export function itemizeLocationChanges<Changes extends { locationIds?: string[] }>(
  original: { locationIds: string[] } | undefined,
  changes: Changes,
): Changes & { locationChanges?: IdListChanges } {
  if (!original || !changes.locationIds) return changes;
  const locationChanges = getIdListChanges(original.locationIds, changes.locationIds);
  return { ...changes, locationIds: undefined, locationChanges };
}
