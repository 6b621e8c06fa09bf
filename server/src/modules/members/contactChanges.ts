import { sql, type Selectable } from 'kysely';

import type { ChangeContext, MemberChangeContext } from '../../context';
import type { Transaction } from '../../db/database';
import { matchAnyId } from '../../db/expressions';
import type { Members } from '../../db/tables';
import { recordAuditEntries, type AuditEntryInput } from '../audit/auditEntries';
import { applyEmailChanges } from '../auth/applyEmailChanges';
import { recordReplacedValues } from '../directory/memberHistory';
import { canReadContact } from './permissions';

/** An undefined `email` or `phone` is not changed. */
export interface ContactChange {
  memberId: string;
  email?: string | null;
  phone?: string | null;
}

type Contact = Pick<Selectable<Members>, 'id' | 'email' | 'phone' | 'contactHidden'>;

interface ContactUpdate {
  before: Contact;
  after: Contact;
  change: ContactChange;
}

function lockContacts({ db, club }: ChangeContext, memberIds: string[]): Promise<Contact[]> {
  return db
    .selectFrom('members')
    .select(['id', 'email', 'phone', 'contactHidden'])
    .where('clubId', '=', club.id)
    .where('id', '=', matchAnyId(memberIds))
    .where('status', '<>', 'deleted')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

function mergeContact(before: Contact, change: ContactChange, isVerified: boolean): Contact {
  const { email = before.email } = change;
  // The reader of a new address can sign in as the member, and would read the hidden number.
  const isPhoneErased =
    before.contactHidden && !isVerified && email !== null && email !== before.email;
  const { phone = isPhoneErased ? null : before.phone } = change;
  return { ...before, email, phone };
}

/** A value that the caller cannot read always counts as changed, or the result would confirm a guess. */
function isChanged(
  { caller }: ChangeContext,
  { before, change }: ContactUpdate,
  field: 'email' | 'phone',
): boolean {
  const isHidden = caller !== undefined && !canReadContact(caller, before);
  return change[field] !== undefined && (isHidden || change[field] !== before[field]);
}

function listAuditEntries(context: ChangeContext, update: ContactUpdate): AuditEntryInput[] {
  const { memberId, email } = update.change;
  const entries: AuditEntryInput[] = [];
  if (isChanged(context, update, 'email')) {
    entries.push({ action: email ? 'emailChanged' : 'emailRemoved', memberId });
  }
  if (isChanged(context, update, 'phone')) entries.push({ action: 'phoneChanged', memberId });
  return entries;
}

/** Deletes the invitations to replaced addresses, so that a corrected address can be invited at once. */
async function deleteInvitations(context: ChangeContext, updates: ContactUpdate[]): Promise<void> {
  const memberIds = updates
    .filter(update => isChanged(context, update, 'email'))
    .map(({ before }) => before.id);
  await context.db
    .deleteFrom('invitations')
    .where('memberId', '=', matchAnyId(memberIds))
    .execute();
}

/** Sets `emailSourceId` of each child who shares the address of one of `parentIds`, before it changes. */
async function markSharedEmails(db: Transaction, parentIds: string[]): Promise<void> {
  await db
    .updateTable('members as children')
    .from('parentLinks')
    .innerJoin('members as parents', 'parents.id', 'parentLinks.parentId')
    .set(eb => ({ emailSourceId: eb.ref('parents.id') }))
    .where('parents.id', '=', matchAnyId(parentIds))
    .whereRef('children.id', '=', 'parentLinks.childId')
    .whereRef('children.email', '=', 'parents.email')
    .execute();
}

async function updateContacts(
  { db, caller, isImport }: ChangeContext,
  contacts: Contact[],
): Promise<void> {
  const authorId = isImport ? undefined : caller?.memberId;
  const sourceIds = contacts.map(({ id, email }) => (email && authorId !== id ? authorId : null));
  const values = db.selectNoFrom([
    sql<string>`unnest(${contacts.map(({ id }) => id)}::uuid[])`.as('id'),
    sql<string | null>`unnest(${contacts.map(({ email }) => email)}::text[])`.as('email'),
    sql<string | null>`unnest(${contacts.map(({ phone }) => phone)}::text[])`.as('phone'),
    sql<string | null>`unnest(${sourceIds}::uuid[])`.as('sourceId'),
  ]);
  await db
    .updateTable('members')
    .from(values.as('contacts'))
    .set(eb => ({
      email: eb.ref('contacts.email'),
      phone: eb.ref('contacts.phone'),
      emailSourceId: eb
        .case()
        .when('members.email', '=', eb.ref('contacts.email'))
        .then(eb.ref('members.emailSourceId'))
        .else(eb.ref('contacts.sourceId'))
        .end(),
    }))
    .whereRef('members.id', '=', 'contacts.id')
    .execute();
}

/**
 * Saves the e-mail addresses and phone numbers of stored members, with the consequences. Every path
 * that changes one calls it. `isVerified` says that the caller has proved access to both the
 * previous and the new address; only then do a hidden number and the caller's session remain.
 */
export async function saveContactChanges(
  context: MemberChangeContext,
  changes: ContactChange[],
  { isVerified = false }: { isVerified?: boolean } = {},
): Promise<void> {
  if (changes.length === 0) return;
  const { db, caller } = context;
  const changesById = new Map(changes.map(change => [change.memberId, change]));
  const contacts = await lockContacts(context, [...changesById.keys()]);
  const updates = contacts.map((before): ContactUpdate => {
    const change = { memberId: before.id, ...changesById.get(before.id) };
    return { before, change, after: mergeContact(before, change, isVerified) };
  });
  const emailChanges = updates
    .filter(({ before, after }) => before.email !== after.email)
    .map(({ before }) => ({ memberId: before.id, previousEmail: before.email }));
  await markSharedEmails(
    db,
    emailChanges.map(({ memberId }) => memberId),
  );
  await updateContacts(
    context,
    updates.map(({ after }) => after),
  );
  if (!context.isImport) await recordReplacedValues(context, updates);
  await applyEmailChanges({ ...context, caller: isVerified ? caller : undefined }, emailChanges);
  await deleteInvitations(context, updates);
  await recordAuditEntries(
    context,
    updates.flatMap(update => listAuditEntries(context, update)),
  );
}
