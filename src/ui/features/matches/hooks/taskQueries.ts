import type { QueryClient } from '@tanstack/react-query';

import { createDetailFilter } from '@data/query/activityCache';
import { activityRouteNames } from '@data/query/routeGroups';
import type { MatchDetail, RouteInput, Task } from '@stickside/contract';
import {
  useRouteMutation,
  useRouteQuery,
  useSaveMutation,
  type RouteMutation,
  type RouteQuery,
  type SaveMutation,
} from '@ui/shared/api';
import { useDutyMutation } from '@ui/shared/duties/dutyResponseQueries';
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
  return useDutyMutation(routeName, task => {
    cacheTask(queryClient, task);
    onSaved?.();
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
