import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { buildCategorySections } from '@domain/teams/teamLists';
import { isPersonalTeam, type TeamMarker } from '@domain/teams/teamMarkers';
import type { TeamListItem } from '@stickside/contract';
import type { ListSection } from '@ui/shared/layout';
import { useSession } from '@ui/shared/runtime';
import { useFavouriteTeamIds } from '@ui/shared/teams/useTeamMarker';

/** `markerSection` is set for the rows above the categories. */
export type ListedTeam = TeamListItem & { markerSection?: TeamMarker };

/** Returns the personal teams, the favourites, then all teams. A search lists each match once. */
export function useTeamSections(
  teams: readonly TeamListItem[] | undefined,
  searchText: string,
): ListSection<ListedTeam>[] {
  const { t } = useTranslation();
  const { member } = useSession();
  const favouriteTeamIds = useFavouriteTeamIds();
  return useMemo(() => {
    if (!teams) return [];
    const categorySections = buildCategorySections(teams, searchText);
    if (searchText.trim() !== '') return categorySections;
    const personalTeams = teams.filter(team => isPersonalTeam(member, team.id));
    // A personal team with a star counts towards the limit, so it is listed in both sections.
    const favouriteTeams = teams.filter(team => favouriteTeamIds.includes(team.id));
    const buildSection = (key: TeamMarker, items: TeamListItem[]): ListSection<ListedTeam> => ({
      key,
      title: t(`teams.sections.${key}`),
      items: items.map(team => ({ ...team, markerSection: key })),
    });
    return [
      buildSection('personal', personalTeams),
      buildSection('favourite', favouriteTeams),
      ...categorySections,
    ];
  }, [teams, searchText, member, favouriteTeamIds, t]);
}
