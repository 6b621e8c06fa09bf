import type { ChangeContext } from '../../context';
import type { Database } from '../../db/database';
import { hasSide } from '../activities/records/activityFragments';
import { recordRoleEntries } from '../audit/auditEntries';
import { syncPlayerPeriods } from '../memberships/playerPeriods';
import { reconcileMemberships } from '../memberships/reconcileMemberships';

type RoleTable = 'teamRoles' | 'archivedTeamRoles';

/** Returns the ids of the roles' members. */
async function moveRoles(
  context: ChangeContext,
  teamId: string,
  sourceTable: RoleTable,
  targetTable: RoleTable,
): Promise<string[]> {
  const { db } = context;
  const roles = await db
    .deleteFrom(sourceTable)
    .where('teamId', '=', teamId)
    .returningAll()
    .execute();
  if (roles.length === 0) return [];
  await db
    .insertInto(targetTable)
    .values(roles)
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await recordRoleEntries(context, targetTable === 'teamRoles' ? 'roleAdded' : 'roleEnded', roles);
  return roles.map(role => role.memberId);
}

/** Lists the members who have a role in team `teamId`, or an assignment or task in its activities. */
async function listAffectedMemberIds(db: Database, teamId: string): Promise<string[]> {
  const activityIds = db.selectFrom('activities').select('id').where(hasSide(teamId));
  const rows = await db
    .selectFrom('tasks')
    .select('assigneeId as memberId')
    .where('teamId', '=', teamId)
    .union(
      db
        .selectFrom('activityAssignments')
        .select('memberId')
        .where('activityId', 'in', activityIds),
    )
    .union(db.selectFrom('teamRoles').select('memberId').where('teamId', '=', teamId))
    .execute();
  return rows.flatMap(row => row.memberId ?? []);
}

/** Suspends the roles of a team whose `isArchived` is already saved. */
export async function archiveTeam(context: ChangeContext, teamId: string): Promise<void> {
  const memberIds = await listAffectedMemberIds(context.db, teamId);
  await moveRoles(context, teamId, 'teamRoles', 'archivedTeamRoles');
  await reconcileMemberships(context, memberIds);
}

export async function unarchiveTeam(context: ChangeContext, teamId: string): Promise<void> {
  const memberIds = await moveRoles(context, teamId, 'archivedTeamRoles', 'teamRoles');
  await syncPlayerPeriods(context, memberIds);
}
