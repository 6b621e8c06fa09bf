import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberListItem } from '@stickside/contract';
import { EmptyState, SearchField } from '@ui/shared/components';
import { loadNextPage, Screen, TitleHeader } from '@ui/shared/layout';
import { useSession } from '@ui/shared/runtime';

import { MemberResultRow, MemberSearchStatus } from '../components/MemberSearchRows';
import { TeamList } from '../components/TeamList';
import { TeamRow } from '../components/TeamRow';
import { useTeamsQuery } from '../hooks/teamQueries';
import { useMemberSearch } from '../hooks/useMemberSearch';
import { useTeamSections, type ListedTeam } from '../hooks/useTeamSections';

type ListItem = ListedTeam | MemberListItem;

function renderItem(item: ListItem): ReactNode {
  return 'category' in item ? <TeamRow team={item} /> : <MemberResultRow member={item} />;
}

export function TeamsScreen(): ReactNode {
  const { t } = useTranslation();
  const { member } = useSession();
  const [searchText, setSearchText] = useState('');
  const query = useTeamsQuery();
  const teamSections = useTeamSections(query.data?.items, searchText);
  const search = useMemberSearch(searchText);
  const memberSection = {
    key: 'members',
    title: t('teams.sections.members'),
    items: search.members,
  };
  const emptyState = (
    <EmptyState
      icon="magnify"
      title={t('teams.memberSearch.noneFound')}
      message={t('teams.noneFoundHint')}
    />
  );
  return (
    <Screen
      header={
        <TitleHeader title={t('common.tabs.Teams')}>
          <SearchField
            label={t(member ? 'teams.memberSearch.label' : 'teams.search')}
            value={searchText}
            onChange={setSearchText}
          />
        </TitleHeader>
      }
    >
      <TeamList<ListItem>
        query={query}
        sections={[...teamSections, memberSection]}
        searchText={searchText}
        renderItem={renderItem}
        {...(search.status !== 'idle' && {
          ListEmptyComponent: search.status === 'success' ? emptyState : null,
          ListFooterComponent: <MemberSearchStatus {...search} />,
          onEndReached: () => loadNextPage(search.query),
        })}
      />
    </Screen>
  );
}
