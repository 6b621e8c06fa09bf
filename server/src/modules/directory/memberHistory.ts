// Records what is replaced or removed in the app. The member import reads it, and restores none of it.
import { createHmac } from 'node:crypto';

import type { Selectable } from 'kysely';

import type { ParentLink } from '@stickside/contract';

import type { SigningContext } from '../../access/urlSignatures';
import type { ClubContext } from '../../context';
import type { TeamRoles } from '../../db/tables';
import { writeInBatches } from '../../db/writeInBatches';
import { createIdentifierKey, createTextKey } from '../../textKeys';

export const identityFields = ['memberNumber', 'name', 'email', 'phone'] as const;
export type IdentityField = (typeof identityFields)[number];
export type IdentityValues = Partial<Record<IdentityField, string | null>>;

export type HashingContext = ClubContext & SigningContext;

export interface FormerValue {
  memberId: string;
  field: IdentityField;
  value: string;
}

/** The last digits of a phone number are equal with and without its country code. */
const phoneKeyLength = 9;

const keyCreators: Record<IdentityField, (value: string) => string> = {
  memberNumber: createIdentifierKey,
  name: createTextKey,
  email: email => email,
  phone: phone => phone.replace(/\D/g, '').slice(-phoneKeyLength),
};

/** Returns a key that is equal for each spelling of `value`, and differs between fields. */
export function createValueKey(field: IdentityField, value: string): string {
  return `${field} ${keyCreators[field](value)}`;
}

export function hashValueKey({ secret, club }: HashingContext, valueKey: string): string {
  return createHmac('sha256', secret).update(`member\n${club.id}\n${valueKey}`).digest('base64url');
}

export function recordFormerValues(context: HashingContext, values: FormerValue[]): Promise<void> {
  const rows = values.map(({ memberId, field, value }) => ({
    memberId,
    field,
    valueHash: hashValueKey(context, createValueKey(field, value)),
  }));
  return writeInBatches(rows, batch =>
    context.db
      .insertInto('formerMemberValues')
      .values(batch)
      .onConflict(conflict => conflict.doNothing()),
  );
}

/** Records those values of each `before` that its `after` replaces or clears. */
export function recordReplacedValues(
  context: HashingContext,
  updates: { before: IdentityValues & { id: string }; after: IdentityValues }[],
): Promise<void> {
  const values = updates.flatMap(({ before, after }) =>
    identityFields.flatMap(field => {
      const value = before[field];
      const isChanged = after[field] !== undefined && after[field] !== value;
      return value && isChanged ? { memberId: before.id, field, value } : [];
    }),
  );
  return recordFormerValues(context, values);
}

/** Replaces the history of `member` with the hashes of their names and numbers, without their id. */
export async function recordDeletedMember(
  context: HashingContext,
  member: IdentityValues & { id: string },
): Promise<void> {
  const { db, club } = context;
  const { id } = member;
  await recordReplacedValues(context, [
    { before: member, after: { name: null, memberNumber: null } },
  ]);
  const rows = await db
    .deleteFrom('formerMemberValues')
    .where('memberId', '=', id)
    .returning(['field', 'valueHash'])
    .execute();
  const listHashes = (field: IdentityField): string[] =>
    rows.flatMap(row => (row.field === field ? row.valueHash : []));
  await db
    .insertInto('deletedMemberHashes')
    .values({
      clubId: club.id,
      nameHashes: listHashes('name'),
      numberHashes: listHashes('memberNumber'),
    })
    .execute();
  await db.deleteFrom('removedTeamRoles').where('memberId', '=', id).execute();
  await db
    .deleteFrom('removedParentLinks')
    .where(eb => eb.or({ parentId: id, childId: id }))
    .execute();
}

export function recordRemovedLinks({ db, club }: ClubContext, links: ParentLink[]): Promise<void> {
  const rows = links.map(({ parentId, childId }) => ({ clubId: club.id, parentId, childId }));
  return writeInBatches(rows, batch =>
    db
      .insertInto('removedParentLinks')
      .values(batch)
      .onConflict(conflict => conflict.doNothing()),
  );
}

export function recordRemovedRoles(
  { db }: ClubContext,
  roles: Selectable<TeamRoles>[],
): Promise<void> {
  return writeInBatches(roles, batch =>
    db
      .insertInto('removedTeamRoles')
      .values(batch)
      .onConflict(conflict => conflict.doNothing()),
  );
}
