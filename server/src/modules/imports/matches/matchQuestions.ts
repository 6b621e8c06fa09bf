import type { ImportMatch } from '@stickside/contract';

import type { ClubContext } from '../../../context';
import { getSeasonYear } from '../../../localDates';
import { createIdentifierKey } from '../../../textKeys';
import { groupByKeys } from '../groupByKeys';
import type { QuestionOption } from '../questions/QuestionLog';
import { hasOtherCode, hasOtherNumber, type Match } from './identifyMatches';
import type { ImportedMatch } from './importedMatchQueries';
import type { LocationResolver } from './LocationResolver';
import type { ImportedValues, MatchEntry } from './MatchEntry';
import type { StoredMatch } from './matchQueries';
import { mergeSchedule } from './mergeMatch';
import { formatMatchTitle } from './readMatchSides';

/** `stored` is set for the kind `same`. */
export interface MatchOption extends QuestionOption {
  stored?: StoredMatch;
}

/** Returns `new` for a row that needs no question, and `undefined` while its question is unanswered. */
type MatchQuestion = (entry: MatchEntry) => MatchOption | undefined;

const newOption: MatchOption = { kind: 'new' };
const maxCandidateCount = 5;
/** Bounds the work for a file that repeats one pairing thousands of times. */
const maxComparedCount = 50;

function describeEntry(entry: MatchEntry, timeZone: string): ImportMatch {
  const { startsAt, isTimeKnown } = mergeSchedule(entry, undefined, timeZone);
  return {
    title: formatMatchTitle(entry),
    startsAt: startsAt.toISOString(),
    isTimeKnown,
    locationName: entry.locationName,
    isCancelled: entry.isCancelled,
  };
}

/** All matches without a team or a referee of the club share one question. */
export function askOtherClubs(entry: MatchEntry): MatchOption | undefined {
  return entry.row.askQuestion({
    type: 'otherClubs',
    key: '',
    subject: formatMatchTitle(entry),
    errorCode: 'unknownTeam',
    options: [{ kind: 'skip', isSuggested: true }],
  });
}

/** Asks before a row creates one of `deletedMatches` again. */
export function createDeletedMatchQuestion(
  { club }: ClubContext,
  deletedMatches: ImportedMatch[],
): MatchQuestion {
  const createKey = ({ homeKey, awayKey, date }: ImportedValues): string =>
    [homeKey, awayKey, date].join();
  const matchIdsByKey = new Map(
    deletedMatches.map(({ matchId, values }) => [createKey(values), matchId]),
  );
  return entry => {
    const matchId = matchIdsByKey.get(createKey(entry.imported));
    if (!matchId) return newOption;
    return entry.row.askQuestion({
      type: 'deletedMatch',
      key: [matchId, entry.time].join(),
      subject: formatMatchTitle(entry),
      match: describeEntry(entry, club.timeZone),
      options: [{ kind: 'skip', isSuggested: true }, newOption],
    });
  };
}

/** A match can have moved within its season or with its number to another, or have other sides on its day. */
function listCandidateKeys({ home, away, date, matchNumber }: Match): string[] {
  return [
    [home.key, away.key, getSeasonYear(date)].join(),
    ...(matchNumber ? [[createIdentifierKey(matchNumber), home.key, away.key].join()] : []),
    ...[home, away].flatMap(({ teamId }) => (teamId ? [teamId, date].join() : [])),
  ];
}

function canBeSameMatch(entry: MatchEntry, stored: StoredMatch): boolean {
  if (hasOtherNumber(entry, stored)) return false;
  if (entry.date !== stored.date) {
    const hasSameType = (entry.isPractice ?? false) === stored.isPractice;
    return stored.status !== 'played' && hasSameType && !hasOtherCode(entry, stored);
  }
  const replacedSides = [stored.home, stored.away].filter(
    ({ key }) => key !== entry.home.key && key !== entry.away.key,
  );
  // At a tournament a team has several opponents on one day, each at another time.
  const hasOtherTime = Boolean(entry.time && stored.time && entry.time !== stored.time);
  return replacedSides.every(side => !side.teamId && !hasOtherTime && !hasOtherCode(entry, stored));
}

/** Asks whether a row is one of `unpairedMatches`. A match that an answer has selected is not offered again. */
export function createSameMatchQuestion(
  { club }: ClubContext,
  unpairedMatches: StoredMatch[],
  locations: LocationResolver,
): MatchQuestion {
  const candidatesByKey = groupByKeys(unpairedMatches, listCandidateKeys);
  const selectedMatches = new Set<StoredMatch>();

  function listCandidates(entry: MatchEntry): StoredMatch[] {
    const getDistance = ({ date }: StoredMatch): number =>
      Math.abs(Date.parse(date) - Date.parse(entry.date));
    const matches = listCandidateKeys(entry).flatMap(
      key => candidatesByKey.get(key)?.slice(0, maxComparedCount) ?? [],
    );
    return [...new Set(matches)]
      .filter(stored => !selectedMatches.has(stored) && canBeSameMatch(entry, stored))
      .sort((first, second) => getDistance(first) - getDistance(second))
      .slice(0, maxCandidateCount);
  }

  function describeStoredMatch(stored: StoredMatch, entry: MatchEntry): ImportMatch {
    return {
      title: formatMatchTitle(stored),
      startsAt: stored.startsAt.toISOString(),
      isTimeKnown: stored.isTimeKnown,
      locationName: locations.listFullNames(stored.locationIds)[0],
      isCancelled: stored.status === 'cancelled',
      answerCount: stored.date === entry.date ? 0 : stored.answerCount,
    };
  }

  return entry => {
    const candidates = listCandidates(entry);
    if (candidates.length === 0) return newOption;
    const sameOptions = candidates.map(stored => ({
      kind: 'same' as const,
      id: stored.id,
      match: describeStoredMatch(stored, entry),
      isSuggested:
        candidates.length === 1 &&
        stored.status === 'cancelled' &&
        getSeasonYear(stored.date) === getSeasonYear(entry.date),
      stored,
    }));
    const option = entry.row.askQuestion<MatchOption>({
      type: 'sameMatch',
      key: [entry.home.key, entry.away.key, entry.date, entry.time, entry.matchNumber].join(),
      subject: formatMatchTitle(entry),
      match: describeEntry(entry, club.timeZone),
      options: [newOption, ...sameOptions, { kind: 'skip' }],
    });
    if (option?.stored) selectedMatches.add(option.stored);
    return option;
  };
}
