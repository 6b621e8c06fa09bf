import type { QueryClient } from '@tanstack/react-query';

import { createDetailFilter } from '@data/query/activityCache';
import { homeQueryKey } from '@data/query/homeQuery';
import { activityRouteNames } from '@data/query/routeGroups';
import { getRouteQueryKey } from '@data/query/routeQueries';
import { upsertById } from '@domain/upsertById';
import type {
  ActivitySummary,
  EventDetail,
  MatchDetail,
  RouteInput,
  RouteOutput,
  Task,
  TeamTasks,
} from '@stickside/contract';

import {
  useRouteMutation,
  useRouteQuery,
  useSaveMutation,
  type RouteMutation,
  type RouteQuery,
  type SaveMutation,
} from '../api';
import { useDutyMutation } from '../duties/dutyResponseQueries';
import { useRuntime } from '../runtime';

type TaskStateRouteName = 'acceptTask' | 'declineTask' | 'completeTask' | 'volunteerForTask';

function getSideInput({ id, team }: ActivitySummary): RouteInput<'listTaskCandidates'> {
  return { params: { id }, query: { teamId: team?.id } };
}

/** Edits each cached list that has the tasks of one side of `activity`, so a write shows before the refetch. */
function updateCachedTasks(
  queryClient: QueryClient,
  activity: ActivitySummary,
  { id, teamId }: Task,
  update: (tasks: Task[]) => Task[],
): void {
  queryClient.setQueriesData<MatchDetail | EventDetail>(createDetailFilter(activity), detail =>
    detail?.team?.id === teamId ? { ...detail, tasks: update(detail.tasks ?? []) } : undefined,
  );
  queryClient.setQueryData<TeamTasks>(
    getRouteQueryKey('listTeamTasks', { params: { id: teamId } }),
    teamTasks => teamTasks && { ...teamTasks, items: update(teamTasks.items) },
  );
  queryClient.setQueryData<RouteOutput<'getHome'>>(homeQueryKey, home => {
    if (!home?.declinedTasks) return undefined;
    const declinedTasks = home.declinedTasks.flatMap(entry =>
      entry.task.id === id
        ? update([entry.task])
            .filter(({ state }) => state === 'open')
            .map(task => ({ ...entry, task }))
        : entry,
    );
    return { ...home, declinedTasks };
  });
}

function cacheTask(queryClient: QueryClient, activity: ActivitySummary, task: Task): void {
  updateCachedTasks(queryClient, activity, task, tasks => upsertById(tasks, task));
}

export function useTaskCandidatesQuery(
  activity: ActivitySummary,
): RouteQuery<'listTaskCandidates'> {
  const isEvent = activity.itemType === 'event';
  return useRouteQuery(
    isEvent ? 'listEventTaskCandidates' : 'listTaskCandidates',
    isEvent ? { params: { id: activity.id } } : getSideInput(activity),
  );
}

/** Updates `task`, or adds a task to the side of `activity` when it is undefined. */
export function useSaveTaskMutation(
  activity: ActivitySummary,
  task: Task | undefined,
): SaveMutation<RouteInput<'createEventTask'>['body'], Task> {
  const { api, queryClient } = useRuntime();
  return useSaveMutation({
    id: task?.id,
    create: body =>
      activity.itemType === 'event'
        ? api.request('createEventTask', { params: { id: activity.id }, body })
        : api.request('createTask', { ...getSideInput(activity), body }),
    update: (id, body) => api.request('updateTask', { params: { id }, body }),
    invalidates: activityRouteNames,
    onSuccess: savedTask => cacheTask(queryClient, activity, savedTask),
  });
}

export function useTaskStateMutation<Name extends TaskStateRouteName>(
  routeName: Name,
  activity: ActivitySummary,
  onSaved?: () => void,
): RouteMutation<Name> {
  const { queryClient } = useRuntime();
  return useDutyMutation(routeName, task => {
    cacheTask(queryClient, activity, task);
    onSaved?.();
  });
}

export function useDeleteTaskMutation(
  activity: ActivitySummary,
  task: Task,
): RouteMutation<'deleteTask'> {
  const { queryClient } = useRuntime();
  return useRouteMutation('deleteTask', {
    invalidates: activityRouteNames,
    onSuccess: () =>
      updateCachedTasks(queryClient, activity, task, tasks =>
        tasks.filter(({ id }) => id !== task.id),
      ),
  });
}
