import type { Language } from '@stickside/contract';

const categories = [
  { pattern: /^(mo\d|m[a-f]\d|meisjes|girls)/, en: 'Girls', nl: 'Meisjes' },
  { pattern: /^(jo\d|j[a-f]\d|jongens|boys)/, en: 'Boys', nl: 'Jongens' },
  { pattern: /^(vet|masters|[hd][3-7][05] )/, en: 'Veterans', nl: 'Veteranen' },
  { pattern: /^([hdmw]\d|heren|dames|men|women|ladies)/, en: 'Seniors', nl: 'Senioren' },
];
const otherCategory = { en: 'Other', nl: 'Overig' };

function findCategory(teamKey: string): Record<Language, string> {
  return categories.find(({ pattern }) => pattern.test(teamKey)) ?? otherCategory;
}

/**
 * Returns a function that derives a new team's category from the key of its name. It takes the
 * spelling that the club already uses for such teams.
 */
export function createCategoryInferrer(
  storedTeams: { key: string; category: string }[],
  language: Language,
): (teamKey: string) => string {
  const storedCategoryNames = new Map(
    storedTeams.map(team => [findCategory(team.key), team.category]),
  );
  storedCategoryNames.delete(otherCategory);
  return teamKey => {
    const category = findCategory(teamKey);
    return storedCategoryNames.get(category) ?? category[language];
  };
}
