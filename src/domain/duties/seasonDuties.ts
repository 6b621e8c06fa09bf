import {
  compareByName,
  findFamily,
  groupBy,
  type ActivitySummary,
  type Task,
  type TeamFamily,
  type TeamTasks,
} from '@stickside/contract';

export interface ActivityDuties extends ActivitySummary {
  tasks: Task[];
}

export interface FamilyDuties extends TeamFamily {
  /** The names of `assignees`. */
  name: string;
  /** Ordered by start. */
  duties: { title: string; startsAt: string }[];
}

/** Returns `teamTasks` with `tasks`, which replace those with the same id. */
export function mergeTasks(teamTasks: TeamTasks, tasks: Task[]): TeamTasks {
  const tasksById = new Map([...teamTasks.items, ...tasks].map(task => [task.id, task]));
  return { ...teamTasks, items: [...tasksById.values()] };
}

export function groupTasksByActivity({ activities, items }: TeamTasks): ActivityDuties[] {
  const tasksByActivityId = groupBy(items, task => task.matchId ?? task.eventId);
  return activities.map(activity => ({
    ...activity,
    tasks: tasksByActivityId.get(activity.id) ?? [],
  }));
}

/** Returns every family, ordered by name. An assignee outside them, such as a coach, is one more. */
export function groupTasksByFamily(teamTasks: TeamTasks): FamilyDuties[] {
  const families = [...teamTasks.families];
  for (const { assigneeId: id, assigneeName: name } of teamTasks.items) {
    if (id === null || name === null || findFamily(families, id)) continue;
    families.push({ id, assignees: [{ id, name, photoUrl: null }], children: [] });
  }
  const duties = groupTasksByActivity(teamTasks).flatMap(({ tasks, startsAt }) =>
    tasks.map(task => ({ ...task, startsAt })),
  );
  const dutiesByFamily = groupBy(duties, ({ assigneeId }) => findFamily(families, assigneeId));
  return families
    .map(family => ({
      ...family,
      name: family.assignees.map(({ name }) => name).join(' & '),
      duties: dutiesByFamily.get(family) ?? [],
    }))
    .sort(compareByName);
}
