import { getFixtureName, type Club, type Fixture, type FixtureSide } from '@stickside/contract';

import type { ActivitySummaryRecord } from '../records/activityQueries';

type Named = Pick<Club, 'name' | 'shortName'>;

/** Returns the teams of `match` in home and away order. */
export function buildFixture(club: Named, match: ActivitySummaryRecord): Fixture {
  function buildSide(teamId: string | null, freeTextName: string | null): FixtureSide {
    const side = match.sides.find(candidate => candidate.teamId === teamId);
    const team = side && { name: side.teamName, shortName: side.teamShortName };
    return { teamId, name: team ? getFixtureName(club, team) : (freeTextName ?? '') };
  }
  const ownSide = buildSide(match.teamId, match.homeTeamName);
  const opponentSide = buildSide(match.opponentTeamId, match.opponent);
  return match.isHome
    ? { home: ownSide, away: opponentSide }
    : { home: opponentSide, away: ownSide };
}
