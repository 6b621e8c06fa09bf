import type { CurrentMember, MemberSummary } from '@stickside/contract';

/** Returns `member`, followed by their children. */
export function listFamily(member: CurrentMember): MemberSummary[] {
  return [member, ...member.children];
}
