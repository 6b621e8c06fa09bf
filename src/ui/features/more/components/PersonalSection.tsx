import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '@ui/shared/components';
import { useRootNavigation } from '@ui/shared/navigation';
import { useSession } from '@ui/shared/runtime';
import { useFavouriteTeamIds } from '@ui/shared/teams/useTeamMarker';

import { CalendarSyncRow } from './CalendarSyncRow';

export function PersonalSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { member } = useSession();
  const favouriteCount = useFavouriteTeamIds().length;
  return (
    <Section title={t('more.yourHockey')}>
      <RowGroup>
        {member && (
          <ListRow
            icon="bag-suitcase-outline"
            title={t('absences.title')}
            onPress={() => navigation.navigate('Absences')}
          />
        )}
        {member && <CalendarSyncRow />}
        {member && (
          <ListRow
            icon="link-variant"
            title={t('calendar.feed.title')}
            subtitle={t('calendar.feed.hint')}
            onPress={() => navigation.navigate('CalendarFeed')}
          />
        )}
        <ListRow
          icon="star-outline"
          title={t('more.favouriteTeams')}
          trailing={favouriteCount > 0 && String(favouriteCount)}
          onPress={() => navigation.navigate('Favourites')}
        />
        {member && member.familyRoles.length > 0 && (
          <ListRow
            icon="piggy-bank-outline"
            title={t('more.pot')}
            onPress={() => navigation.navigate('Pot')}
          />
        )}
        <ListRow
          icon="bell-outline"
          title={t('more.notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </RowGroup>
    </Section>
  );
}
