import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { answerDayCount } from '@domain/activities/agenda';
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
  const showAllAction = { label: t('home.showAll'), onPress: onShowAll };
  const pickFavouritesAction = {
    label: t('home.pickFavourites'),
    onPress: () => navigation.navigate('Favourites'),
  };
  const manageClubAction = {
    label: t('home.manageClub'),
    onPress: () => navigation.navigate('Admin'),
  };
  const defaultAction = member?.isAdmin ? manageClubAction : pickFavouritesAction;
  const needsTeamRole = member?.familyRoles.length === 0 && !member.isAdmin;

  if (filterValue === 'toAnswer') {
    return (
      <EmptyState
        icon="check-all"
        title={t('home.allAnswered')}
        message={t('home.allAnsweredHint', { dayCount: answerDayCount })}
        action={showAllAction}
      />
    );
  }
  if (!member && !hasFavourites) {
    return (
      <EmptyState
        icon="star-outline"
        title={t('home.noTeams')}
        message={t('home.noTeamsHint')}
        action={pickFavouritesAction}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t('home.empty')}
      message={t(needsTeamRole ? 'home.noTeamRoleHint' : 'home.emptyHint')}
      action={filterValue === 'all' ? defaultAction : showAllAction}
    />
  );
}
