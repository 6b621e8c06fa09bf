import { groupBy, matchesSearch, type Team } from '@stickside/contract';

/** Groups the teams whose name, short name or category matches `searchText`, keeping their order. */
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
