import {
  getScoreOutcome,
  type MatchOutcome,
  type TeamPerformance,
  type TeamResult,
} from '@stickside/contract';

import type { ClubContext } from '../../../context';
import { getSeasonRange } from '../../../localDates';
import { selectTeamHistories, type PlayedMatch, type TeamHistory } from './historyQueries';

const recentOutcomeCount = 5;

export function buildTeamResult(match: PlayedMatch, teamId: string): TeamResult {
  // The stored `isHome` refers to `match.teamId`, which can be the other side of an internal match.
  const isHome = match.teamId === teamId ? match.isHome : !match.isHome;
  return {
    id: match.id,
    startsAt: new Date(match.startsAt).toISOString(),
    isHome,
    isPractice: match.isPractice,
    goalsFor: isHome ? match.scoreHome : match.scoreAway,
    goalsAgainst: isHome ? match.scoreAway : match.scoreHome,
  };
}

export function listRecentOutcomes(
  { teamId, playedMatches }: TeamHistory,
  seasonStart: Date,
): MatchOutcome[] {
  return playedMatches
    .filter(match => !match.isPractice && new Date(match.startsAt) >= seasonStart)
    .slice(-recentOutcomeCount)
    .map(match => buildTeamResult(match, teamId))
    .map(result => getScoreOutcome(result.goalsFor, result.goalsAgainst));
}

/** Returns undefined when `played` is 0, because the position of such a row is arbitrary. */
export function findStanding(
  { standingRows }: TeamHistory,
  isTeamRow: (row: TeamHistory['standingRows'][number]) => boolean,
): TeamPerformance['standing'] {
  const row = standingRows.find(isTeamRow);
  if (!row || row.played === 0) return undefined;
  const { position, won, drawn, lost } = row;
  return { position, teamCount: standingRows.length, won, drawn, lost };
}

/** Returns the current performance of `teamId`, or undefined when it is not a team of the club. */
export async function findTeamPerformance(
  { db, club, now }: ClubContext,
  teamId: string,
): Promise<TeamPerformance | undefined> {
  const { startsAt: from, endsAt: until } = getSeasonRange(now, club.timeZone);
  const [history] = await selectTeamHistories(db, {
    clubId: club.id,
    teamIds: [teamId],
    from,
    until,
  });
  return (
    history && {
      standing: findStanding(history, row => row.teamId === teamId),
      recentOutcomes: listRecentOutcomes(history, from),
    }
  );
}
