import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamReference } from '@stickside/contract';

import { Card, ClubLogoTile, EmptyState, ListRow, RowGroup, Section } from '../../components';
import { useRootNavigation } from '../../navigation';
import { useSession } from '../../runtime';
import { TeamName } from '../../teams/TeamName';

interface SpectatorSectionProps {
  /** The club's teams that take part. */
  teams: readonly TeamReference[];
  guestMessage: string;
  memberMessage: string;
}

/** Replaces the team's private sections for a guest or a member of another team. */
export function SpectatorSection({
  teams,
  guestMessage,
  memberMessage,
}: SpectatorSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { club, member } = useSession();
  const signInAction = {
    label: t('common.signIn'),
    onPress: () => navigation.navigate('SignInEmail'),
  };
  return (
    <Section size="large" title={t('activityDetail.clubTeams', { count: teams.length })}>
      <RowGroup>
        {teams.map(team => (
          <ListRow
            key={team.id}
            leading={<ClubLogoTile club={club} size={40} />}
            title={<TeamName teamId={team.id} name={team.name} />}
            subtitle={t('activityDetail.teamPageHint')}
            onPress={() => navigation.navigate('Team', { team })}
          />
        ))}
      </RowGroup>
      <Card>
        <EmptyState
          icon="lock-outline"
          message={member ? memberMessage : guestMessage}
          action={member ? undefined : signInAction}
        />
      </Card>
    </Section>
  );
}
