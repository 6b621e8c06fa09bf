import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { buildCategorySections } from '@domain/teams/teamLists';
import { matchesSearch } from '@stickside/contract';
import { ListRow } from '@ui/shared/components';
import { joinDetails } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation';
import { TeamName } from '@ui/shared/teams/TeamName';

import { AdminList } from '../components/AdminList';
import { useAllTeamsQuery } from '../hooks/teamQueries';

export function AdminTeamsScreen({ navigation }: ScreenProps<'AdminTeams'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useAllTeamsQuery();
  const teams = (query.data?.items ?? []).filter(team =>
    matchesSearch(joinDetails(team.name, team.shortName, team.category), searchText),
  );
  const activeTeams = teams.filter(team => !team.isArchived);

  return (
    <AdminList
      title={t('admin.team.list')}
      addAction={{ label: t('admin.team.add'), onPress: () => navigation.navigate('TeamForm', {}) }}
      search={{ value: searchText, onChange: setSearchText }}
      query={query}
      sections={[
        ...buildCategorySections(activeTeams),
        {
          key: 'archived',
          title: t('admin.team.inactive'),
          items: teams.filter(team => team.isArchived),
        },
      ]}
      renderItem={team => (
        <ListRow
          title={<TeamName teamId={team.id} name={team.name} />}
          trailing={team.shortName}
          onPress={() => navigation.navigate('AdminTeam', { team })}
        />
      )}
      emptyState={{
        icon: 'account-group-outline',
        title: t('admin.team.empty'),
        message: t('admin.team.emptyHint'),
      }}
    />
  );
}
