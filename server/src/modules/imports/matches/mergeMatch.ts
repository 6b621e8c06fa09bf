import { randomUUID } from 'node:crypto';

import moment from 'moment-timezone';

import {
  createMatchSchedule,
  mergeMatchSchedule,
  type MatchSchedule,
} from '../../matches/matchSchedule';
import type { MatchColumns, StoredMatch } from './matchQueries';
import type { MatchEntry } from './readMatchEntries';

type TeamColumns = Pick<
  MatchColumns,
  'teamId' | 'homeTeamName' | 'opponentTeamId' | 'opponent' | 'isHome'
>;
type ResultColumns = Pick<MatchColumns, 'status' | 'cancelReason' | 'scoreHome' | 'scoreAway'>;

export function hasSameTeams(entry: MatchEntry, stored: StoredMatch): boolean {
  return entry.home.key === stored.home.key && entry.away.key === stored.away.key;
}

/** A row without a time keeps the stored time only while the day stays the same. */
function mergeSchedule(
  { date, time, endTime }: MatchEntry,
  stored: StoredMatch | undefined,
  timeZone: string,
): MatchSchedule {
  const convertToInstant = (localTime: string): string =>
    moment.tz(`${date}T${localTime}`, timeZone).toISOString();
  const startTime = time ?? (stored?.date === date ? stored.time : null);
  const isTimeKnown = startTime !== null;
  const startsAt = convertToInstant(startTime ?? '12:00');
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
function mergeResult({ score, date }: MatchEntry, stored: StoredMatch | undefined): ResultColumns {
  if (score) return { ...score, status: 'played', cancelReason: null };
  if (!stored || (stored.status === 'cancelled' && stored.date !== date)) {
    return { status: 'scheduled', cancelReason: null, scoreHome: null, scoreAway: null };
  }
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
    refereeCodes: entry.refereeCodes.length > 0 ? entry.refereeCodes : (stored?.refereeCodes ?? []),
  };
}
