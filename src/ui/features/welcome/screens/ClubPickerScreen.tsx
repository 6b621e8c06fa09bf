import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '@stickside/contract';
import { ClubLogoTile, EmptyState, ListRow } from '@ui/shared/components';
import { Screen, TitleHeader, QueryList } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';
import { useRuntime } from '@ui/shared/runtime';

import { useClubsQuery } from '../hooks/clubQueries';

/** A guest's first step. It is skipped when the server has one club. */
export function ClubPickerScreen({ navigation }: ScreenProps<'ClubPicker'>): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const clubsQuery = useClubsQuery();
  const onlyClub = clubsQuery.data?.items.length === 1 ? clubsQuery.data.items[0] : undefined;

  useEffect(() => {
    if (!onlyClub) return;
    session.previewClub(onlyClub.id);
    navigation.replace('Favourites', { guestClub: onlyClub });
  }, [navigation, session, onlyClub]);

  function selectClub(club: Club): void {
    session.previewClub(club.id);
    navigation.navigate('Favourites', { guestClub: club });
  }

  return (
    <Screen header={<TitleHeader title={t('welcome.pickClub')} />}>
      <QueryList
        query={clubsQuery}
        sections={[{ key: 'clubs', items: clubsQuery.data?.items ?? [] }]}
        renderItem={club => (
          <ListRow
            leading={<ClubLogoTile club={club} size={40} />}
            title={club.name}
            subtitle={club.address}
            onPress={() => selectClub(club)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="flag-variant-outline"
            title={t('welcome.noClubs')}
            message={t('welcome.noClubsHint')}
          />
        }
      />
    </Screen>
  );
}
