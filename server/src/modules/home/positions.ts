import { expressionBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Fixture, FixtureSide, MatchPositions } from '@stickside/contract';

import type { DB } from '../../db/tables';
import { sideTeamIds } from '../activities/records/activityFragments';

/**
 * The standings rows of the two teams in the current row of `activities`. Another club's row is
 * matched by name. A practice match has none, and neither has a team that has not played.
 */
export const withStandingRows = jsonArrayFrom(
  expressionBuilder<DB, 'activities'>()
    .selectFrom('teams')
    .innerJoin('standingRows as standing', 'standing.pouleId', 'teams.pouleId')
    .select(['standing.teamId', 'standing.position'])
    .where(({ eb, and, or, not, fn, lit, ref }) =>
      and([
        eb('teams.id', 'in', sideTeamIds),
        not(ref('activities.isPractice')),
        eb('standing.played', '>', lit(0)),
        or([
          eb('standing.teamId', '=', ref('teams.id')),
          and([
            eb('standing.teamId', 'is', null),
            eb(fn('lower', ['standing.teamName']), '=', fn('lower', ['activities.opponent'])),
          ]),
        ]),
      ]),
    ),
).as('standingRows');

/** Returns `match` with its teams' positions in `standingRows`, when there are any. */
export function addPositions<Match extends { fixture?: Fixture }>(
  match: Match,
  standingRows: { teamId: string | null; position: number }[] | undefined,
): Match & { positions?: MatchPositions } {
  if (!match.fixture || !standingRows?.length) return match;
  const findPosition = ({ teamId }: FixtureSide): number | undefined =>
    standingRows.find(row => row.teamId === teamId)?.position;
  const { home, away } = match.fixture;
  return { ...match, positions: { home: findPosition(home), away: findPosition(away) } };
}
