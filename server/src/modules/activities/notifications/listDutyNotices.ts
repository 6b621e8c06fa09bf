import { getFirstName, groupBy, staffRoles } from '@stickside/contract';

import type { Audience } from '../../notifications/audiences';
import {
  listTeamIds,
  subtractAssignments,
  subtractTasks,
  type ActivityChange,
} from '../records/ActivityChange';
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
      formatTitle: translation =>
        translation.dutyPrefixes[dutyChange] +
        translation.formatTaskDuty(getFirstName(assigneeName), title),
    };
  });
}

function getManagerAudience({ teamId }: TaskRecord): Audience {
  return { teamIds: [teamId], roles: ['manager'] };
}

/** A referee belongs to neither side, and a match between other clubs has no staff. */
function getAssignerAudience(activity: ActivityRecord, { teamId }: Assignment): Audience {
  const teamIds = teamId === null ? listTeamIds(activity) : [teamId];
  return { teamIds, roles: staffRoles, includesAdmins: teamIds.length === 0 };
}

/** These notices omit the holder's name, because the same transaction can anonymise it. */
function listUnassignmentNotices(
  activity: ActivityRecord,
  assignments: Assignment[],
  tasks: TaskRecord[],
): ActivityNotice[] {
  return [
    ...assignments
      .filter(({ role }) => role !== 'trainer')
      .map((assignment): ActivityNotice => ({
        type: assignment.role === 'referee' ? 'refereeUnavailable' : 'substituteUnavailable',
        activity,
        audience: getAssignerAudience(activity, assignment),
      })),
    ...tasks.map((task): ActivityNotice => ({
      type: 'taskReopened',
      activity,
      audience: getManagerAudience(task),
    })),
  ];
}

/** Returns the notices for the duties that gained or lost a holder. */
export function listDutyNotices({
  before,
  after,
  cause,
}: ActivityChange & { after: ActivityRecord }): ActivityNotice[] {
  const endedAssignments = subtractAssignments(before, after);
  const endedTasks = subtractTasks(before, after);
  if (cause === 'declined') {
    return endedTasks.map(task => ({
      type: 'duty',
      activity: after,
      audience: getManagerAudience(task),
      formatTitle: translation =>
        translation.formatDeclinedTask(task.assigneeName ?? '', task.title),
    }));
  }
  return [
    ...listAssignmentNotices(after, subtractAssignments(after, before), 'assigned'),
    ...listTaskNotices(after, subtractTasks(after, before), 'assigned'),
    ...(cause === 'membershipEnded'
      ? listUnassignmentNotices(after, endedAssignments, endedTasks)
      : []),
    ...listAssignmentNotices(after, endedAssignments, 'released'),
    ...listTaskNotices(after, endedTasks, 'released'),
  ];
}
