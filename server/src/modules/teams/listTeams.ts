import { expressionBuilder, sql } from 'kysely';

import { compareByName, type TeamListItem } from '@stickside/contract';

import type { CallerContext } from '../../context';
import type { DB } from '../../db/tables';
import { assertAllowed } from '../../errors';
import { listFamilyRoles } from './teamDetail';

/** Selects the next match of the current row of `teams`, as the side in `teamColumn`. */
function selectNextMatch(teamColumn: 'teamId' | 'opponentTeamId', now: Date) {
  return expressionBuilder<DB, 'teams'>()
    .selectFrom('activities')
    .select(['startsAt', 'isTimeKnown'])
    .whereRef(teamColumn, '=', 'teams.id')
    .where('endsAt', '>', now)
    .where('type', '=', sql.lit('match'))
    .where('status', '=', sql.lit('scheduled'))
    .orderBy('endsAt')
    .limit(sql.lit(1));
}

export async function listTeams(
  { db, club, caller, now }: CallerContext,
  { includeArchived = false }: { includeArchived?: boolean },
): Promise<TeamListItem[]> {
  assertAllowed(caller.isAdmin || !includeArchived, 'list archived teams');
  const rows = await db
    .selectFrom('teams')
    .leftJoinLateral(
      eb =>
        eb
          .selectFrom(selectNextMatch('teamId', now).as('ownMatch'))
          .selectAll('ownMatch')
          .unionAll(eb.parens(selectNextMatch('opponentTeamId', now)))
          .orderBy('startsAt')
          .limit(sql.lit(1))
          .as('nextMatch'),
      join => join.onTrue(),
    )
    .selectAll()
    .where('clubId', '=', club.id)
    .$if(!includeArchived, query => query.where('isArchived', '=', false))
    .orderBy('id')
    .execute();
  return rows.sort(compareByName).map(row =>
    Object.assign(row, {
      familyRoles: listFamilyRoles(caller, row.id),
      nextMatch: row.startsAt
        ? { startsAt: row.startsAt.toISOString(), isTimeKnown: row.isTimeKnown === true }
        : undefined,
    }),
  );
}
