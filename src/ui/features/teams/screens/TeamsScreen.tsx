import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@ui/shared/components';
import { Screen, TitleHeader } from '@ui/shared/layout';

import { TeamList } from '../components/TeamList';
import { TeamRow } from '../components/TeamRow';
import { useTeamsQuery } from '../hooks/teamQueries';
import { useTeamSections, type ListedTeam } from '../hooks/useTeamSections';

function renderTeam(team: ListedTeam): ReactNode {
  return <TeamRow team={team} />;
}

export function TeamsScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useTeamsQuery();
  const sections = useTeamSections(query.data?.items, searchText);
  return (
    <Screen
      header={
        <TitleHeader title={t('common.tabs.Teams')}>
          <SearchField label={t('teams.search')} value={searchText} onChange={setSearchText} />
        </TitleHeader>
      }
    >
      <TeamList query={query} sections={sections} searchText={searchText} renderItem={renderTeam} />
    </Screen>
  );
}
