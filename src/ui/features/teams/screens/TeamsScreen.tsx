import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@ui/shared/components';
import { QueryContent, Screen, SectionedList, TitleHeader } from '@ui/shared/layout';

import { NoTeamsState } from '../components/NoTeamsState';
import { TeamRow } from '../components/TeamRow';
import { useTeamSections, type ListedTeam } from '../hooks/useTeamSections';
import { useTeamsQuery } from '../hooks/useTeamsQuery';

/** A star adds a row to Favourites, which must not move the rows that are on screen. */
const anchoredScrollPosition = { disabled: false };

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
      <QueryContent query={query}>
        {() => (
          <SectionedList
            // Each search starts at the top.
            key={searchText}
            query={query}
            sections={sections}
            maintainVisibleContentPosition={anchoredScrollPosition}
            renderItem={renderTeam}
            ListEmptyComponent={<NoTeamsState isSearching={searchText !== ''} />}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
