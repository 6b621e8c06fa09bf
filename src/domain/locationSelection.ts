import { groupBy, type ClubLocation } from '@stickside/contract';

/** Returns one text per selected top-level location: "Sportpark Duinrand (Pitch 1, Clubhouse)". */
export function describeLocationSelection(
  locations: readonly ClubLocation[],
  selectedIds: readonly string[],
): string[] {
  const selectionsByRootId = groupBy(
    locations.filter(location => selectedIds.includes(location.id)),
    location => location.parentId ?? location.id,
  );
  return locations.flatMap(({ id, name }) => {
    const selection = selectionsByRootId.get(id);
    if (!selection) return [];
    const subLocationNames = selection.flatMap(location =>
      location.parentId ? location.name : [],
    );
    return subLocationNames.length > 0 ? `${name} (${subLocationNames.join(', ')})` : name;
  });
}
