import type { ActivitySummary } from '@stickside/contract';

/** Returns the most specific name of the activity's first location, such as "Pitch 2". */
export function getLocationLabel({ locations: [location] }: ActivitySummary): string | undefined {
  return location?.subLocations[0]?.name ?? location?.name;
}
