import type { QueryFilters } from '@tanstack/react-query';

import type { ActivityDetail, ActivityType, RouteName } from '@stickside/contract';

/** The route that reads the detail of each type of activity. Its input is `{ params: { id } }`. */
export const detailRouteNames = {
  match: 'getMatch',
  training: 'getTraining',
  event: 'getEvent',
} as const satisfies Record<ActivityType, RouteName>;

/** Matches the cached detail of an activity, for either side. */
export function createDetailFilter({
  id,
  itemType,
}: Pick<ActivityDetail, 'id' | 'itemType'>): QueryFilters {
  return { queryKey: [detailRouteNames[itemType], { params: { id } }] };
}
