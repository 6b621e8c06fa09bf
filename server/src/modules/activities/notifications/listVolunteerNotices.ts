import { subtractTasks } from '../records/ActivityChange';
import type { ActivityRecord } from '../records/activityQueries';
import type { ActivityNotice } from './ActivityNotice';
import { getManagerAudience } from './listDutyNotices';

/**
 * Returns a notice for each task whose `isOpenToVolunteers` became true, for its team except the
 * members who declined it.
 */
export function listVolunteerRequestNotices(
  before: ActivityRecord | undefined,
  after: ActivityRecord,
): ActivityNotice[] {
  return after.tasks
    .filter(task => task.isOpenToVolunteers)
    .filter(({ id }) => !before?.tasks.some(task => task.id === id && task.isOpenToVolunteers))
    .map(({ id, teamId, title }) => ({
      type: 'duty',
      activity: after,
      audience: {
        teamIds: [teamId],
        excludedMemberIds: after.declines
          .filter(({ taskId }) => taskId === id)
          .map(({ memberId }) => memberId),
      },
      namedMemberIds: [],
      formatTitle: translation => translation.formatVolunteerRequest(title),
    }));
}

/** Returns a notice for each task with a new assignee, for the managers and the assignee's parents. */
export function listVolunteerNotices(
  before: ActivityRecord,
  after: ActivityRecord,
): ActivityNotice[] {
  return subtractTasks(after, before).flatMap(task => {
    const { assigneeId, assigneeName, title } = task;
    if (assigneeId === null || assigneeName === null) return [];
    return {
      type: 'duty',
      activity: after,
      audience: { ...getManagerAudience(task), memberIds: [assigneeId], includesParents: true },
      namedMemberIds: [assigneeId],
      formatTitle: translation => translation.formatVolunteer(assigneeName, title),
    };
  });
}
