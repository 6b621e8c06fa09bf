import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamReference } from '@stickside/contract';

import { SetupEmptyState } from '../layout';
import { useRootNavigation } from '../navigation';

export function NoPlayersState({ team }: { team: TeamReference }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <SetupEmptyState
      icon="account-group-outline"
      title={t('teams.noPlayers')}
      message={t('teams.noPlayersHint')}
      adminAction={{
        label: t('admin.roles.addMembers'),
        onPress: () => navigation.navigate('AdminTeam', { team }),
      }}
    />
  );
}
