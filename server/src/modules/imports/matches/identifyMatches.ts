import { getSeasonYear } from '../../../localDates';
import { createIdentifierKey } from '../../../textKeys';
import { groupByKeys } from '../groupByKeys';
import type { MatchEntry } from './MatchEntry';
import type { StoredMatch } from './matchQueries';

export type Match = MatchEntry | StoredMatch;
type KeyLister = (match: Match) => string[];

interface IdentificationRule {
  listKeys: KeyLister;
  /** An exact rule also applies when several matches have the key, and when their codes differ. */
  isExact?: boolean;
}

/** Federations reuse numbers, so each counts only in the season in which a file gave it. */
export function listNumberKeys({ matchNumber, date, imported }: Match): string[] {
  const seasonYear = getSeasonYear(imported?.date ?? date);
  return matchNumber ? [[createIdentifierKey(matchNumber), seasonYear].join()] : [];
}

/** Codes are short enough to repeat within a large club, so each counts only with its team and season. */
function listCodeKeys({ clubSides, refereeCodes, home, away, date, imported }: Match): string[] {
  const codeLists = [
    ...clubSides.map(({ teamId, codes }) => ({ owner: teamId, codes })),
    { owner: `referee ${home.teamId ?? away.teamId ?? home.key}`, codes: refereeCodes },
    { owner: imported?.homeKey, codes: imported?.homeCodes },
    { owner: imported?.awayKey, codes: imported?.awayCodes },
  ];
  return codeLists.flatMap(({ owner, codes }) =>
    (codes ?? []).map(code => [owner, getSeasonYear(date), code.toLowerCase()].join()),
  );
}

/** The rules on `imported` find a match that got other teams or another day in the app. */
const identificationRules: IdentificationRule[] = [
  { listKeys: listNumberKeys, isExact: true },
  { listKeys: listCodeKeys },
  {
    listKeys: ({ imported }) =>
      imported ? [[imported.homeKey, imported.awayKey, imported.date, imported.time].join()] : [],
    isExact: true,
  },
  {
    listKeys: ({ home, away, date, time }) => [[home.key, away.key, date, time].join()],
    isExact: true,
  },
  {
    listKeys: ({ imported }) =>
      imported ? [[imported.homeKey, imported.awayKey, imported.date].join()] : [],
  },
  { listKeys: ({ home, away, date }) => [[home.key, away.key, date].join()] },
];

export function hasOtherNumber({ matchNumber }: MatchEntry, stored: StoredMatch): boolean {
  if (!matchNumber || !stored.matchNumber) return false;
  return createIdentifierKey(matchNumber) !== createIdentifierKey(stored.matchNumber);
}

/** Whether both have a code for one team or for the referees, and they share none. */
export function hasOtherCode(entry: MatchEntry, stored: StoredMatch): boolean {
  const isComparable =
    (entry.refereeCodes !== undefined && stored.refereeCodes.length > 0) ||
    entry.clubSides.some(({ teamId }) =>
      stored.clubSides.some(side => side.teamId === teamId && side.codes.length > 0),
    );
  if (!isComparable) return false;
  const storedKeys = listCodeKeys(stored);
  return !listCodeKeys(entry).some(key => storedKeys.includes(key));
}

/**
 * Returns the stored match of each entry whose number, code, or teams and day settle it. No two
 * entries get the same match.
 */
export function identifyMatches(
  entries: MatchEntry[],
  storedMatches: StoredMatch[],
): Map<MatchEntry, StoredMatch> {
  const storedByEntry = new Map<MatchEntry, StoredMatch>();
  const unpairedEntries = new Set(entries);
  const unpairedMatches = new Set(storedMatches);

  for (const { listKeys, isExact } of identificationRules) {
    const candidatesByKey = groupByKeys(unpairedMatches, listKeys);
    if (candidatesByKey.size === 0) continue;
    for (const [key, keyedEntries] of groupByKeys(unpairedEntries, listKeys)) {
      const candidates = candidatesByKey.get(key) ?? [];
      if (!isExact && (keyedEntries.length > 1 || candidates.length > 1)) continue;
      keyedEntries.forEach((entry, index) => {
        const stored = candidates[index];
        if (!stored || !unpairedEntries.has(entry) || !unpairedMatches.has(stored)) return;
        if (hasOtherNumber(entry, stored) || (!isExact && hasOtherCode(entry, stored))) return;
        storedByEntry.set(entry, stored);
        unpairedEntries.delete(entry);
        unpairedMatches.delete(stored);
      });
    }
  }
  return storedByEntry;
}
