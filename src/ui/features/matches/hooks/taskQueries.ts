import type { QueryClient } from '@tanstack/react-query';

import { isNonRetryableError } from '@data/api/ApiError';
import { createDetailFilter } from '@data/query/activityCache';
import { activityRouteNames } from '@data/query/routeGroups';
import { invalidateRoutes } from '@data/query/routeQueries';
import type { MatchDetail, RouteInput, Task } from '@stickside/contract';
import {
  useRouteMutation,
  useRouteQuery,
  useSaveMutation,
  type RouteMutation,
  type RouteQuery,
  type SaveMutation,
} from '@ui/shared/api';
import { useToast } from '@ui/shared/feedback';
import { useRuntime } from '@ui/shared/runtime';

type TaskStateRouteName = 'acceptTask' | 'declineTask' | 'completeTask';

function getSideInput({ id, team }: MatchDetail): RouteInput<'listTaskCandidates'> {
  return { params: { id }, query: { teamId: team?.id } };
}

/** Edits the cached task list of the task's match and side, so a write shows before the refetch. */
function updateCachedTasks(
  queryClient: QueryClient,
  { matchId, teamId }: Task,
  update: (tasks: Task[]) => Task[],
): void {
  queryClient.setQueriesData<MatchDetail>(
    createDetailFilter({ id: matchId, itemType: 'match' }),
    match =>
      match?.team?.id === teamId ? { ...match, tasks: update(match.tasks ?? []) } : undefined,
  );
}

function cacheTask(queryClient: QueryClient, task: Task): void {
  updateCachedTasks(queryClient, task, tasks =>
    tasks.some(({ id }) => id === task.id)
      ? tasks.map(cachedTask => (cachedTask.id === task.id ? task : cachedTask))
      : [...tasks, task],
  );
}

export function useTaskCandidatesQuery(match: MatchDetail): RouteQuery<'listTaskCandidates'> {
  return useRouteQuery('listTaskCandidates', getSideInput(match));
}

/** Updates `task`, or adds a task to the side of `match` when it is undefined. */
export function useSaveTaskMutation(
  match: MatchDetail,
  task: Task | undefined,
): SaveMutation<RouteInput<'createTask'>['body'], Task> {
  const { api, queryClient } = useRuntime();
  return useSaveMutation({
    id: task?.id,
    create: body => api.request('createTask', { ...getSideInput(match), body }),
    update: (id, body) => api.request('updateTask', { params: { id }, body }),
    invalidates: activityRouteNames,
    onSuccess: savedTask => cacheTask(queryClient, savedTask),
  });
}

export function useTaskStateMutation<Name extends TaskStateRouteName>(
  routeName: Name,
  onSaved?: () => void,
): RouteMutation<Name> {
  const { queryClient } = useRuntime();
  const { showErrorToast } = useToast();
  return useRouteMutation(routeName, {
    invalidates: activityRouteNames,
    onSuccess(task) {
      cacheTask(queryClient, task);
      onSaved?.();
    },
    onError(error) {
      showErrorToast(error);
      // The cached task offered this action, so a rejection means that it is stale.
      if (isNonRetryableError(error)) invalidateRoutes(queryClient, activityRouteNames);
    },
  });
}

export function useDeleteTaskMutation(task: Task): RouteMutation<'deleteTask'> {
  const { queryClient } = useRuntime();
  return useRouteMutation('deleteTask', {
    invalidates: activityRouteNames,
    onSuccess: () =>
      updateCachedTasks(queryClient, task, tasks => tasks.filter(({ id }) => id !== task.id)),
  });
}
