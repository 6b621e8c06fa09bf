import { sql } from 'kysely';

import type { ChangeContext } from '../../../context';
import { matchAnyId } from '../../../db/expressions';
import { writeInBatches } from '../../../db/writeInBatches';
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

async function endRoles(context: ChangeContext, endedRoles: RoleKey[]): Promise<void> {
  const memberIds = endedRoles.map(({ memberId }) => memberId);
  const endedKeys = context.db.selectNoFrom([
    sql<string>`unnest(${endedRoles.map(({ teamId }) => teamId)}::uuid[])`.as('teamId'),
    sql<string>`unnest(${memberIds}::uuid[])`.as('memberId'),
    sql<string>`unnest(${endedRoles.map(({ role }) => role)}::text[])`.as('role'),
  ]);
  await context.db
    .deleteFrom('teamRoles')
    .using(endedKeys.as('ended'))
    .whereRef('teamRoles.teamId', '=', 'ended.teamId')
    .whereRef('teamRoles.memberId', '=', 'ended.memberId')
    .whereRef(eb => eb.cast('teamRoles.role', 'text'), '=', 'ended.role')
    .execute();
  await reconcileMemberships(context, [...new Set(memberIds)], { endedRoles });
}

export async function saveMembers(
  context: ChangeContext,
  { members, newTeams, newRoles, endedRoles, newLinks }: MemberChanges,
): Promise<void> {
  const { db, club } = context;
  const addClubId = <Row>(row: Row): Row & { clubId: string } => ({
    ...row,
    clubId: club.id,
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
    childIds =>
      db.updateTable('members').set({ contactHidden: true }).where('id', '=', matchAnyId(childIds)),
  );
  if (endedRoles.length > 0) await endRoles(context, endedRoles);
}
