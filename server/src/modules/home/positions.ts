import { expressionBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Fixture, FixtureSide, MatchPositions } from '@stickside/contract';

import type { DB } from '../../db/tables';
import { sideTeamIds } from '../activities/records/activityFragments';
import { isSameTeam } from '../matches/performance/matchComparison';

/**
 * The standings rows of the sides of the current row of `activities`, and of the other clubs in
 * their poules. A practice match has none, and neither has a team that has not played.
 */
export const withStandingRows = jsonArrayFrom(
  expressionBuilder<DB, 'activities'>()
    .selectFrom('teams')
    .innerJoin('standingRows as standing', 'standing.pouleId', 'teams.pouleId')
    .select(['standing.teamId', 'standing.teamName as name', 'standing.position'])
    .where(eb =>
      eb.and([
        eb('teams.id', 'in', sideTeamIds),
        eb.not(eb.ref('activities.isPractice')),
        eb('standing.played', '>', eb.lit(0)),
        eb('standing.teamId', '=', eb.ref('teams.id')).or('standing.teamId', 'is', null),
      ]),
    ),
).as('standingRows');

/** Returns `match` with its teams' positions in `standingRows`, when there are any. */
export function addPositions<Match extends { fixture?: Fixture }>(
  match: Match,
  standingRows: (FixtureSide & { position: number })[] | null,
): Match & { positions?: MatchPositions } {
  if (!match.fixture || !standingRows?.length) return match;
  const findPosition = (side: FixtureSide): number | undefined =>
    standingRows.find(row => isSameTeam(row, side))?.position;
  const { home, away } = match.fixture;
  return { ...match, positions: { home: findPosition(home), away: findPosition(away) } };
}
