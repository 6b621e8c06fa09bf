import type { Club } from '@stickside/contract';

import { createTextKey } from '../../textKeys';

/** Words of a club's name that fixture lists omit: "HC", "M.H.C.", "Hockeyclub". */
const genericClubWordPattern = /^([a-z]{0,3}h[cv]|(mixed)?hockey(club|vereniging)?|club|mixed)$/;
/** "B.M.H.C." is four words. */
const maxGenericWordCount = 4;

/** Returns "Duinrand" for "HC Duinrand". */
export function shortenClubName(clubName: string): string {
  const words = clubName.split(' ');
  return (
    words.filter(word => !genericClubWordPattern.test(createTextKey(word))).join(' ') || clubName
  );
}

export function listClubKeys({ name, shortName }: Pick<Club, 'name' | 'shortName'>): string[] {
  return [name, shortenClubName(name), shortName ?? name].map(createTextKey);
}

/** Returns how many of the leading `words` name the club. Only whole words count. */
export function countClubWords(words: string[], clubKeys: string[]): number {
  for (let start = 0; start <= maxGenericWordCount; start++) {
    if (start > 0 && !genericClubWordPattern.test(words.slice(0, start).join(''))) continue;
    for (let end = words.length; end > start; end--) {
      if (!clubKeys.includes(words.slice(start, end).join(''))) continue;
      // "HC" after the club's name belongs to it, but "Mixed" starts a team's name.
      const teamIndex = words.findIndex(
        (word, index) => index >= end && (word === 'mixed' || !genericClubWordPattern.test(word)),
      );
      return teamIndex < 0 ? end : teamIndex;
    }
  }
  return 0;
}

/** Ignores spaces and leading zeros. "Heren 02" equals "H2"; "MO14-1" differs from "MO1-41". */
export function createWordsKey(words: string[]): string {
  return words
    .map(word => word.replace(/^0+(?=\d)/, ''))
    .join(' ')
    .replace(/(?<!\d) | (?!\d)/g, '')
    .replace(/(heren|dames)(?=\d)/, word => word.charAt(0));
}

function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

/** Whether the letters of `shortWords` occur in `longWords` in order, from the start of a word. */
function isAbbreviation(shortWords: string[], longWords: string[]): boolean {
  const letters = createWordsKey(shortWords).replace(/[\d ]/g, '');
  const startIndex = longWords.findIndex(word => word.charAt(0) === letters.charAt(0));
  if (startIndex < 0) return false;
  let matchedCount = 0;
  for (const letter of longWords.slice(startIndex).join('')) {
    if (letter === letters[matchedCount]) matchedCount++;
  }
  return matchedCount === letters.length;
}

/** Whether two names have the same numbers, and one abbreviates the other: "MO14-1", "Meisjes O14-1". */
export function areNamesSimilar(firstWords: string[], secondWords: string[]): boolean {
  const [firstNumbers, secondNumbers] = [firstWords, secondWords].map(words =>
    words.filter(isNumber).map(Number).join(''),
  );
  return (
    firstNumbers === secondNumbers &&
    (isAbbreviation(firstWords, secondWords) || isAbbreviation(secondWords, firstWords))
  );
}
