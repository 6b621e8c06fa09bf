import type { TeamDetail } from '@stickside/contract';

import { runInTransaction, type Database } from '../../db/database';
import { insertIdempotently } from '../../db/insertIdempotently';
import type { RouteContext } from '../../http/context';
import { releaseTeamDuties } from '../members/releaseDuties';
import { lockTeam } from './lockTeam';
import { getTeamDetail } from './teamDetail';

type RoleTable = 'teamRoles' | 'archivedTeamRoles';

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
    if (body.isArchived === true) {
      await moveRoles(db, id, 'teamRoles', 'archivedTeamRoles');
      await releaseTeamDuties(transactionContext, id);
    }
    if (body.isArchived === false) await moveRoles(db, id, 'archivedTeamRoles', 'teamRoles');
    return getTeamDetail(transactionContext, id);
  });
}
