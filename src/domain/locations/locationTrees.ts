import {
  groupBy,
  type ActivitySummary,
  type ClubLocation,
  type LocationTree,
} from '@stickside/contract';

/** Sorts by sub-location count, descending, which lists the club's own locations first. */
export function sortLocationTrees(trees: readonly LocationTree[]): LocationTree[] {
  return [...trees].sort((first, second) => second.subLocations.length - first.subLocations.length);
}

export function buildLocationTrees(locations: readonly ClubLocation[]): LocationTree[] {
  const locationsByParentId = groupBy(locations, location => location.parentId);
  const roots = locationsByParentId.get(null) ?? [];
  return sortLocationTrees(
    roots.map(root => ({ ...root, subLocations: locationsByParentId.get(root.id) ?? [] })),
  );
}

/**
 * Returns what an activity's form offers: the locations of `ownerTeamId`, then the club's. Another
 * team's location stays while it is selected, so that it can be deselected.
 */
export function listSelectableTrees(
  trees: readonly LocationTree[],
  { ownerTeamId, selectedIds }: { ownerTeamId?: string | null; selectedIds: readonly string[] },
): LocationTree[] {
  const isSelectable = ({ id, teamId }: ClubLocation): boolean =>
    !teamId || teamId === ownerTeamId || selectedIds.includes(id);
  return trees
    .map(tree => ({ ...tree, subLocations: tree.subLocations.filter(isSelectable) }))
    .filter(tree => isSelectable(tree) || tree.subLocations.length > 0)
    .sort((first, second) => Number(!first.teamId) - Number(!second.teamId));
}

/** Returns one text per selected top-level location: "Sportpark Duinrand (Pitch 1, Clubhouse)". */
export function describeLocationSelection(
  trees: readonly LocationTree[],
  selectedIds: readonly string[],
): string[] {
  const isSelected = ({ id }: ClubLocation): boolean => selectedIds.includes(id);
  return trees.flatMap(tree => {
    const subLocationNames = tree.subLocations.filter(isSelected).map(({ name }) => name);
    if (subLocationNames.length > 0) return `${tree.name} (${subLocationNames.join(', ')})`;
    return isSelected(tree) ? tree.name : [];
  });
}

/** Returns the most specific name of the activity's first location, such as "Pitch 2". */
export function getLocationLabel({ locations: [location] }: ActivitySummary): string | undefined {
  return location?.subLocations[0]?.name ?? location?.name;
}
