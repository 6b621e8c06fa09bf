import type { TeamDetail } from '@stickside/contract';

import { insertIdempotently } from '../../db/insertIdempotently';
import type { RouteContext } from '../../http/legacyContext';
import { lockTeam } from '../directory/teamQueries';
import { archiveTeam, unarchiveTeam } from './archiveTeam';
import { getTeamDetail } from './teamDetail';

export async function createTeam(context: RouteContext<'createTeam'>): Promise<TeamDetail> {
  const { db, caller, body } = context;
  const values = { ...body, clubId: caller.club.id };
  const { id } = await insertIdempotently(db, 'teams', values, ['name']);
  return getTeamDetail(context, id);
}

export async function updateTeam(context: RouteContext<'updateTeam'>): Promise<TeamDetail> {
  const { db, params, body } = context;
  const { id, name } = await lockTeam(context, params.id);
  await db
    .updateTable('teams')
    .set({ name, ...body })
    .where('id', '=', id)
    .execute();
  if (body.isArchived === true) await archiveTeam(context, id);
  if (body.isArchived === false) await unarchiveTeam(context, id);
  return getTeamDetail(context, id);
}
