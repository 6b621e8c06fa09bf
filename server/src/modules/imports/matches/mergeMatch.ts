import { randomUUID } from 'node:crypto';

import moment from 'moment-timezone';

import type { MatchSchedule } from '@stickside/contract';

import { createMatchSchedule, mergeMatchSchedule } from '../../matches/matchSchedule';
import type { MatchEntry } from './MatchEntry';
import type { MatchColumns, StoredMatch } from './matchQueries';

type MatchTeams = Pick<MatchEntry, 'home' | 'away'>;
type TeamColumns = Pick<
  MatchColumns,
  'teamId' | 'homeTeamName' | 'opponentTeamId' | 'opponent' | 'isHome'
>;
type ResultColumns = Pick<MatchColumns, 'status' | 'cancelReason' | 'scoreHome' | 'scoreAway'>;

export function hasSameTeams(first: MatchTeams, second: MatchTeams): boolean {
  return first.home.key === second.home.key && first.away.key === second.away.key;
}

export function hasSwappedTeams(entry: MatchEntry, stored: StoredMatch): boolean {
  return entry.home.key === stored.away.key || entry.away.key === stored.home.key;
}

/** A row without a time keeps the stored time only while the day stays the same. */
export function mergeSchedule(
  { date, time, endTime }: MatchEntry,
  stored: StoredMatch | undefined,
  timeZone: string,
): MatchSchedule {
  if (stored?.date === date && (!time || (time === stored.time && !endTime))) {
    return { startsAt: stored.startsAt, endsAt: stored.endsAt, isTimeKnown: stored.isTimeKnown };
  }
  const convertToInstant = (localTime: string): string =>
    moment.tz(`${date}T${localTime}`, timeZone).toISOString();
  const isTimeKnown = time !== undefined;
  const startsAt = convertToInstant(time ?? '12:00');
  const endsAt = time && endTime && convertToInstant(endTime);
  const current = stored ?? createMatchSchedule(new Date(startsAt), isTimeKnown, timeZone);
  return mergeMatchSchedule(current, { startsAt, endsAt, isTimeKnown }, timeZone);
}

function mergeTeams(entry: MatchEntry, stored: StoredMatch | undefined): TeamColumns {
  // Another spelling of the same teams is no change.
  const { home, away } = stored && hasSameTeams(entry, stored) ? stored : entry;
  const teamId = stored?.teamId ?? home.teamId ?? away.teamId;
  const isHome = home.teamId === teamId;
  const [side, opponent] = isHome ? [home, away] : [away, home];
  return {
    teamId,
    isHome,
    homeTeamName: teamId ? null : side.name,
    opponentTeamId: opponent.teamId,
    opponent: opponent.name,
  };
}

/** A cancelled match that gets a new day has been rescheduled. */
function mergeResult(
  { score, date, isCancelled }: MatchEntry,
  stored: StoredMatch | undefined,
): ResultColumns {
  if (score) return { ...score, status: 'played', cancelReason: null };
  const noScore = { scoreHome: null, scoreAway: null };
  if (isCancelled)
    return { ...noScore, status: 'cancelled', cancelReason: stored?.cancelReason ?? null };
  const isRestored =
    stored?.status === 'cancelled' && (stored.date !== date || isCancelled === false);
  if (!stored || isRestored) return { ...noScore, status: 'scheduled', cancelReason: null };
  const { status, cancelReason, scoreHome, scoreAway } = stored;
  return { status, cancelReason, scoreHome, scoreAway };
}

/** Returns the columns that a match has after the import. An empty cell keeps the stored value. */
export function mergeMatch(
  entry: MatchEntry,
  stored: StoredMatch | undefined,
  timeZone: string,
): Omit<MatchColumns, 'refereeNames'> {
  return {
    ...mergeTeams(entry, stored),
    ...mergeSchedule(entry, stored, timeZone),
    ...mergeResult(entry, stored),
    id: stored?.id ?? randomUUID(),
    matchNumber: stored?.matchNumber ?? entry.matchNumber ?? null,
    isPractice: entry.isPractice ?? stored?.isPractice ?? false,
    refereeCodes: entry.refereeCodes ?? stored?.refereeCodes ?? [],
  };
}
