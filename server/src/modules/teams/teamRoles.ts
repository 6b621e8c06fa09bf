import { compareByName, playerRoles, type TeamMember } from '@stickside/contract';

import { addPhotoUrl } from '../../access/fileUrls';
import type { CallerContext, ChangeContext } from '../../context';
import { ApplicationError } from '../../errors';
import { recordRoleEntries } from '../audit/auditEntries';
import { recordRemovedRoles } from '../directory/memberHistory';
import { lockActiveMember, lockMember } from '../directory/memberQueries';
import type { RoleKey } from '../directory/RoleKey';
import { lockTeam } from '../directory/teamQueries';
import { reconcileMemberships } from '../memberships/reconcileMemberships';

/** Lists everyone with a role in team `teamId`, also when that is archived. */
export async function listTeamMembers(
  context: CallerContext,
  teamId: string,
): Promise<TeamMember[]> {
  const { db, club } = context;
  const allRoles = db
    .selectFrom('teamRoles')
    .selectAll()
    .unionAll(db.selectFrom('archivedTeamRoles').selectAll());
  const rows = await db
    .selectFrom(allRoles.as('roles'))
    .innerJoin('members', 'members.id', 'roles.memberId')
    .leftJoin('playerDetails as details', join =>
      join
        .onRef('details.teamId', '=', 'roles.teamId')
        .onRef('details.memberId', '=', 'roles.memberId')
        .on('roles.role', 'in', playerRoles),
    )
    .select(eb => [
      'id',
      'id as memberId',
      'name',
      'photoFileId',
      eb.fn.jsonAgg('roles.role').orderBy('roles.role').$notNull().as('roles'),
      eb.fn.max('details.shirtNumber').as('shirtNumber'),
      eb.fn.agg<boolean | null>('bool_or', ['details.isKeeper']).as('isKeeper'),
    ])
    .where('roles.teamId', '=', teamId)
    .where('roles.clubId', '=', club.id)
    .groupBy('members.id')
    .execute();
  return rows
    .map(row => ({
      ...addPhotoUrl(context, row),
      shirtNumber: row.shirtNumber ?? undefined,
      isKeeper: row.isKeeper ?? undefined,
    }))
    .sort(compareByName);
}

export async function addTeamRole(context: ChangeContext, key: RoleKey): Promise<RoleKey> {
  const team = await lockTeam(context, key.teamId);
  await lockActiveMember(context, key.memberId);
  if (team.isArchived) throw new ApplicationError('teamArchived', `team ${team.id} is archived`);
  const addedRoles = await context.db
    .insertInto('teamRoles')
    .values({ ...key, clubId: team.clubId })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .execute();
  await recordRoleEntries(context, 'roleAdded', addedRoles);
  await reconcileMemberships(context, [key.memberId]);
  return key;
}

export async function removeTeamRole(context: ChangeContext, key: RoleKey): Promise<void> {
  await lockTeam(context, key.teamId);
  await lockMember(context, key.memberId);
  const endedRoles = await context.db
    .deleteFrom('teamRoles')
    .where(eb => eb.and(key))
    .returningAll()
    .execute();
  await recordRoleEntries(context, 'roleEnded', endedRoles);
  await recordRemovedRoles(context, endedRoles);
  await reconcileMemberships(context, [key.memberId], { endedRoles: [key] });
}
