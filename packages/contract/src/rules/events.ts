import type { ActivityType } from '../models/activity';
import type { TeamReference } from '../models/team';

/** A response has `team`, and a stored activity `teamId`. */
type TeamOwnership = { team: TeamReference | null } | { teamId: string | null };

/** An event without a team is public, and every member of the club can answer it. */
export function isClubEvent(activity: { itemType: ActivityType } & TeamOwnership): boolean {
  const team = 'team' in activity ? activity.team : activity.teamId;
  return activity.itemType === 'event' && team === null;
}

/** Both dates are `YYYY-MM-DD` in the club's time zone. */
export function isDeadlineAfterStart(
  answerDeadline: string | null | undefined,
  startDate: string,
): boolean {
  return (answerDeadline ?? startDate) > startDate;
}
