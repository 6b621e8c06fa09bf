import { createDetailFilter } from '@data/query/activityQueries';
import type { MatchDetail, Task } from '@stickside/contract';
import { useRuntime } from '@ui/shared/runtime';

interface TaskCache {
  storeTask: (task: Task) => void;
  removeTask: (task: Task) => void;
}

/** Shows a saved task on its match without waiting for the refetch. */
export function useTaskCache(): TaskCache {
  const { queryClient } = useRuntime();
  function updateTasks({ matchId, teamId }: Task, update: (tasks: Task[]) => Task[]): void {
    queryClient.setQueriesData<MatchDetail>(
      createDetailFilter({ id: matchId, itemType: 'match' }),
      match =>
        match?.team?.id === teamId ? { ...match, tasks: update(match.tasks ?? []) } : undefined,
    );
  }
  return {
    storeTask: task =>
      updateTasks(task, tasks =>
        tasks.some(({ id }) => id === task.id)
          ? tasks.map(cachedTask => (cachedTask.id === task.id ? task : cachedTask))
          : [...tasks, task],
      ),
    removeTask: task => updateTasks(task, tasks => tasks.filter(({ id }) => id !== task.id)),
  };
}
