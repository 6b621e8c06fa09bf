import type { ReactNode } from 'react';

import { playerRoles, type CurrentMember, type TeamReference } from '@stickside/contract';
import type { ScreenProps } from '@ui/shared/navigation';
import { useCurrentMember } from '@ui/shared/runtime';

import { PotPicker } from '../components/PotPicker';
import { TeamPot } from '../components/TeamPot';

/** Returns the team whose pot `member` may read, when there is exactly one. */
function findOnlyPotTeam({ id, familyRoles }: CurrentMember): TeamReference | undefined {
  const [first, ...others] = familyRoles.filter(
    ({ memberId, role }) => memberId === id || playerRoles.includes(role),
  );
  if (!first || others.some(({ teamId }) => teamId !== first.teamId)) return undefined;
  return { id: first.teamId, name: first.teamName };
}

export function PotScreen({ route }: ScreenProps<'Pot'>): ReactNode {
  const member = useCurrentMember();
  const team = route.params?.team ?? findOnlyPotTeam(member);
  return team ? <TeamPot team={team} /> : <PotPicker />;
}
