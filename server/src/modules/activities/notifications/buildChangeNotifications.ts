import type { Club } from '@stickside/contract';

import type { ClubContext } from '../../../http/legacyContext';
import type { ActivityRecord } from '../activityRecord';
import { isUpcoming } from '../activityStatus';
import type { ActivityNotification } from './audiences';
import { buildActivityNotification, type ScheduleChange } from './buildNotification';

function getTimeKey({ startsAt, endsAt, isTimeKnown }: ActivityRecord): string {
  return [startsAt.getTime(), endsAt.getTime(), isTimeKnown].join();
}

function getLocationKey({ locations }: ActivityRecord): string {
  return locations
    .map(({ id }) => id)
    .sort()
    .join();
}

function detectScheduleChange(
  before: ActivityRecord,
  after: ActivityRecord,
): ScheduleChange | undefined {
  if (before.localDate !== after.localDate) return 'moved';
  const hasNewLocation = getLocationKey(before) !== getLocationKey(after);
  if (getTimeKey(before) !== getTimeKey(after))
    return hasNewLocation ? 'newTimeAndLocation' : 'newTime';
  return hasNewLocation ? 'newLocation' : undefined;
}

/** Returns the ids of the teams that are in `activity` and not in `other`. */
function subtractTeams(activity: ActivityRecord, other: ActivityRecord): string[] {
  return activity.sides
    .map(side => side.teamId)
    .filter(teamId => !other.sides.some(side => side.teamId === teamId));
}

/** Builds one notification for each side whose existing meeting time changed. */
function buildMeetingNotifications(
  club: Club,
  before: ActivityRecord,
  after: ActivityRecord,
): ActivityNotification[] {
  return after.sides.flatMap(({ teamId, meetAt }) => {
    const previousMeetAt = before.sides.find(side => side.teamId === teamId)?.meetAt;
    if (!meetAt || !previousMeetAt || meetAt === previousMeetAt) return [];
    const substitutes = after.assignments.filter(assignment => assignment.teamId === teamId);
    const memberIds = substitutes.map(({ memberId }) => memberId);
    const audience = { teamIds: [teamId], memberIds, includesParents: true };
    return buildActivityNotification(club, after, 'newMeetingTime', { audience, meetAt });
  });
}

/**
 * Builds what an edit announces, in order of priority: the activity to an added team, a new time
 * or location to everyone (or else a new meeting time to its side), and its removal to a team that
 * no longer takes part.
 */
export function buildChangeNotifications(
  { caller: { club }, now }: ClubContext,
  before: ActivityRecord,
  after: ActivityRecord,
  { isSeries = false } = {},
): ActivityNotification[] {
  if (!isUpcoming(before, now) && !isUpcoming(after, now)) return [];
  const addedTeamIds = subtractTeams(after, before);
  const removedTeamIds = subtractTeams(before, after);
  const change = detectScheduleChange(before, after);

  const notifications: ActivityNotification[] = [];
  if (addedTeamIds.length > 0) {
    const audience = { teamIds: addedTeamIds };
    notifications.push(buildActivityNotification(club, after, 'created', { audience, isSeries }));
  }
  if (change) notifications.push(buildActivityNotification(club, after, change, { isSeries }));
  else notifications.push(...buildMeetingNotifications(club, before, after));
  if (removedTeamIds.length > 0) {
    const audience = { teamIds: removedTeamIds };
    notifications.push(buildActivityNotification(club, before, 'deleted', { audience, isSeries }));
  }
  return notifications;
}
