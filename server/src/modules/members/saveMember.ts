import type { MemberInput, MemberProfile } from '@stickside/contract';

import { isInFamily } from '../../access/caller';
import type { ClubContext, MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { insertIdempotently } from '../../db/insertIdempotently';
import { ApplicationError, createFieldError } from '../../errors';
import { recordAuditEntries } from '../audit/auditEntries';
import { recordReplacedValues } from '../directory/memberHistory';
import { getCallerLanguage, lockMember } from '../directory/memberQueries';
import { normalizeSearchText } from '../directory/searchMembers';
import { assertUsableFile } from '../files/assertUsableFile';
import { reconcileMemberships } from '../memberships/reconcileMemberships';
import { clubRoleFields, noClubRoles, recordClubRoleChanges } from './clubRoles';
import { saveContactChanges } from './contactChanges';
import { isListedMember } from './memberListQueries';
import { getMemberProfile } from './memberProfile';
import { createParentLink } from './parentLinks';
import {
  assertChangesAllowed,
  canReadContact,
  hasChangedField,
  type MemberChanges,
} from './permissions';

async function assertMemberNumberAvailable(
  { db, club }: ClubContext,
  { id, memberNumber }: { id?: string; memberNumber?: string | null },
): Promise<void> {
  if (!memberNumber) return;
  const owner = await db
    .selectFrom('members')
    .select('id')
    .where(eb => eb.and({ clubId: club.id, memberNumber }))
    .executeTakeFirst();
  if (owner && owner.id !== id) throw createFieldError('memberNumber', 'duplicate');
}

/**
 * Throws when another member has the `name` and `email` of `input`. Two missing addresses are equal.
 * A hidden address equals every `email`, so that the response cannot confirm a guess.
 */
export async function assertNoDuplicateMember(
  { db, club }: ClubContext,
  { id, name, email = null }: MemberInput,
): Promise<void> {
  const equalMembers = await db
    .selectFrom('members')
    .select('id')
    .where(isListedMember(club, true))
    .where('searchName', '=', normalizeSearchText(name))
    .where(eb => eb('email', 'is not distinct from', email).or('contactHidden', '=', true))
    .execute();
  if (equalMembers.length > 0 && equalMembers.every(member => member.id !== id)) {
    throw new ApplicationError('duplicateMember', `A member with name="${name}" has this email`);
  }
}

/** The new member has the caller's language until they sign in. */
export async function createMember(
  context: MemberContext<Transaction>,
  { childId, parentId, ...input }: MemberInput,
): Promise<MemberProfile> {
  const { db, club, caller } = context;
  await assertMemberNumberAvailable(context, input);
  await assertUsableFile(context, input.photoFileId, 'memberPhoto');
  const values = {
    ...input,
    clubId: club.id,
    language: await getCallerLanguage(context),
    emailSourceId: input.email ? caller.memberId : null,
  };
  const { id: memberId, isInserted } = await insertIdempotently(db, 'members', values, []);
  if (isInserted) {
    await recordAuditEntries(context, [{ action: 'memberCreated', memberId }]);
    await recordClubRoleChanges(context, memberId, { before: noClubRoles, after: input });
    if (childId) await createParentLink(context, { parentId: memberId, childId });
    if (parentId) await createParentLink(context, { parentId, childId: memberId });
  }
  return getMemberProfile(context, memberId);
}

/** A form shows hidden details as empty fields, so saving it must not clear those that stay hidden. */
function omitBlankContact(changes: MemberChanges): MemberChanges {
  return { ...changes, email: changes.email ?? undefined, phone: changes.phone ?? undefined };
}

/** Checks the caller's right to each changed field and saves it. */
export async function updateMember(
  context: MemberContext<Transaction>,
  memberId: string,
  requestedChanges: MemberChanges,
): Promise<void> {
  const { db, caller } = context;
  const member = await lockMember(context, memberId);
  const changes =
    canReadContact(caller, member) || requestedChanges.contactHidden === false
      ? requestedChanges
      : omitBlankContact(requestedChanges);
  assertChangesAllowed(caller, member, changes);
  await assertMemberNumberAvailable(context, { ...changes, id: memberId });
  if (changes.photoFileId !== member.photoFileId) {
    await assertUsableFile(context, changes.photoFileId, 'memberPhoto');
  }
  const isContactSelfEdited =
    member.isContactSelfEdited ||
    (isInFamily(caller, memberId) && hasChangedField(member, changes, ['email', 'phone']));
  const { email, phone, ...otherChanges } = changes;
  await recordReplacedValues(context, [{ before: member, after: otherChanges }]);
  await saveContactChanges(context, [{ memberId, email, phone }]);
  await db
    .updateTable('members')
    .set({ ...otherChanges, isContactSelfEdited })
    .where('id', '=', memberId)
    .execute();
  if (hasChangedField(member, changes, ['name'])) {
    await recordAuditEntries(context, [{ action: 'memberRenamed', memberId }]);
  }
  if (hasChangedField(member, changes, clubRoleFields)) {
    await recordClubRoleChanges(context, memberId, { before: member, after: changes });
    await reconcileMemberships(context, [memberId]);
  }
}
