import { demoLogins } from '../demoLogins';
import { getDemoInstant, type DemoClub } from './DemoClub';

/** Lists the players who have no login, other role, parent, child, pot entry or assignment. */
function listUnreferencedPlayers({ db, clubId, getId }: DemoClub): Promise<{ id: string }[]> {
  const loginIds = Object.values(demoLogins).map(({ name }) => getId(name));
  const referencedIds = db
    .selectFrom('teamRoles')
    .select('memberId')
    .where('role', '<>', 'player')
    .union(db.selectFrom('parentLinks').select('childId as memberId'))
    .union(db.selectFrom('parentLinks').select('parentId as memberId'))
    .union(db.selectFrom('potEntries').select('memberId'))
    .union(db.selectFrom('activityAssignments').select('memberId'));
  return db
    .selectFrom('members')
    .select('id')
    .where('clubId', '=', clubId)
    .where('id', 'not in', loginIds)
    .where('id', 'not in', referencedIds)
    .orderBy('searchName')
    .execute();
}

/** Sets `hasSignedIn`, except for one family of MO14-1 and some players. A few of those are invited. */
export async function seedInvitations(demo: DemoClub): Promise<void> {
  const { db, clubId, getId } = demo;
  const playerIds = (await listUnreferencedPlayers(demo)).flatMap(({ id }, index) =>
    index % 2 === 0 ? id : [],
  );
  const familyIds = db
    .selectFrom('memberContacts')
    .select('contactId')
    .where('memberId', '=', getId('Mei van Dijk'));
  await db
    .updateTable('members')
    .set({ hasSignedIn: true })
    .where('clubId', '=', clubId)
    .where('email', 'is not', null)
    .where('id', 'not in', playerIds)
    .where('id', 'not in', familyIds)
    .execute();
  const noEmailIds = playerIds.filter((_id, index) => index % 6 === 4);
  await db.updateTable('members').set({ email: null }).where('id', 'in', noEmailIds).execute();
  const invitations = db
    .selectFrom('members')
    .select(['id', 'clubId', 'email', 'language'])
    .select(eb => [
      eb.val(getDemoInstant(demo, -9, '20:30')).as('invitedAt'),
      eb.lit(0).as('batchIndex'),
    ])
    .where(
      'id',
      'in',
      playerIds.filter((_id, index) => index % 3 === 0),
    );
  await db
    .insertInto('invitations')
    .columns(['memberId', 'clubId', 'email', 'inviterLanguage', 'invitedAt', 'batchIndex'])
    .expression(invitations)
    .execute();
}
