import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchDetail } from '@stickside/contract';
import { Card, ClubLogoTile, EmptyState, ListRow, RowGroup, Section } from '@ui/shared/components';
import { useRootNavigation } from '@ui/shared/navigation';
import { useSession } from '@ui/shared/runtime';
import { TeamName } from '@ui/shared/teams/TeamName';

/** Replaces the team's private sections for a guest or a member of another team. */
export function SpectatorSection({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { club, member } = useSession();
  const { team, opponentTeamId, opponent } = match;
  if (!team) return null;
  const clubTeams = opponentTeamId ? [team, { id: opponentTeamId, name: opponent }] : [team];
  const signInAction = {
    label: t('common.signIn'),
    onPress: () => navigation.navigate('SignInEmail'),
  };
  return (
    <Section size="large" title={t('matches.clubTeams', { count: clubTeams.length })}>
      <RowGroup>
        {clubTeams.map(clubTeam => (
          <ListRow
            key={clubTeam.id}
            leading={<ClubLogoTile club={club} size={40} />}
            title={<TeamName teamId={clubTeam.id} name={clubTeam.name} />}
            subtitle={t('matches.teamPageHint')}
            onPress={() => navigation.navigate('Team', { team: clubTeam })}
          />
        ))}
      </RowGroup>
      <Card>
        <EmptyState
          icon="lock-outline"
          message={t(member ? 'matches.privateForMember' : 'matches.privateForGuest')}
          action={member ? undefined : signInAction}
        />
      </Card>
    </Section>
  );
}
