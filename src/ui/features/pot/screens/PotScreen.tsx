import type { ReactNode } from 'react';

import { getPrincipal } from '@domain/teams/getPrincipal';
import { isInTeamAudience, type CurrentMember, type TeamReference } from '@stickside/contract';
import type { ScreenProps } from '@ui/shared/navigation';
import { useCurrentMember } from '@ui/shared/runtime';

import { PotPicker } from '../components/PotPicker';
import { TeamPot } from '../components/TeamPot';

/** Returns the team whose pot `member` may read, when there is exactly one or `linkedTeamId` selects one. */
function findOnlyPotTeam(member: CurrentMember, linkedTeamId?: string): TeamReference | undefined {
  const principal = getPrincipal(member);
  const [firstRole, ...otherRoles] = member.familyRoles.filter(
    ({ teamId }) =>
      isInTeamAudience(principal, teamId) && (!linkedTeamId || teamId === linkedTeamId),
  );
  if (!firstRole || otherRoles.some(({ teamId }) => teamId !== firstRole.teamId)) return undefined;
  return { id: firstRole.teamId, name: firstRole.teamName };
}

export function PotScreen({ route }: ScreenProps<'Pot'>): ReactNode {
  const member = useCurrentMember();
  const team = route.params?.team ?? findOnlyPotTeam(member, route.params?.teamId);
  return team ? <TeamPot team={team} /> : <PotPicker />;
}
