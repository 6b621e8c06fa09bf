import {
  findFamily,
  getTaskTitleKey,
  getVenue,
  groupBy,
  maxRotaTaskCount,
  maxTaskCount,
  type RotaAssignment,
  type RotaSlot,
  type TeamFamily,
} from '@stickside/contract';

import type { MemberContext } from '../../context';
import { ApplicationError } from '../../errors';
import { findClashes } from '../activities/attendance/findClashes';
import { buildFixture } from '../activities/responses/buildFixture';
import { hasDeclinedTask } from '../tasks/listTaskCandidates';
import type { TaskActivityRecord } from '../tasks/taskActivityQueries';
import { assignFamilies, findMinimum, type RotaMatch, type Turn } from './assignFamilies';
import { listTeamFamilies } from './listTeamFamilies';
import { listSignedInMemberIds, listUnavailableMemberIds } from './rotaQueries';

export interface PlannedTask extends RotaAssignment {
  /** Set for a stored task that is open. */
  id?: string;
}

interface RotaScope {
  teamId: string;
  slots: RotaSlot[];
  /** The matches to fill, ordered by start, each with only the tasks of `teamId`. */
  matches: TaskActivityRecord[];
  /** The other activities whose tasks count, also with only those of `teamId`. */
  otherActivities: TaskActivityRecord[];
}

interface MissingTurn extends Turn {
  task: PlannedTask;
  /** The members who can take it, by family id. */
  availableMemberIds: Map<string | undefined, string[]>;
}

function assertWithinLimit(taskCount: number, limit: number): void {
  if (taskCount > limit) {
    throw new ApplicationError('rotaTooLarge', `taskCount=${taskCount} exceeds limit=${limit}`);
  }
}

/** Lists the new and unassigned tasks that `slots` require in `match`, except those with `isOpenToVolunteers`. */
function listMissingTasks(match: TaskActivityRecord, slots: RotaSlot[]): PlannedTask[] {
  const slotsByTitleKey = groupBy(slots, ({ title }) => getTaskTitleKey(title));
  const missingTasks = [...slotsByTitleKey].flatMap(([titleKey, titleSlots]) => {
    const tasks = match.tasks.filter(({ title }) => getTaskTitleKey(title) === titleKey);
    const openTasks = tasks.filter(task => task.state === 'open' && !task.isOpenToVolunteers);
    const requiredCount = Math.max(...titleSlots.map(({ count }) => count));
    const missingCount = requiredCount - (tasks.length - openTasks.length);
    return Array.from({ length: missingCount }, (_, index) => ({
      id: openTasks[index]?.id,
      title: (openTasks[index] ?? titleSlots[0]).title,
      matchId: match.id,
      assigneeId: null,
    }));
  });
  assertWithinLimit(match.tasks.length + missingTasks.filter(({ id }) => !id).length, maxTaskCount);
  return missingTasks;
}

function listAssigneeIds(families: TeamFamily[]): string[] {
  return families.flatMap(({ assignees }) => assignees.map(({ id }) => id));
}

/** A family is excluded when all of its children are absent, or when it has declined a task of `match`. */
async function findAvailableMemberIds(
  context: MemberContext,
  match: TaskActivityRecord,
  families: TeamFamily[],
): Promise<Map<string, string[]>> {
  const memberIds = listAssigneeIds(families);
  const clashes = await findClashes(context, match, { memberIds, compatibleType: 'plays' });
  const unavailableIds = await listUnavailableMemberIds(context, match, memberIds);
  const isAvailable = ({ id }: { id: string }): boolean =>
    !clashes.has(id) && !unavailableIds.includes(id);
  const entries = families
    .filter(({ children }) => children.length === 0 || children.some(isAvailable))
    .filter(({ assignees }) => assignees.some(isAvailable))
    .filter(({ assignees }) => !assignees.some(({ id }) => hasDeclinedTask(match, id)))
    .map(
      ({ id, assignees }) => [id, assignees.filter(isAvailable).map(member => member.id)] as const,
    );
  return new Map(entries);
}

/** Picks a member of each turn's family: one who is signed in and so can accept, then in rotation. */
function assignMembers(
  turns: MissingTurn[],
  { signedInIds, assigneeIds }: { signedInIds: string[]; assigneeIds: (string | null)[] },
): PlannedTask[] {
  const previousIds = [...assigneeIds];
  return turns.map(({ task, familyId, availableMemberIds }) => {
    const assigneeId = findMinimum(availableMemberIds.get(familyId) ?? [], memberId => [
      Number(!signedInIds.includes(memberId)),
      previousIds.filter(id => id === memberId).length,
    ]);
    if (assigneeId) previousIds.push(assigneeId);
    return { ...task, assigneeId: assigneeId ?? null };
  });
}

/** Returns the tasks to add, and the stored open ones to assign, ordered by the start of their match. */
export async function planRota(
  context: MemberContext,
  { teamId, slots, matches, otherActivities }: RotaScope,
): Promise<PlannedTask[]> {
  const families = await listTeamFamilies(context, teamId);
  const missingTasks = matches.flatMap(match => {
    const venue = getVenue(buildFixture(context.club, match));
    return listMissingTasks(
      match,
      slots.filter(slot => slot.matches === 'all' || slot.matches === venue),
    );
  });
  assertWithinLimit(missingTasks.length, maxRotaTaskCount);

  const activities = [...matches, ...otherActivities];
  const existingTurns: Turn[] = [];
  const missingTurns: MissingTurn[] = [];
  for (const activity of activities) {
    const tasks = missingTasks.filter(({ matchId }) => matchId === activity.id);
    const availableMemberIds =
      tasks.length > 0
        ? await findAvailableMemberIds(context, activity, families)
        : new Map<string, string[]>();
    const match: RotaMatch = {
      startsAtMs: activity.startsAt.getTime(),
      availableFamilyIds: [...availableMemberIds.keys()],
    };
    for (const { title, assigneeId } of activity.tasks) {
      existingTurns.push({
        match,
        titleKey: getTaskTitleKey(title),
        familyId: findFamily(families, assigneeId)?.id,
      });
    }
    for (const task of tasks) {
      missingTurns.push({ match, titleKey: getTaskTitleKey(task.title), task, availableMemberIds });
    }
  }
  assignFamilies(missingTurns, existingTurns);

  const plannedTasks = assignMembers(missingTurns, {
    signedInIds: await listSignedInMemberIds(context, listAssigneeIds(families)),
    assigneeIds: activities.flatMap(({ tasks }) => tasks.map(task => task.assigneeId)),
  });
  return plannedTasks.filter(({ id, assigneeId }) => id === undefined || assigneeId !== null);
}
