import type { ActivityStatus, ActivityType } from '../models/activity';

/** A `Date` on the server, and an ISO 8601 string in the app. */
type Instant = Date | string;

/** The fields of an activity that decide whether a change to it sends notifications. */
export interface ActivityState {
  itemType: ActivityType;
  status: ActivityStatus;
  isPractice?: boolean;
  /** Whether the first of `teamIds` plays at home. */
  isHome?: boolean;
  invitesParents?: boolean;
  /** The date of `startsAt` in the club's time zone, as `YYYY-MM-DD`. */
  localDate: string;
  startsAt: Instant;
  endsAt: Instant;
  isTimeKnown: boolean;
  locationIds: readonly string[];
  /** The club's teams in the activity. */
  teamIds: readonly string[];
}

/**
 * `moved` is a change of `localDate`. `newTeam` notifies only the added and removed teams, and
 * `newParentInvitation` only the parents.
 */
export type ActivityChangeType =
  | 'created'
  | 'deleted'
  | 'cancelled'
  | 'restored'
  | 'moved'
  | 'newTime'
  | 'newLocation'
  | 'newTimeAndLocation'
  | 'newTeam'
  | 'sidesSwapped'
  | 'newParentInvitation';

function getTimeMs(instant: Instant): number {
  return typeof instant === 'string' ? Date.parse(instant) : instant.getTime();
}

export function hasEnded({ endsAt }: Pick<ActivityState, 'endsAt'>, now: Date): boolean {
  return getTimeMs(endsAt) <= now.getTime();
}

/** Whether `activity` is scheduled and has not ended. */
export function isUpcoming(activity: Pick<ActivityState, 'status' | 'endsAt'>, now: Date): boolean {
  return activity.status === 'scheduled' && !hasEnded(activity, now);
}

/** Whether a side is notified of its meeting time: setting the first or removing it is no change. */
export function isMeetingTimeChange(
  before: Instant | null | undefined,
  after: Instant | null | undefined,
): boolean {
  if (!before || !after) return false;
  return getTimeMs(before) !== getTimeMs(after);
}

function hasSameIds(first: readonly string[], second: readonly string[]): boolean {
  return first.length === second.length && first.every(id => second.includes(id));
}

function hasSameTimes(first: ActivityState, second: ActivityState): boolean {
  return (
    getTimeMs(first.startsAt) === getTimeMs(second.startsAt) &&
    getTimeMs(first.endsAt) === getTimeMs(second.endsAt) &&
    first.isTimeKnown === second.isTimeKnown
  );
}

function getHomeTeamId({ isHome = true, teamIds }: ActivityState): string | undefined {
  return teamIds[isHome ? 0 : 1];
}

function getEditType(before: ActivityState, after: ActivityState): ActivityChangeType | undefined {
  if (after.status === 'cancelled') return 'cancelled';
  if (before.status === 'cancelled') return 'restored';
  if (before.localDate !== after.localDate) return 'moved';
  const hasNewLocation = !hasSameIds(before.locationIds, after.locationIds);
  if (!hasSameTimes(before, after)) return hasNewLocation ? 'newTimeAndLocation' : 'newTime';
  if (hasNewLocation) return 'newLocation';
  if (!hasSameIds(before.teamIds, after.teamIds)) return 'newTeam';
  if (getHomeTeamId(before) !== getHomeTeamId(after)) return 'sidesSwapped';
  return before.invitesParents === after.invitesParents ? undefined : 'newParentInvitation';
}

/**
 * Returns what the teams are notified of, or undefined for no notification. `before` is undefined
 * for a new activity, and `after` for a deleted one. One of the two must be upcoming.
 */
export function getActivityChangeType(
  before: ActivityState | undefined,
  after: ActivityState | undefined,
  now: Date,
): ActivityChangeType | undefined {
  if (![before, after].some(activity => activity && isUpcoming(activity, now))) return undefined;
  if (!after) return 'deleted';
  if (before) return getEditType(before, after);
  // League matches are entered a season at a time.
  return after.itemType === 'match' && !after.isPractice ? undefined : 'created';
}
