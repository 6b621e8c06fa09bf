import { isNonRetryableError } from '@data/api/ApiError';
import { activityRouteNames } from '@data/query/routeGroups';
import { invalidateRoutes } from '@data/query/routeQueries';
import type { RouteName, RouteOutput } from '@stickside/contract';

import { useRouteMutation, type RouteMutation } from '../api';
import { useToast } from '../feedback';
import { useRuntime } from '../runtime';

/** Sends an action on a duty. Cached data offered that action, so a rejection refetches it. */
export function useDutyMutation<Name extends RouteName>(
  routeName: Name,
  onSuccess: (result: RouteOutput<Name>) => unknown,
): RouteMutation<Name> {
  const { queryClient } = useRuntime();
  const { showErrorToast } = useToast();
  return useRouteMutation(routeName, {
    invalidates: activityRouteNames,
    onSuccess,
    onError(error) {
      showErrorToast(error);
      if (isNonRetryableError(error)) invalidateRoutes(queryClient, activityRouteNames);
    },
  });
}
