import { activityRouteNames, memberRouteNames, teamRouteNames } from '@data/query/routeGroups';
import { getRouteQueryKey } from '@data/query/routeQueries';
import {
  useRouteMutation,
  useRouteQuery,
  type RouteMutation,
  type RouteQuery,
} from '@ui/shared/api';
import { useRuntime } from '@ui/shared/runtime';

const routeNamesByKind = {
  team: {
    impactRouteName: 'getTeamDeletionImpact',
    deleteRouteName: 'deleteTeam',
    detailRouteName: 'getTeamPlayers',
    invalidates: teamRouteNames,
  },
  member: {
    impactRouteName: 'getMemberDeletionImpact',
    deleteRouteName: 'deleteMember',
    detailRouteName: 'getMember',
    invalidates: memberRouteNames,
  },
  location: {
    impactRouteName: 'getLocationDeletionImpact',
    deleteRouteName: 'deleteLocation',
    detailRouteName: undefined,
    invalidates: activityRouteNames,
  },
} as const;

export type DeletableKind = keyof typeof routeNamesByKind;
type DeletionRouteNames = (typeof routeNamesByKind)[DeletableKind];

export function useDeletionImpactQuery(
  kind: DeletableKind,
  id: string,
): RouteQuery<DeletionRouteNames['impactRouteName']> {
  return useRouteQuery(
    routeNamesByKind[kind].impactRouteName,
    { params: { id } },
    { staleTime: 0 },
  );
}

/** `onDeleted` must close the row's screen, whose query would otherwise refetch and get a 404. */
export function useDeleteMutation(
  kind: DeletableKind,
  onDeleted: () => Promise<void>,
): RouteMutation<DeletionRouteNames['deleteRouteName']> {
  const { queryClient } = useRuntime();
  const { deleteRouteName, detailRouteName, invalidates } = routeNamesByKind[kind];
  return useRouteMutation(deleteRouteName, {
    invalidates,
    async onSuccess(_result, { params }) {
      await onDeleted();
      if (detailRouteName) {
        queryClient.removeQueries({ queryKey: getRouteQueryKey(detailRouteName, { params }) });
      }
    },
  });
}
