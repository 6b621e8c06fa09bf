import { randomUUID } from 'node:crypto';

import {
  groupBy,
  isRotaMatch,
  isTeamManager,
  type RotaAssignment,
  type RotaInput,
  type RotaTask,
} from '@stickside/contract';

import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { ApplicationError, assertAllowed } from '../../errors';
import { getLocalDate, getSeasonRange } from '../../localDates';
import { applySavedChanges } from '../activities/changes/applyActivityChanges';
import { listTeamIds } from '../activities/records/ActivityChange';
import { lockActivities, type ActivityRecord } from '../activities/records/activityQueries';
import { assertActiveMembers } from '../directory/memberQueries';
import { getTeam } from '../directory/teamQueries';
import { listReadableTasks } from '../tasks/buildTask';
import { assignTask } from '../tasks/manageTasks';
import { filterTasksByTeam, type TaskActivityRecord } from '../tasks/taskActivityQueries';
import { planRota, type PlannedTask } from './planRota';
import { listFamilyMembers, listTeamActivities } from './rotaQueries';

/** Locks the matches from now to `endDate`. Also returns the other activities of their seasons. */
async function lockMatches(
  context: MemberContext<Transaction>,
  teamId: string,
  endDate: string,
): Promise<{ matches: ActivityRecord[]; otherActivities: TaskActivityRecord[] }> {
  const { now, club } = context;
  const activities = await listTeamActivities(context, teamId, {
    startsAt: getSeasonRange(now, club.timeZone).startsAt,
    endsAt: getSeasonRange(endDate, club.timeZone).endsAt,
  });
  const isFillable = (activity: TaskActivityRecord): boolean =>
    isRotaMatch(activity, now) &&
    getLocalDate(activity.startsAt, club.timeZone) <= endDate &&
    listTeamIds(activity).includes(teamId);
  const lockedMatches = await lockActivities(
    context,
    activities.filter(isFillable).map(({ id }) => id),
  );
  return {
    // A match can change while its lock is awaited.
    matches: lockedMatches.filter(isFillable),
    otherActivities: activities.filter(activity => !isFillable(activity)),
  };
}

/** Returns a different one of `tasks` for each of `assignments`, or undefined when one has none. */
function findAssignedTasks<Item extends RotaAssignment>(
  tasks: Item[],
  assignments: RotaAssignment[],
): Item[] | undefined {
  const getKey = ({ matchId, assigneeId, title }: RotaAssignment): string =>
    [matchId, assigneeId, title].join();
  const tasksByKey = groupBy(tasks, getKey);
  const foundTasks = assignments.flatMap(item => tasksByKey.get(getKey(item))?.shift() ?? []);
  return foundTasks.length === assignments.length ? foundTasks : undefined;
}

/** Returns the id of each of `plannedTasks`. */
async function saveTasks(
  context: MemberContext<Transaction>,
  teamId: string,
  plannedTasks: PlannedTask[],
): Promise<string[]> {
  const { db, club, caller } = context;
  const rows = plannedTasks
    .filter(({ id }) => id === undefined)
    .map(({ matchId, title, assigneeId }) => ({
      id: randomUUID(),
      clubId: club.id,
      activityId: matchId,
      teamId,
      title,
      assigneeId,
      state: assigneeId ? ('assigned' as const) : ('open' as const),
      createdBy: caller.memberId,
    }));
  if (rows.length > 0) await db.insertInto('tasks').values(rows).execute();
  for (const { id, assigneeId } of plannedTasks) {
    if (id) await assignTask(context, { id, teamId, assigneeId });
  }
  return [...rows, ...plannedTasks].flatMap(({ id }) => id ?? []);
}

/** Adds and assigns the tasks that `slots` still need, and returns them. So does a retry, without a change. */
export async function fillRota(
  context: MemberContext<Transaction>,
  teamId: string,
  { endDate, slots, expectedAssignments }: RotaInput,
): Promise<RotaTask[]> {
  await getTeam(context, teamId);
  assertAllowed(isTeamManager(context.caller, teamId), `fill the rota of team ${teamId}`);
  const listTasks = (match: ActivityRecord): RotaTask[] =>
    (listReadableTasks(context, match, teamId) ?? []).map(task => ({ ...task, matchId: match.id }));

  // With these locks, a role that ends meanwhile is either seen here or sees the new tasks.
  const members = await listFamilyMembers(context, teamId);
  await assertActiveMembers(
    context,
    members.map(({ id }) => id),
  );
  const { matches, otherActivities } = await lockMatches(context, teamId, endDate);
  const plannedTasks = await planRota(context, {
    teamId,
    slots,
    matches: matches.map(match => filterTasksByTeam(match, teamId)),
    otherActivities: otherActivities.map(activity => filterTasksByTeam(activity, teamId)),
  });

  if (expectedAssignments) {
    const savedTasks = findAssignedTasks(matches.flatMap(listTasks), expectedAssignments);
    if (plannedTasks.length === 0 && savedTasks) return savedTasks;
    if (findAssignedTasks(plannedTasks, expectedAssignments)?.length !== plannedTasks.length) {
      throw new ApplicationError(
        'rotaChanged',
        `The ${plannedTasks.length} planned tasks differ from the ${expectedAssignments.length} expectedAssignments`,
      );
    }
  }
  const taskIds = await saveTasks(context, teamId, plannedTasks);
  const changes = await applySavedChanges(context, matches);
  return changes
    .flatMap(({ after }) => (after ? listTasks(after) : []))
    .filter(({ id }) => taskIds.includes(id));
}
