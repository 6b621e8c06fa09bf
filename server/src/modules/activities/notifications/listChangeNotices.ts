import {
  getActivityChangeType,
  isClubEvent,
  isMeetingTimeChange,
  isUpcoming,
  type ActivityChangeType,
  type ActivityState,
} from '@stickside/contract';

import type { Audience } from '../../notifications/audiences';
import { listTeamIds, subtractTeams, type ActivityChange } from '../records/ActivityChange';
import type { ActivityRecord } from '../records/activityQueries';
import type { ActivityNotice } from './ActivityNotice';
import {
  listAssignedDutyNotices,
  listDeclineNotices,
  listReleasedDutyNotices,
  listUnassignmentNotices,
  listUnconfirmedDutyNotices,
} from './listDutyNotices';
import { listVolunteerNotices, listVolunteerRequestNotices } from './listVolunteerNotices';

function getActivityState(activity: ActivityRecord | undefined): ActivityState | undefined {
  return (
    activity && {
      ...activity,
      // A sub-location under another parent is another location.
      locationIds: activity.locations.map(({ id, parent }) => [parent?.id, id].join()),
      teamIds: listTeamIds(activity),
    }
  );
}

export function getChangeType(
  { before, after }: ActivityChange,
  now: Date,
): ActivityChangeType | undefined {
  return getActivityChangeType(getActivityState(before), getActivityState(after), now);
}

/** The teams, and the referees, substitutes, trainers and task assignees, all with their parents. */
function getActivityAudience(activity: ActivityRecord): Audience {
  if (isClubEvent(activity)) return { includesAllMembers: true };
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
    if (!meetAt || !previousMeetAt || !isMeetingTimeChange(previousMeetAt, meetAt)) return [];
    const memberIds = after.assignments
      .filter(assignment => assignment.teamId === teamId)
      .map(assignment => assignment.memberId);
    const audience = { teamIds: [teamId], memberIds, includesParents: true };
    return { type: 'newMeetingTime', activity: after, audience, meetAt, previousMeetAt };
  });
}

function listParentNotices(before: ActivityRecord, after: ActivityRecord): ActivityNotice[] {
  if (before.invitesParents === after.invitesParents) return [];
  const type = after.invitesParents ? 'parentsInvited' : 'parentsUninvited';
  return [{ type, activity: after, audience: { teamIds: listTeamIds(after), roles: ['parent'] } }];
}

function listScheduleNotices(
  { before, after }: ActivityChange,
  type: ActivityChangeType | undefined,
): ActivityNotice[] {
  const activity = after ?? before;
  if (!type || !activity) return [];
  // No duty notice follows a cancellation, so it also reaches the holders of duties that end with it.
  const audience = getActivityAudience(type === 'cancelled' && before ? before : activity);
  const notices: ActivityNotice[] =
    type === 'newTeam' || type === 'newParentInvitation'
      ? []
      : [{ type, activity, previous: before, audience }];
  if (!before || !after) return notices;
  return [
    { type: 'created', activity: after, audience: { teamIds: subtractTeams(after, before) } },
    ...notices,
    ...listParentNotices(before, after),
    { type: 'deleted', activity: before, audience: { teamIds: subtractTeams(before, after) } },
  ];
}

/**
 * Returns the notices that `change` causes, in order of priority. `saved` is `after` as it was
 * written, still with the duties that `removeInvalidRows` has since removed.
 */
export function listChangeNotices(
  change: ActivityChange & { saved?: ActivityRecord },
  now: Date,
): ActivityNotice[] {
  const { before, saved, after, cause } = change;
  if (before && saved && cause === 'declined') return listDeclineNotices(before, saved);
  if (before && saved && cause === 'volunteered') return listVolunteerNotices(before, saved);
  const type = getChangeType(change, now);
  const scheduleNotices = listScheduleNotices(change, type);
  if (!after || !isUpcoming(after, now)) return scheduleNotices;
  // A meeting time moves with the start, whose own notice covers it.
  const hasSameStart = before?.startsAt.getTime() === after.startsAt.getTime();
  return [
    ...listAssignedDutyNotices(before, after),
    ...scheduleNotices,
    ...(hasSameStart ? listMeetingNotices(before, after) : []),
    ...(type === 'moved' || type === 'restored' ? listUnconfirmedDutyNotices(after) : []),
    ...listUnassignmentNotices(saved, after),
    ...listReleasedDutyNotices(before, after),
    ...listVolunteerRequestNotices(before, after),
  ];
}
