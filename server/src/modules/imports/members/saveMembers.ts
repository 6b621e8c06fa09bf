import { sql } from 'kysely';

import { writeInBatches } from '../../../db/writeInBatches';
import type { MemberContext } from '../../../http/legacyContext';
import { reconcileMemberships } from '../../memberships/reconcileMemberships';
import type { ClubTeam } from '../loadTeamDirectory';
import type { MemberValues, ParentLinkKey, RoleKey } from './memberQueries';

interface MemberChanges {
  members: MemberValues[];
  newTeams: ClubTeam[];
  newRoles: RoleKey[];
  endedRoles: RoleKey[];
  newLinks: ParentLinkKey[];
}

/** Deletes `endedRoles`, and reopens the coming tasks of those who thereby leave a team. */
async function endRoles(context: MemberContext, endedRoles: RoleKey[]): Promise<void> {
  const { db, caller, now } = context;
  await sql`
    delete from team_roles
    using jsonb_to_recordset(${JSON.stringify(endedRoles)})
      as ended ("teamId" uuid, "memberId" uuid, role team_role)
    where (team_id, member_id, team_roles.role) = ("teamId", "memberId", ended.role)
  `.execute(db);
  await reconcileMemberships(
    context,
    endedRoles.map(role => role.memberId),
  );
}

export async function saveMembers(
  context: MemberContext,
  { members, newTeams, newRoles, endedRoles, newLinks }: MemberChanges,
): Promise<void> {
  const { db, caller } = context;
  const addClubId = <Row>(row: Row): Row & { clubId: string } => ({
    ...row,
    clubId: caller.club.id,
  });
  await writeInBatches(members.map(addClubId), batch =>
    db
      .insertInto('members')
      .values(batch)
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(eb => ({
          memberNumber: eb.ref('excluded.memberNumber'),
          name: eb.ref('excluded.name'),
          email: eb.ref('excluded.email'),
          phone: eb.ref('excluded.phone'),
        })),
      ),
  );
  await writeInBatches(newTeams.map(addClubId), batch => db.insertInto('teams').values(batch));
  await writeInBatches(newRoles.map(addClubId), batch =>
    db
      .insertInto('teamRoles')
      .values(batch)
      .onConflict(conflict => conflict.doNothing()),
  );
  await writeInBatches(newLinks.map(addClubId), batch =>
    db
      .insertInto('parentLinks')
      .values(batch)
      .onConflict(conflict => conflict.doNothing()),
  );
  await writeInBatches(
    newLinks.map(link => link.childId),
    childIds => db.updateTable('members').set({ contactHidden: true }).where('id', 'in', childIds),
  );
  if (endedRoles.length > 0) await endRoles(context, endedRoles);
}
