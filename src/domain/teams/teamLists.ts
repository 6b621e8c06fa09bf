import {
  groupBy,
  matchesSearch,
  playerRoles,
  staffRoles,
  type Team,
  type TeamRole,
} from '@stickside/contract';

export const rosterGroups = ['players', 'staff', 'parents'] as const;

/** Returns the one group of the Players tab that lists someone with `roles`. */
export function getRosterGroup(roles: readonly TeamRole[]): (typeof rosterGroups)[number] {
  if (roles.some(role => playerRoles.includes(role))) return 'players';
  return roles.some(role => staffRoles.includes(role)) ? 'staff' : 'parents';
}

/** Groups the teams whose name, short name or category contains `searchText`, keeping their order. */
export function buildCategorySections<Item extends Pick<Team, 'name' | 'shortName' | 'category'>>(
  teams: readonly Item[],
  searchText = '',
): { key: string; title: string; items: Item[] }[] {
  const matchingTeams = teams.filter(
    ({ name, shortName, category }) =>
      searchText === '' ||
      [name, shortName ?? name, category].some(text => matchesSearch(text, searchText)),
  );
  return [...groupBy(matchingTeams, team => team.category)].map(([title, items]) => ({
    key: `category:${title}`,
    title,
    items,
  }));
}
