import moment from 'moment-timezone';

import type {
  Fixture,
  FixtureSide,
  MatchComparison,
  TeamPerformance,
  TeamResult,
} from '@stickside/contract';

import type { ClubContext } from '../../../context';
import { getSeasonStart } from '../../../localDates';
import { createTextKey } from '../../../textKeys';
import { listTeamIds } from '../../activities/records/ActivityChange';
import type { ActivitySide, ActivitySummaryRecord } from '../../activities/records/activityQueries';
import { buildFixture } from '../../activities/responses/buildFixture';
import { selectTeamHistories, type PlayedMatch, type TeamHistory } from './historyQueries';
import { buildTeamResult, findStanding, listRecentOutcomes } from './teamPerformance';

/** Returns the earliest start of a result that counts for a match at `startsAt`. */
function getHistoryStart(startsAt: Date): Date {
  return moment.utc(startsAt).subtract(1, 'year').toDate();
}

/** The club's teams are compared by id, and other teams by name. */
export function isSameTeam(first: FixtureSide, second: FixtureSide): boolean {
  if (first.teamId !== null || second.teamId !== null) return first.teamId === second.teamId;
  return createTextKey(first.name) === createTextKey(second.name);
}

function getOpponent(match: PlayedMatch, teamId: string): FixtureSide {
  return match.teamId === teamId
    ? { teamId: match.opponentTeamId, name: match.opponent ?? '' }
    : { teamId: match.teamId, name: match.homeTeamName ?? '' };
}

function findPreviousMatch(
  fixture: Fixture,
  { teamId, playedMatches }: TeamHistory,
): TeamResult | undefined {
  const opponent = fixture.home.teamId === teamId ? fixture.away : fixture.home;
  const previousMatch = playedMatches.findLast(match =>
    isSameTeam(getOpponent(match, teamId), opponent),
  );
  return previousMatch && buildTeamResult(previousMatch, teamId);
}

/** Returns the histories of the teams in `match`, with only the results that count for it. */
function listSideHistories(match: ActivitySummaryRecord, histories: TeamHistory[]): TeamHistory[] {
  const from = getHistoryStart(match.startsAt);
  const isInRange = ({ startsAt }: PlayedMatch): boolean =>
    new Date(startsAt) >= from && new Date(startsAt) < match.startsAt;
  return histories
    .filter(({ teamId }) => match.sides.some(side => side.teamId === teamId))
    .map(history => ({ ...history, playedMatches: history.playedMatches.filter(isInRange) }));
}

/** Returns the performance of the teams in `match`, with their previous match seen from `side`. */
export function buildComparison(
  { club, now }: ClubContext,
  match: ActivitySummaryRecord,
  { side, histories }: { side: ActivitySide; histories: TeamHistory[] },
): MatchComparison | undefined {
  const sideHistories = listSideHistories(match, histories);
  const ownHistory = sideHistories.find(({ teamId }) => teamId === side.teamId);
  if (!ownHistory || match.status === 'cancelled') return undefined;
  const seasonStart = getSeasonStart(match.startsAt, club.timeZone);
  // Only the current standings are stored. They do not describe the time before a played match.
  const includesStandings =
    match.status === 'scheduled' &&
    !match.isPractice &&
    seasonStart.getTime() === getSeasonStart(now, club.timeZone).getTime();

  const buildPerformance = (team: FixtureSide): TeamPerformance => {
    const history = sideHistories.find(({ teamId }) => teamId === team.teamId);
    return {
      standing: includesStandings
        ? findStanding(history ?? ownHistory, row =>
            isSameTeam({ teamId: row.teamId, name: row.teamName }, team),
          )
        : undefined,
      recentOutcomes: history ? listRecentOutcomes(history, seasonStart) : [],
    };
  };
  const fixture = buildFixture(club, match);
  return {
    home: buildPerformance(fixture.home),
    away: buildPerformance(fixture.away),
    previousMatch: findPreviousMatch(fixture, ownHistory),
  };
}

/** Returns the input of `buildComparison` for all of `matches`, from one query. */
export async function listTeamHistories(
  { db, club }: ClubContext,
  matches: ActivitySummaryRecord[],
): Promise<TeamHistory[]> {
  const teamIds = matches.flatMap(listTeamIds);
  if (teamIds.length === 0) return [];
  const startTimes = matches.map(match => match.startsAt.getTime());
  const from = getHistoryStart(new Date(Math.min(...startTimes)));
  const until = new Date(Math.max(...startTimes));
  return selectTeamHistories(db, { clubId: club.id, teamIds, from, until });
}
