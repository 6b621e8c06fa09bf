import type { TeamDetail } from '@stickside/contract';

import { runInTransaction, type Database } from '../../db/database';
import { insertIdempotently } from '../../db/insertIdempotently';
import type { MemberContext, RouteContext } from '../../http/context';
import { defineActivityQuery } from '../activities/activityQueries';
import { notifyMatchChanges } from '../matches/notifyMatchChanges';
import { releaseTeamDuties } from '../members/releaseDuties';
import { lockTeam } from './lockTeam';
import { getTeamDetail } from './teamDetail';

type RoleTable = 'teamRoles' | 'archivedTeamRoles';

const selectTeamMatches = defineActivityQuery<[clubId: string, teamId: string, now: Date]>(
  'selectComingTeamMatches',
  `where club_id = $1 and type = 'match' and (team_id = $2 or opponent_team_id = $2) and ends_at > $3
  order by starts_at, id`,
);

async function moveRoles(
  db: Database,
  teamId: string,
  sourceTable: RoleTable,
  targetTable: RoleTable,
): Promise<void> {
  const roles = await db
    .deleteFrom(sourceTable)
    .where('teamId', '=', teamId)
    .returningAll()
    .execute();
  if (roles.length === 0) return;
  await db
    .insertInto(targetTable)
    .values(roles)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Suspends the team's roles, and notifies the referees and substitutes whom that releases. */
async function archiveTeam(context: MemberContext, teamId: string): Promise<void> {
  const { db, caller, now } = context;
  const matchesBefore = await selectTeamMatches(db, caller.club.id, teamId, now);
  await moveRoles(db, teamId, 'teamRoles', 'archivedTeamRoles');
  await releaseTeamDuties(context, teamId);
  const matchesAfter = await selectTeamMatches(db, caller.club.id, teamId, now);
  await notifyMatchChanges(context, matchesBefore, matchesAfter);
}

export async function createTeam(context: RouteContext<'createTeam'>): Promise<TeamDetail> {
  const { db, caller, body } = context;
  const values = { ...body, clubId: caller.club.id };
  const { id } = await insertIdempotently(db, 'teams', values, ['name']);
  return getTeamDetail(context, id);
}

export function updateTeam(context: RouteContext<'updateTeam'>): Promise<TeamDetail> {
  return runInTransaction(context, async transactionContext => {
    const { db, params, body } = transactionContext;
    const { id, name } = await lockTeam(transactionContext, params.id);
    await db
      .updateTable('teams')
      .set({ name, ...body })
      .where('id', '=', id)
      .execute();
    if (body.isArchived === true) await archiveTeam(transactionContext, id);
    if (body.isArchived === false) await moveRoles(db, id, 'archivedTeamRoles', 'teamRoles');
    return getTeamDetail(transactionContext, id);
  });
}
