import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ActivitySummary } from '@stickside/contract';
import { useUpcomingMatchesQuery } from '@ui/shared/activities/activityQueries';
import { ActivityCard } from '@ui/shared/activities/list/ActivityCard';
import { useDaySections } from '@ui/shared/activities/list/useDaySections';
import { LocalTimeNote } from '@ui/shared/activities/LocalTimeNote';
import { ChipGroup, EmptyState } from '@ui/shared/components';
import { QueryList } from '@ui/shared/layout';
import type { ClubAgendaFilter } from '@ui/shared/navigation';
import { spacing } from '@ui/shared/theme';

import { useClubParams } from '../hooks/useClubParams';

const filters: ClubAgendaFilter[] = ['all', 'home', 'events'];

function renderActivity(activity: ActivitySummary): ReactNode {
  return <ActivityCard activity={activity} />;
}

/** The club's upcoming matches and events by day. */
export function ClubAgenda(): ReactNode {
  const { t } = useTranslation();
  const [{ filter = 'all' }, setParams] = useClubParams();
  const setFilter = (value: ClubAgendaFilter): void => setParams({ filter: value });
  const { query, matches } = useUpcomingMatchesQuery(filter);
  const sections = useDaySections(matches);
  const showAllAction = { label: t('club.showAllMatches'), onPress: () => setFilter('all') };
  return (
    <>
      <View style={styles.filters}>
        <ChipGroup
          isScrollable
          label={t('club.filterLabel')}
          choices={filters.map(value => ({ value, label: t(`club.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <QueryList
        key={filter}
        layout="cards"
        hasStickyHeaders
        query={query}
        sections={sections}
        renderItem={renderActivity}
        ListHeaderComponent={<LocalTimeNote />}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-blank-outline"
            title={t(`club.noMatches.${filter}`)}
            message={t('club.noMatchesHint')}
            action={filter === 'all' ? undefined : showAllAction}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ filters: { paddingTop: spacing.sm } });
