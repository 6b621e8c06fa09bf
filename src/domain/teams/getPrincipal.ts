import type { CurrentMember, Principal } from '@stickside/contract';

/** Returns the input of the contract's permission rules. `member` is null for a guest. */
export function getPrincipal(member: CurrentMember | null): Principal {
  return member
    ? { ...member, memberId: member.id }
    : { memberId: null, isAdmin: false, familyRoles: [] };
}
