import type { Selectable } from 'kysely';

import {
  getRosterGroup,
  isInTeamAudience,
  type AccountChanges,
  type MemberListItem,
  type ProfileChanges,
} from '@stickside/contract';

import { isInFamily, type Caller } from '../../access/caller';
import type { Members } from '../../db/tables';
import { ApplicationError, assertAllowed } from '../../errors';

export type MemberChanges = ProfileChanges & AccountChanges;

export function canReadContact(
  caller: Pick<Caller, 'memberId'>,
  member: { id: string; contactHidden: boolean },
): boolean {
  return !member.contactHidden || member.id === caller.memberId;
}

/** Admins, the member, their parents, and the audience of each team in which the member plays. */
export function canReadParents(
  caller: Caller,
  member: Pick<MemberListItem, 'id' | 'teams'>,
): boolean {
  return (
    caller.isAdmin ||
    isInFamily(caller, member.id) ||
    member.teams.some(
      ({ id, roles }) => getRosterGroup(roles) === 'player' && isInTeamAudience(caller, id),
    )
  );
}

/** Covers replacing the e-mail address, the phone number and the photo. */
export function canEditContact(caller: Caller, memberId: string): boolean {
  return caller.isAdmin || isInFamily(caller, memberId);
}

/** Whether `changes` gives one of `fieldNames` another value than `member` has. */
export function hasChangedField(
  member: Selectable<Members>,
  changes: MemberChanges,
  fieldNames: (keyof MemberChanges)[],
): boolean {
  return fieldNames.some(name => changes[name] !== undefined && changes[name] !== member[name]);
}

/** Throws unless `changes` replaces or clears each contact value that `member` has. */
function assertContactReplaced(member: Selectable<Members>, changes: MemberChanges): void {
  for (const field of ['email', 'phone'] as const) {
    if (member[field] !== null && changes[field] === undefined) {
      throw new ApplicationError(
        'hiddenContactNotReplaced',
        `contactHidden=false requires ${field}, because only member ${member.id} can reveal it`,
      );
    }
  }
}

export function assertChangesAllowed(
  caller: Caller,
  member: Selectable<Members>,
  changes: MemberChanges,
): void {
  assertAllowed(canEditContact(caller, member.id), `edit member ${member.id}`);
  if (
    hasChangedField(member, changes, ['name', 'isAdmin', 'isRefereeCoordinator', 'memberNumber'])
  ) {
    assertAllowed(caller.isAdmin, 'change name, isAdmin, isRefereeCoordinator or memberNumber');
  }
  if (hasChangedField(member, changes, ['contactHidden'])) {
    assertAllowed(isInFamily(caller, member.id), `change contactHidden of member ${member.id}`);
  }
  if (changes.contactHidden === false && !canReadContact(caller, member)) {
    assertContactReplaced(member, changes);
  }
  if (member.id === caller.memberId && hasChangedField(member, changes, ['email'])) {
    throw new ApplicationError(
      'ownEmailNeedsCode',
      "Change the caller's own email through /me/email",
    );
  }
  // Whoever sets a member's address can sign in as that member.
  if (member.isAdmin && changes.email !== undefined) {
    assertAllowed(caller.isAdmin, 'set the email of an admin');
  }
}
