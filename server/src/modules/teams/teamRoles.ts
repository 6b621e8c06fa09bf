import { ApplicationError } from '../../errors';
import type { RouteContext, RouteResult } from '../../http/legacyContext';
import { reopenOrphanedTasks } from '../activities/releaseDuties';
import { lockActiveMember, lockMember } from '../directory/memberQueries';
import { lockTeam } from '../directory/teamQueries';

export async function addTeamRole(
  context: RouteContext<'addTeamRole'>,
): Promise<RouteResult<'addTeamRole'>> {
  const { db, params, body } = context;
  const team = await lockTeam(context, params.id);
  await lockActiveMember(context, body.memberId);
  if (team.isArchived) throw new ApplicationError('teamArchived', `team ${team.id} is archived`);
  const teamRole = { ...body, clubId: team.clubId, teamId: team.id };
  await db
    .insertInto('teamRoles')
    .values(teamRole)
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return teamRole;
}

export async function removeTeamRole(context: RouteContext<'removeTeamRole'>): Promise<void> {
  const { id: teamId, memberId, role } = context.params;
  await lockTeam(context, teamId);
  await lockMember(context, memberId);
  await context.db
    .deleteFrom('teamRoles')
    .where(eb => eb.and({ teamId, memberId, role }))
    .execute();
  await reopenOrphanedTasks(context, memberId);
}
