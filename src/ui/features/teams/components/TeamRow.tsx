import type { ReactNode } from 'react';

import { ListRow } from '@ui/shared/components';
import { useRootNavigation } from '@ui/shared/navigation';
import { TeamName } from '@ui/shared/teams/TeamName';

import type { ListedTeam } from '../hooks/useTeamSections';
import { BellButton } from './BellButton';
import { StarButton } from './StarButton';
import { TeamSummary } from './TeamSummary';

/** A row of the Teams tab: the name opens the team, and the star follows it. */
export function TeamRow({ team }: { team: ListedTeam }): ReactNode {
  const navigation = useRootNavigation();
  const { id, name, markerSection } = team;
  return (
    <ListRow
      title={<TeamName teamId={id} name={name} />}
      subtitle={markerSection && <TeamSummary team={team} />}
      action={
        markerSection !== 'personal' && (
          <>
            {markerSection === 'favourite' && <BellButton team={team} />}
            <StarButton team={team} />
          </>
        )
      }
      onPress={() => navigation.navigate('Team', { team: { id, name } })}
    />
  );
}
