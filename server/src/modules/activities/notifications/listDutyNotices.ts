import { getFirstName, groupBy, staffRoles } from '@stickside/contract';

import type { Audience } from '../../notifications/audiences';
import { listTeamIds, subtractAssignments, subtractTasks } from '../records/ActivityChange';
import type { ActivityRecord, Assignment, TaskRecord } from '../records/activityQueries';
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
  return tasks.flatMap(({ assigneeId, assigneeName, title }) => {
    if (assigneeId === null || assigneeName === null) return [];
    return {
      type: 'duty',
      activity,
      audience: { memberIds: [assigneeId], includesParents: true },
      namedMemberIds: [assigneeId],
      formatTitle: translation =>
        translation.dutyPrefixes[dutyChange] +
        translation.formatTaskDuty(getFirstName(assigneeName), title),
    };
  });
}

function getManagerAudience({ teamId }: Pick<TaskRecord, 'teamId'>): Audience {
  return { teamIds: [teamId], roles: ['manager'] };
}

/** A referee belongs to neither side, and a match between other clubs has no staff. */
function getAssignerAudience(
  activity: ActivityRecord,
  { teamId }: Pick<Assignment, 'teamId'>,
): Audience {
  const teamIds = teamId === null ? listTeamIds(activity) : [teamId];
  return { teamIds, roles: staffRoles, includesAdmins: teamIds.length === 0 };
}

/** Tells members of the duties that they hold in `after` and did not hold in `before`. */
export function listAssignedDutyNotices(
  before: ActivityRecord | undefined,
  after: ActivityRecord,
): ActivityNotice[] {
  return [
    ...listAssignmentNotices(after, subtractAssignments(after, before), 'assigned'),
    ...listTaskNotices(after, subtractTasks(after, before), 'assigned'),
  ];
}

/** Tells members of the duties that they held in `before` and do not hold in `after`. */
export function listReleasedDutyNotices(
  before: ActivityRecord | undefined,
  after: ActivityRecord,
): ActivityNotice[] {
  return [
    ...listAssignmentNotices(after, subtractAssignments(before, after), 'released'),
    ...listTaskNotices(after, subtractTasks(before, after), 'released'),
  ];
}

/** Tells the assigners of the duties that lost a holder, without a name that may since be anonymised. */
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
      audience: getAssignerAudience(after, assignment),
    }));
  const taskNotices = subtractTasks(before, after)
    .filter(hasRemainingSide)
    .map((task): ActivityNotice => ({
      type: 'taskReopened',
      activity: after,
      audience: getManagerAudience(task),
    }));
  return [...assignmentNotices, ...taskNotices];
}

/** Asks the assignees of the tasks that are not accepted to respond. */
export function listUnconfirmedTaskNotices(activity: ActivityRecord): ActivityNotice[] {
  return listTaskNotices(
    activity,
    activity.tasks.filter(task => task.state === 'assigned'),
    'unconfirmed',
  );
}

/** Tells the managers who declined each task that lost its assignee. */
export function listDeclineNotices(
  before: ActivityRecord | undefined,
  after: ActivityRecord,
): ActivityNotice[] {
  return subtractTasks(before, after).map(task => ({
    type: 'duty',
    activity: after,
    audience: getManagerAudience(task),
    namedMemberIds: task.assigneeId === null ? [] : [task.assigneeId],
    formatTitle: translation => translation.formatDeclinedTask(task.assigneeName ?? '', task.title),
  }));
}

interface AwayDuty extends Pick<Assignment, 'memberId' | 'name' | 'teamId'> {
  type: Assignment['role'] | 'task';
  title: string | null;
}

/** Tells the assigners of a duty that its holder is away on its date. */
export function buildAwayNotice(
  activity: ActivityRecord,
  { type, title, memberId, name, teamId }: AwayDuty,
): ActivityNotice {
  return {
    type: 'duty',
    activity,
    audience:
      type === 'task' && teamId !== null
        ? getManagerAudience({ teamId })
        : getAssignerAudience(activity, { teamId }),
    namedMemberIds: [memberId],
    formatTitle: translation =>
      translation.formatAwayHolder(name, title ?? translation.dutyTypes[type]),
  };
}
