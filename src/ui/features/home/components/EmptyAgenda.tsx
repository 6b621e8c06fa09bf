import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@ui/shared/components';
import { useRootNavigation } from '@ui/shared/navigation';
import { useSession } from '@ui/shared/runtime';
import { useFavouriteTeamIds } from '@ui/shared/teams/useTeamMarker';

export function EmptyAgenda({
  filterValue,
  onShowAll,
}: {
  filterValue: string;
  onShowAll: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { member } = useSession();
  const hasFavourites = useFavouriteTeamIds().length > 0;
  const showAll = { label: t('home.showAll'), onPress: onShowAll };
  const pickFavourites = {
    label: t('home.pickFavourites'),
    onPress: () => navigation.navigate('Favourites'),
  };
  const setUpClub = { label: t('admin.setup'), onPress: () => navigation.navigate('Admin') };
  const nextStep = member?.isAdmin ? setUpClub : pickFavourites;

  if (filterValue === 'toAnswer') {
    return <EmptyState icon="check-all" title={t('home.allAnswered')} action={showAll} />;
  }
  if (!member && !hasFavourites) {
    return (
      <EmptyState
        icon="star-outline"
        title={t('home.noTeams')}
        message={t('home.noTeamsHint')}
        action={pickFavourites}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t('home.empty')}
      message={t('home.emptyHint')}
      action={filterValue === 'all' ? nextStep : showAll}
    />
  );
}
