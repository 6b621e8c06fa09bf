import { compareNames, type TeamMember } from '@stickside/contract';

import { definePreparedQuery, runInTransaction } from '../../db/database';
import type { MemberContext, RouteContext, RouteResult } from '../../http/context';
import { HttpError } from '../../http/HttpError';
import { getMemberPhotoUrl } from '../files/fileUrls';
import { lockActiveMember, lockMember } from '../members/lockMember';
import { reopenOrphanedTasks } from '../members/releaseDuties';
import { lockTeam } from './lockTeam';

const selectTeamPlayers = definePreparedQuery<
  [teamId: string, clubId: string],
  Omit<TeamMember, 'photoUrl'> & { photoFileId: string | null }
>(
  'selectTeamPlayers',
  `select id, id as "memberId", name, photo_file_id as "photoFileId",
    json_agg(role order by role) as roles
  from (table team_roles union all table archived_team_roles) all_roles
  join members on members.id = member_id
  where team_id = $1 and all_roles.club_id = $2
  group by id`,
);

export async function listTeamMembers(
  context: MemberContext,
  teamId: string,
): Promise<TeamMember[]> {
  const rows = await selectTeamPlayers(context.db, teamId, context.caller.club.id);
  return rows
    .map(row => ({ ...row, photoUrl: getMemberPhotoUrl(context, row.photoFileId) }))
    .sort((first, second) => compareNames(first.name, second.name));
}

export function addTeamRole(
  context: RouteContext<'addTeamRole'>,
): Promise<RouteResult<'addTeamRole'>> {
  return runInTransaction(context, async transactionContext => {
    const { db, params, body } = transactionContext;
    const team = await lockTeam(transactionContext, params.id);
    await lockActiveMember(transactionContext, body.memberId);
    if (team.isArchived) throw new HttpError('teamArchived', `team ${team.id} is archived`);
    const teamRole = { ...body, clubId: team.clubId, teamId: team.id };
    await db
      .insertInto('teamRoles')
      .values(teamRole)
      .onConflict(conflict => conflict.doNothing())
      .execute();
    return teamRole;
  });
}

export function removeTeamRole(context: RouteContext<'removeTeamRole'>): Promise<void> {
  return runInTransaction(context, async transactionContext => {
    const { id: teamId, memberId, role } = context.params;
    await lockTeam(transactionContext, teamId);
    await lockMember(transactionContext, memberId);
    await transactionContext.db
      .deleteFrom('teamRoles')
      .where(eb => eb.and({ teamId, memberId, role }))
      .execute();
    await reopenOrphanedTasks(transactionContext, memberId);
  });
}
