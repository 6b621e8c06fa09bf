import { useMemo } from 'react';

import { hasAnyTeam } from '@domain/activities/agenda';
import { addDays, getLocalDate } from '@domain/dates';
import { recentResultDayCount, type CurrentMember, type RecentResult } from '@stickside/contract';
import { useSession, useToday } from '@ui/shared/runtime';
import { useFavouriteTeamIds } from '@ui/shared/teams/useTeamMarker';

/** "To answer" matches no member, and so has no teams. */
function listFilteredTeamIds(
  filterValue: string,
  member: CurrentMember | null,
  favouriteTeamIds: string[],
): string[] {
  const personalTeamIds = (member?.familyRoles ?? [])
    .filter(({ memberId }) => ['all', 'personal', memberId].includes(filterValue))
    .map(({ teamId }) => teamId);
  return filterValue === 'all' ? [...personalTeamIds, ...favouriteTeamIds] : personalTeamIds;
}

/**
 * Returns the results under `filterValue`, those of personal teams first. A cached one may be too
 * old, or of a former favourite.
 */
export function useRecentResults(
  cachedResults: RecentResult[] | undefined,
  filterValue: string,
): RecentResult[] {
  const { member } = useSession();
  const favouriteTeamIds = useFavouriteTeamIds();
  const today = useToday();
  return useMemo(() => {
    const teamIds = listFilteredTeamIds(filterValue, member, favouriteTeamIds);
    const firstDay = addDays(today, -recentResultDayCount);
    const personalTeamIds = listFilteredTeamIds('personal', member, favouriteTeamIds);
    const getRank = (result: RecentResult): number => (hasAnyTeam(result, personalTeamIds) ? 0 : 1);
    return (cachedResults ?? [])
      .filter(result => hasAnyTeam(result, teamIds) && getLocalDate(result.endsAt) >= firstDay)
      .sort((first, second) => getRank(first) - getRank(second));
  }, [cachedResults, filterValue, member, favouriteTeamIds, today]);
}
