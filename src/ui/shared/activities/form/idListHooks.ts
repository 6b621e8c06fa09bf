import { useState } from 'react';

import type { IdListChanges } from '@stickside/contract';

/**
 * Returns a function that lists what `ids` adds to and removes from `originalIds`. An id stays
 * listed after the user reverts it, because an earlier attempt may have been saved.
 */
export function useIdListTracker(originalIds: string[] = []): (ids: string[]) => IdListChanges {
  const [changedIds] = useState(() => new Set<string>());
  return ids => {
    for (const id of [...ids, ...originalIds]) {
      if (ids.includes(id) !== originalIds.includes(id)) changedIds.add(id);
    }
    return {
      addedIds: ids.filter(id => changedIds.has(id)),
      removedIds: [...changedIds].filter(id => !ids.includes(id)),
    };
  };
}

/** Returns a function that replaces `locationIds` with `locationChanges`. Without `original` the list stays whole. */
export function useLocationChanges(
  original: { locationIds: string[] } | undefined,
): <Changes extends { locationIds?: string[] }>(
  changes: Changes,
) => Changes & { locationChanges?: IdListChanges } {
  const trackIds = useIdListTracker(original?.locationIds);
  return changes =>
    original && changes.locationIds
      ? { ...changes, locationIds: undefined, locationChanges: trackIds(changes.locationIds) }
      : changes;
}
