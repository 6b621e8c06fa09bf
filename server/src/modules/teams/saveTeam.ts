import type { TeamChanges, TeamDetail, TeamInput } from '@stickside/contract';

import type { CallerContext, MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { insertIdempotently } from '../../db/insertIdempotently';
import { lockTeam } from '../directory/teamQueries';
import { archiveTeam, unarchiveTeam } from './archiveTeam';
import { getTeamDetail } from './teamDetail';

export async function createTeam(context: CallerContext, input: TeamInput): Promise<TeamDetail> {
  const { id } = await insertIdempotently(
    context.db,
    'teams',
    { ...input, clubId: context.club.id },
    ['name'],
  );
  return getTeamDetail(context, id);
}

export async function updateTeam(
  context: MemberContext<Transaction>,
  id: string,
  changes: TeamChanges,
): Promise<TeamDetail> {
  const { name } = await lockTeam(context, id);
  await context.db
    .updateTable('teams')
    .set({ name, ...changes })
    .where('id', '=', id)
    .execute();
  if (changes.isArchived === true) await archiveTeam(context, id);
  if (changes.isArchived === false) await unarchiveTeam(context, id);
  return getTeamDetail(context, id);
}
