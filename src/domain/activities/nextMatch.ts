import { isUpcoming, type AgendaItem, type CurrentMember } from '@stickside/contract';

import { getLocalDate } from '../dates';
import { isPersonalTeam } from '../teams/teamMarkers';

export function hasStarted({ isTimeKnown, startsAt }: AgendaItem, now: Date): boolean {
  return isTimeKnown && Date.parse(startsAt) <= now.getTime();
}

/** Refereeing does not count. A user without personal teams has the favourites' matches instead. */
function isOwnMatch(match: AgendaItem, member: CurrentMember | null): boolean {
  if (match.attendance.length > 0) return true;
  if (!member?.familyRoles.length) return !match.isPersonal;
  return isPersonalTeam(member, match.team?.id ?? null);
}

/**
 * Returns the family's next match among `items`, which are ordered by start. A running match is
 * the next one until it ends, unless another of theirs still has to start today.
 */
export function findNextMatch(
  items: AgendaItem[],
  member: CurrentMember | null,
  now: Date,
): AgendaItem | undefined {
  const matches = items.filter(
    item => item.itemType === 'match' && isUpcoming(item, now) && isOwnMatch(item, member),
  );
  const unstartedMatch = matches.find(match => !hasStarted(match, now));
  const startsToday = unstartedMatch && getLocalDate(unstartedMatch.startsAt) === getLocalDate(now);
  return startsToday ? unstartedMatch : matches[0];
}
