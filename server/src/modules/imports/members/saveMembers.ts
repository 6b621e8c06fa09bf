import { sql } from 'kysely';

import type { ChangeContext, MemberContext } from '../../../context';
import type { Transaction } from '../../../db/database';
import { matchAnyId } from '../../../db/expressions';
import { writeInBatches } from '../../../db/writeInBatches';
import { recordAuditEntries, recordRoleEntries } from '../../audit/auditEntries';
import { recordFormerValues } from '../../directory/memberHistory';
import { getCallerLanguage } from '../../directory/memberQueries';
import type { RoleKey } from '../../directory/RoleKey';
import { saveContactChanges } from '../../members/contactChanges';
import { linkParents } from '../../members/parentLinks';
import { syncPlayerPeriods } from '../../memberships/playerPeriods';
import { reconcileMemberships } from '../../memberships/reconcileMemberships';
import type { ClubTeam } from '../loadTeamDirectory';
import type { MemberPlan } from './MemberPlan';
import type { RolePlan } from './planRoles';

interface PlannedChanges {
  plans: MemberPlan[];
  /** Also covers the stored members who are not in the file. */
  rolePlans: RolePlan[];
  newTeams: ClubTeam[];
}

/** Inserts the new members with the caller's language, and saves the names and numbers of the stored ones. */
async function upsertMembers(
  context: MemberContext<Transaction>,
  plans: MemberPlan[],
): Promise<void> {
  const { db, club } = context;
  // A number is unique, so its previous owner releases it before the upsert.
  const previousOwnerIds = plans.flatMap(({ person }) => (person.numberSuccessor ? person.id : []));
  await db
    .updateTable('members')
    .set({ memberNumber: null })
    .where('id', '=', matchAnyId(previousOwnerIds))
    .execute();
  const language = await getCallerLanguage(context);
  const rows = plans.flatMap(({ values, person: { stored, wasDeleted } }) =>
    values.name === stored?.name && values.memberNumber === stored.memberNumber
      ? []
      : { ...values, clubId: club.id, language, contactHidden: wasDeleted },
  );
  await writeInBatches(rows, batch =>
    db
      .insertInto('members')
      .values(batch)
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(eb => ({
          memberNumber: eb.ref('excluded.memberNumber'),
          name: eb.ref('excluded.name'),
        })),
      ),
  );
  await recordAuditEntries(
    context,
    plans.flatMap(({ values, person: { id, stored } }) =>
      values.name === stored?.name
        ? []
        : { action: stored ? 'memberRenamed' : 'memberCreated', memberId: id },
    ),
  );
}

async function deleteRoleRows(
  db: Transaction,
  table: 'teamRoles' | 'removedTeamRoles',
  roles: RoleKey[],
): Promise<void> {
  const keys = db.selectNoFrom([
    sql<string>`unnest(${roles.map(({ teamId }) => teamId)}::uuid[])`.as('keyTeamId'),
    sql<string>`unnest(${roles.map(({ memberId }) => memberId)}::uuid[])`.as('keyMemberId'),
    sql<string>`unnest(${roles.map(({ role }) => role)}::text[])`.as('keyRole'),
  ]);
  await db
    .deleteFrom(table)
    .using(keys.as('keys'))
    .whereRef('teamId', '=', 'keyTeamId')
    .whereRef('memberId', '=', 'keyMemberId')
    .whereRef(eb => eb.cast('role', 'text'), '=', 'keyRole')
    .execute();
}

async function saveRoles(context: ChangeContext, rolePlans: RolePlan[]): Promise<void> {
  const { db, club } = context;
  const newRoles = rolePlans
    .flatMap(plan => plan.newRoles)
    .map(({ teamId, memberId, role }) => ({ clubId: club.id, teamId, memberId, role }));
  const endedRoles = rolePlans.flatMap(plan => plan.deletedRoles);
  await writeInBatches(newRoles, batch =>
    db
      .insertInto('teamRoles')
      .values(batch)
      .onConflict(conflict => conflict.doNothing()),
  );
  await deleteRoleRows(db, 'teamRoles', endedRoles);
  await deleteRoleRows(
    db,
    'removedTeamRoles',
    rolePlans.flatMap(plan => plan.expiredRemovals),
  );
  await recordRoleEntries(context, 'roleAdded', newRoles);
  await recordRoleEntries(context, 'roleEnded', endedRoles);
  const changedMemberIds = rolePlans.flatMap(({ person, newRoles, deletedRoles }) =>
    person.stored && newRoles.length + deletedRoles.length > 0 ? person.id : [],
  );
  await reconcileMemberships(context, changedMemberIds, { endedRoles });
  const newMemberIds = rolePlans.flatMap(({ person }) => (person.stored ? [] : person.id));
  await syncPlayerPeriods(context, newMemberIds);
}

export async function saveMembers(
  context: MemberContext<Transaction>,
  { plans, rolePlans, newTeams }: PlannedChanges,
): Promise<void> {
  const { db, club } = context;
  await upsertMembers(context, plans);
  await saveContactChanges(
    context,
    plans.flatMap(plan => plan.contactChange ?? []),
  );
  await recordFormerValues(
    context,
    plans.flatMap(plan => plan.aliases),
  );
  await linkParents(
    context,
    plans.flatMap(({ person, newParents }) =>
      newParents.map(parent => ({ parentId: parent.id, childId: person.id })),
    ),
  );
  await writeInBatches(
    newTeams.map(({ id, name, category }) => ({ id, clubId: club.id, name, category })),
    batch => db.insertInto('teams').values(batch),
  );
  await saveRoles(context, rolePlans);
}
