import { getFirstName, groupBy, staffRoles } from '@stickside/contract';

import type { Audience } from '../../notifications/audiences';
import { findDecline, findReferee } from '../duties/dutyRecords';
import { listTeamIds, subtractAssignments, subtractTasks } from '../records/ActivityChange';
import type {
  ActivityRecord,
  Assignment,
  DeclineRecord,
  TaskRecord,
} from '../records/activityQueries';
import type { ActivityNotice } from './ActivityNotice';
import type { DutyChange } from './translations';

function listAssignmentNotices(
  activity: ActivityRecord,
  assignments: Assignment[],
  dutyChange: DutyChange,
): ActivityNotice[] {
  const duties = assignments.filter(({ role }) => role !== 'trainer');
  return [...groupBy(duties, ({ role }) => role)].map(([role, holders]) => ({
    type: 'duty',
    activity,
    audience: { memberIds: holders.map(({ memberId }) => memberId), includesParents: true },
    namedMemberIds: holders.map(({ memberId }) => memberId),
    topic: role === 'referee' ? 'refereeing' : undefined,
    formatTitle(translation) {
      const formatDuty =
        role === 'referee' ? translation.formatRefereeDuty : translation.formatSubstituteDuty;
      const firstNames = translation.listFormat.format(
        holders.map(({ name }) => getFirstName(name)),
      );
      return translation.dutyPrefixes[dutyChange] + formatDuty(firstNames);
    },
  }));
}

function listTaskNotices(
  activity: ActivityRecord,
  tasks: TaskRecord[],
  dutyChange: DutyChange,
): ActivityNotice[] {
  return tasks.flatMap(task => {
    const { assigneeId, assigneeName, title } = task;
    if (assigneeId === null || assigneeName === null) return [];
    return {
      type: 'duty',
      activity,
      audience: { memberIds: [assigneeId], includesParents: true },
      namedMemberIds: [assigneeId],
      assignedTask: dutyChange === 'assigned' ? task : undefined,
      formatTitle: translation =>
        translation.dutyPrefixes[dutyChange] +
        translation.formatTaskDuty(getFirstName(assigneeName), title),
    };
  });
}

export function getManagerAudience({ teamId }: Pick<TaskRecord, 'teamId'>): Audience {
  return { teamIds: [teamId], roles: ['manager'] };
}

/**
 * The staff of the assignment's side. For a referee it is the staff of both sides, the coordinators
 * and the admin who assigned them; every admin when there is no side or `assignedBy` is unknown.
 */
export function getAssignerAudience(
  activity: ActivityRecord,
  { teamId, memberId }: Pick<Assignment, 'teamId' | 'memberId'>,
): Audience {
  if (teamId !== null) return { teamIds: [teamId], roles: staffRoles };
  const teamIds = listTeamIds(activity);
  const assignedBy = findReferee(activity, memberId)?.assignedBy;
  return {
    teamIds,
    roles: staffRoles,
    includesRefereeCoordinators: true,
    includesAdmins: true,
    adminIds: assignedBy && teamIds.length > 0 ? [assignedBy] : undefined,
  };
}

/** Returns the holders' notices for the duties that are in `after` and not in `before`. */
export function listAssignedDutyNotices(
  before: ActivityRecord | undefined,
  after: ActivityRecord,
): ActivityNotice[] {
  return [
    ...listAssignmentNotices(after, subtractAssignments(after, before), 'assigned'),
    ...listTaskNotices(after, subtractTasks(after, before), 'assigned'),
  ];
}

/** Returns the holders' notices for the duties that are in `before` and not in `after`. */
export function listReleasedDutyNotices(
  before: ActivityRecord | undefined,
  after: ActivityRecord,
): ActivityNotice[] {
  return [
    ...listAssignmentNotices(after, subtractAssignments(before, after), 'released'),
    ...listTaskNotices(after, subtractTasks(before, after), 'released'),
  ];
}

/**
 * Returns the assigners' notices for the duties that are in `before` and not in `after`. They omit
 * the holder's name, which can already be anonymized.
 */
export function listUnassignmentNotices(
  before: ActivityRecord | undefined,
  after: ActivityRecord,
): ActivityNotice[] {
  const hasRemainingSide = ({ teamId }: Assignment | TaskRecord): boolean =>
    teamId === null || listTeamIds(after).includes(teamId);
  const assignmentNotices = subtractAssignments(before, after)
    .filter(({ role }) => role !== 'trainer')
    .filter(hasRemainingSide)
    .map((assignment): ActivityNotice => ({
      type: assignment.role === 'referee' ? 'refereeUnavailable' : 'substituteUnavailable',
      activity: after,
      audience: getAssignerAudience(before ?? after, assignment),
    }));
  const taskNotices = subtractTasks(before, after)
    .filter(hasRemainingSide)
    .map((task): ActivityNotice => ({
      type: 'duty',
      activity: after,
      audience: getManagerAudience(task),
      namedMemberIds: [],
      formatTitle: translation => translation.formatReopenedTask(task.title),
    }));
  return [...assignmentNotices, ...taskNotices];
}

/** Returns the holders' notices for the duties in state `assigned`. */
export function listUnconfirmedDutyNotices(activity: ActivityRecord): ActivityNotice[] {
  const referees = activity.assignments.filter(
    ({ role, state }) => role === 'referee' && state === 'assigned',
  );
  const tasks = activity.tasks.filter(({ state }) => state === 'assigned');
  return [
    ...listAssignmentNotices(activity, referees, 'unconfirmed'),
    ...listTaskNotices(activity, tasks, 'unconfirmed'),
  ];
}

/** `activity` still has the declined duty. */
function buildDeclineNotice(
  activity: ActivityRecord,
  { taskId, memberId, name, reason }: DeclineRecord,
): ActivityNotice {
  const task = activity.tasks.find(({ id }) => id === taskId);
  return {
    type: 'duty',
    activity,
    audience: task
      ? getManagerAudience(task)
      : getAssignerAudience(activity, { teamId: null, memberId }),
    namedMemberIds: [memberId],
    topic: task ? undefined : 'refereeing',
    reason,
    formatTitle: translation =>
      translation.formatDeclinedDuty(name, task?.title ?? translation.dutyTypes.referee),
  };
}

/** Returns the assigners' notices for the declines that are in `after` and not in `before`. */
export function listDeclineNotices(
  before: ActivityRecord,
  after: ActivityRecord,
): ActivityNotice[] {
  return after.declines
    .filter(decline => !findDecline(before, decline))
    .map(decline => buildDeclineNotice(before, decline));
}
