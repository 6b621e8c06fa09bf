import { getActivityChangeType, isUpcoming, type ActivityState } from '@stickside/contract';

import type { Audience } from '../../notifications/audiences';
import { listTeamIds, subtractTeams, type ActivityChange } from '../records/ActivityChange';
import type { ActivityRecord } from '../records/activityQueries';
import type { ActivityNotice } from './ActivityNotice';
import {
  listAssignedDutyNotices,
  listDeclineNotices,
  listReleasedDutyNotices,
  listUnassignmentNotices,
} from './listDutyNotices';

function getActivityState(activity: ActivityRecord | undefined): ActivityState | undefined {
  return (
    activity && {
      ...activity,
      locationIds: activity.locations.map(({ id }) => id),
      teamIds: listTeamIds(activity),
    }
  );
}

/** The teams, and the referees, substitutes, trainers and task assignees, all with their parents. */
function getActivityAudience(activity: ActivityRecord): Audience {
  const memberIds = [
    ...activity.assignments.map(assignment => assignment.memberId),
    ...activity.tasks.flatMap(task => task.assigneeId ?? []),
  ];
  return { teamIds: listTeamIds(activity), memberIds, includesParents: true };
}

/** Returns one notice for each side whose existing meeting time changed. */
function listMeetingNotices(before: ActivityRecord, after: ActivityRecord): ActivityNotice[] {
  return after.sides.flatMap(({ teamId, meetAt }) => {
    const previousMeetAt = before.sides.find(side => side.teamId === teamId)?.meetAt;
    if (!meetAt || !previousMeetAt || meetAt === previousMeetAt) return [];
    const memberIds = after.assignments
      .filter(assignment => assignment.teamId === teamId)
      .map(assignment => assignment.memberId);
    const audience = { teamIds: [teamId], memberIds, includesParents: true };
    return { type: 'newMeetingTime', activity: after, audience, meetAt };
  });
}

function listScheduleNotices({ before, after }: ActivityChange, now: Date): ActivityNotice[] {
  const type = getActivityChangeType(getActivityState(before), getActivityState(after), now);
  const activity = after ?? before;
  if (!type || !activity) return [];
  const notices: ActivityNotice[] =
    type === 'newTeam' ? [] : [{ type, activity, audience: getActivityAudience(activity) }];
  if (!before || !after) return notices;
  return [
    { type: 'created', activity: after, audience: { teamIds: subtractTeams(after, before) } },
    ...notices,
    { type: 'deleted', activity: before, audience: { teamIds: subtractTeams(before, after) } },
  ];
}

/** Returns the notices that `change` causes, in order of priority. */
export function listChangeNotices(change: ActivityChange, now: Date): ActivityNotice[] {
  const { before, after, cause } = change;
  if (after && cause === 'declined') return listDeclineNotices(before, after);
  const scheduleNotices = listScheduleNotices(change, now);
  if (!after || !isUpcoming(after, now)) return scheduleNotices;
  return [
    ...listAssignedDutyNotices(before, after),
    ...(before && scheduleNotices.length === 0
      ? listMeetingNotices(before, after)
      : scheduleNotices),
    ...(cause === 'membershipEnded' ? listUnassignmentNotices(before, after) : []),
    ...listReleasedDutyNotices(before, after),
  ];
}
