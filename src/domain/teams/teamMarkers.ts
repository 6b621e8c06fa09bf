import type { CurrentMember, TeamListItem } from '@stickside/contract';

export type TeamMarker = 'personal' | 'favourite';

/** Whether the member or one of their children has a role in the team. */
export function isPersonalTeam(member: CurrentMember | null, teamId: string | null): boolean {
  return member?.familyRoles.some(familyRole => familyRole.teamId === teamId) ?? false;
}

/** Whether `member` and a response's `team` disagree on whether that team is personal. */
export function hasRoleMismatch(
  member: CurrentMember | null,
  team: Pick<TeamListItem, 'id' | 'familyRoles'>,
): boolean {
  const hasFamilyRole = team.familyRoles.length > 0;
  return hasFamilyRole !== isPersonalTeam(member, team.id);
}
