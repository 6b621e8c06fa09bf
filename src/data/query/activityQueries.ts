import type { ActivityType, RouteName } from '@stickside/contract';

/** The route that reads the detail of each type of activity. Its input is `{ params: { id } }`. */
export const detailRouteNames = {
  match: 'getMatch',
  training: 'getTraining',
  event: 'getEvent',
} as const satisfies Record<ActivityType, RouteName>;
