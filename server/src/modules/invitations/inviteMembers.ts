import type { NotNull } from 'kysely';

import type { InvitationResult } from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { matchAnyId } from '../../db/expressions';
import { writeInBatches } from '../../db/writeInBatches';
import { recordAuditEntries } from '../audit/auditEntries';
import { isInvitableContact, isOnApp } from '../directory/appStatusQueries';
import { lockClub } from '../directory/clubQueries';
import { assertClubMembers, getCallerLanguage } from '../directory/memberQueries';
import { addInvitationJob } from './sendNextInvitation';

type MemberSelection = string[] | 'all';

/** Lists the invitable addresses, their own and their parents', of the members who are not on the app. */
function listContacts({ db, club, now }: ClubContext, selection: MemberSelection) {
  let query = db
    .selectFrom('memberContacts as contacts')
    .select(['memberId', 'contactId', 'email'])
    .where('clubId', '=', club.id)
    .where(isInvitableContact(now))
    .where(eb => eb.not(isOnApp(eb.ref('contacts.memberId'))))
    .$narrowType<{ email: NotNull }>();
  if (selection !== 'all') query = query.where('memberId', '=', matchAnyId(selection));
  return query.execute();
}

async function saveInvitations(
  context: MemberContext<Transaction>,
  emailsByMemberId: Map<string, string>,
): Promise<void> {
  const { db, club, now } = context;
  const inviterLanguage = await getCallerLanguage(context);
  const rows = [...emailsByMemberId].map(([memberId, email], batchIndex) => ({
    memberId,
    clubId: club.id,
    email,
    inviterLanguage,
    batchIndex,
    invitedAt: now,
    nextAttemptAt: now,
  }));
  await db
    .deleteFrom('invitations')
    .where('memberId', '=', matchAnyId([...emailsByMemberId.keys()]))
    .execute();
  await writeInBatches(rows, batch => db.insertInto('invitations').values(batch));
}

/** Queues invitations, and skips each member who cannot be invited now. A repeat therefore adds none. */
export async function inviteMembers(
  context: MemberContext<Transaction>,
  selection: MemberSelection,
): Promise<InvitationResult> {
  // Serialises concurrent requests, so that the second one reads the invitations of the first.
  await lockClub(context);
  if (selection !== 'all') await assertClubMembers(context, selection);
  const contacts = await listContacts(context, selection);
  const invitedIds = [...new Set(contacts.map(({ memberId }) => memberId))];
  const invitedCount = invitedIds.length;
  if (invitedCount === 0) return { invitedCount };
  await saveInvitations(context, new Map(contacts.map(row => [row.contactId, row.email])));
  await recordAuditEntries(context, [
    invitedCount === 1
      ? { action: 'memberInvited', memberId: invitedIds[0] }
      : { action: 'membersInvited', rowCount: invitedCount },
  ]);
  await addInvitationJob(context);
  return { invitedCount };
}
