import type { CurrentMember } from '@stickside/contract';

export type TeamMarker = 'personal' | 'favourite';

/** Whether the member or one of their children has a role in the team. */
export function isPersonalTeam(member: CurrentMember | null, teamId: string | null): boolean {
  return member?.familyRoles.some(familyRole => familyRole.teamId === teamId) ?? false;
}
