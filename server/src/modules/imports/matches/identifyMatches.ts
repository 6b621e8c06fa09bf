import { groupBy } from '@stickside/contract';

import { getSeasonStart } from '../../../localDates';
import { createIdentifierKey } from '../table/cellParsers';
import type { StoredMatch } from './matchQueries';
import type { MatchEntry } from './readMatchEntries';

type Match = MatchEntry | StoredMatch;

interface IdentificationRule {
  listKeys: (match: Match) => string[];
  /** Whether the rule applies only when one row and one stored match have the key. */
  requiresUniqueKey?: boolean;
}

function createTeamsKey({ home, away }: Match, ...parts: (string | number)[]): string {
  return [home.key, away.key, ...parts].join();
}

/** Codes are short enough to repeat within a large club, so each counts only with its team. */
function listCodeKeys({ clubSides, refereeCodes, home, away }: Match): string[] {
  return [
    ...clubSides.flatMap(({ teamId, codes }) => codes.map(code => `${teamId} ${code}`)),
    ...refereeCodes.map(code => `referee ${home.teamId ?? away.teamId ?? home.key} ${code}`),
  ].map(key => key.toLowerCase());
}

export function getSeasonYear(date: string): number {
  return getSeasonStart(new Date(date), 'UTC').getUTCFullYear();
}

/** The youngest teams enter no scores, so last season's fixtures can still be `scheduled`. */
function listPostponementKeys(match: Match): string[] {
  const isPlayed = 'status' in match && match.status === 'played';
  return isPlayed || match.isPractice ? [] : [createTeamsKey(match, getSeasonYear(match.date))];
}

const identificationRules: IdentificationRule[] = [
  { listKeys: ({ matchNumber }) => (matchNumber ? [createIdentifierKey(matchNumber)] : []) },
  { listKeys: listCodeKeys, requiresUniqueKey: true },
  { listKeys: match => [createTeamsKey(match, match.date, match.time ?? '')] },
  { listKeys: match => [createTeamsKey(match, match.date)] },
  { listKeys: listPostponementKeys, requiresUniqueKey: true },
];

function groupByKeys<Item extends Match>(
  matches: Set<Item>,
  { listKeys }: IdentificationRule,
): Map<string, { match: Item }[]> {
  const pairs = [...matches].flatMap(match => listKeys(match).map(key => ({ key, match })));
  return groupBy(pairs, pair => pair.key);
}

/** Returns the stored match of each entry that has one. No two entries get the same match. */
export function identifyMatches(
  entries: MatchEntry[],
  storedMatches: StoredMatch[],
): Map<MatchEntry, StoredMatch> {
  const storedByEntry = new Map<MatchEntry, StoredMatch>();
  const unpairedEntries = new Set(entries);
  const unpairedMatches = new Set(storedMatches);

  function pairMatch(entry: MatchEntry, stored: StoredMatch): void {
    const [entryNumber, storedNumber] = [entry, stored].map(
      ({ matchNumber }) => matchNumber && createIdentifierKey(matchNumber),
    );
    if (entryNumber && storedNumber && entryNumber !== storedNumber) return;
    if (!unpairedEntries.has(entry) || !unpairedMatches.has(stored)) return;
    storedByEntry.set(entry, stored);
    unpairedEntries.delete(entry);
    unpairedMatches.delete(stored);
  }

  for (const rule of identificationRules) {
    const candidatesByKey = groupByKeys(unpairedMatches, rule);
    for (const [key, keyedEntries] of groupByKeys(unpairedEntries, rule)) {
      const candidates = candidatesByKey.get(key) ?? [];
      if (rule.requiresUniqueKey && (keyedEntries.length > 1 || candidates.length > 1)) continue;
      keyedEntries.forEach((keyedEntry, index) => {
        const candidate = candidates[index];
        if (candidate) pairMatch(keyedEntry.match, candidate.match);
      });
    }
  }
  return storedByEntry;
}
