import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { buildCategorySections } from '@domain/teams/teamLists';
import { maxFavouriteTeamCount, type TeamReference } from '@stickside/contract';
import { Button, SearchField } from '@ui/shared/components';
import { Screen, TitleHeader } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';
import { useRuntime } from '@ui/shared/runtime';
import { useFavouriteTeamIds } from '@ui/shared/teams/useTeamMarker';

import { FavouriteRow } from '../components/FavouriteRow';
import { TeamList } from '../components/TeamList';
import { useTeamsQuery } from '../hooks/teamQueries';

function renderTeam(team: TeamReference): ReactNode {
  return <FavouriteRow team={team} />;
}

/** With `guestClub` it opens before there is a session. */
export function FavouritesScreen({ navigation, route }: ScreenProps<'Favourites'>): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const guestClub = route.params?.guestClub;
  const query = useTeamsQuery();
  const favouriteTeamIds = useFavouriteTeamIds();
  const [searchText, setSearchText] = useState('');
  // The first section keeps the teams that it opened with, so no row moves between two taps.
  const [initialTeamIds] = useState(favouriteTeamIds);
  const sections = useMemo(() => {
    const teams = query.data?.items ?? [];
    const items = searchText === '' ? teams.filter(team => initialTeamIds.includes(team.id)) : [];
    return [
      { key: 'favourite', title: t('teams.sections.favourite'), items },
      ...buildCategorySections(teams, searchText),
    ];
  }, [query.data, searchText, initialTeamIds, t]);

  return (
    <Screen
      header={
        <TitleHeader
          title={t(guestClub ? 'teams.pickTitle' : 'teams.favouritesTitle')}
          subtitle={t('teams.pickHint', {
            pickedCount: favouriteTeamIds.length,
            limit: maxFavouriteTeamCount,
          })}
        >
          <SearchField label={t('teams.search')} value={searchText} onChange={setSearchText} />
        </TitleHeader>
      }
      footer={
        guestClub ? (
          <Button
            label={t('common.continue')}
            onPress={() => session.startGuestSession(guestClub)}
          />
        ) : (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        )
      }
    >
      <TeamList query={query} sections={sections} searchText={searchText} renderItem={renderTeam} />
    </Screen>
  );
}
