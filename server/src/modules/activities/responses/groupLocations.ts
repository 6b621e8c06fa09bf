import type { ActivityLocation } from '@stickside/contract';

import type { LinkedLocation } from '../records/activityQueries';

/** Groups linked sub-locations under their parents, in the order in which they were linked. */
export function groupLocations(linkedLocations: LinkedLocation[]): ActivityLocation[] {
  const topLevelLocations = new Map(
    linkedLocations.map(linked => linked.parent ?? linked).map(location => [location.id, location]),
  );
  return [...topLevelLocations.values()].map(location => {
    const subLocations = linkedLocations.filter(linked => linked.parent?.id === location.id);
    const { lat, lng } = subLocations.find(subLocation => subLocation.lat !== null) ?? location;
    return {
      id: location.id,
      name: location.name,
      address: location.address,
      lat,
      lng,
      isTeamOnly: location.teamId ? true : undefined,
      subLocations: subLocations.map(({ id, name }) => ({ id, name })),
    };
  });
}
