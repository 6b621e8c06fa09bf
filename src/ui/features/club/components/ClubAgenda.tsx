import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ActivitySummary } from '@stickside/contract';
import { useUpcomingMatchesQuery } from '@ui/shared/activities/activityQueries';
import { ActivityCard } from '@ui/shared/activities/list/ActivityCard';
import { useDaySections } from '@ui/shared/activities/list/useDaySections';
import { LocalTimeNote } from '@ui/shared/activities/LocalTimeNote';
import { ChipGroup, EmptyState } from '@ui/shared/components';
import { QueryList } from '@ui/shared/layout';
import { spacing } from '@ui/shared/theme';

const filters = ['all', 'home'] as const;

function renderMatch(match: ActivitySummary): ReactNode {
  return <ActivityCard activity={match} />;
}

/** The club's upcoming matches by day. */
export function ClubAgenda(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof filters)[number]>('all');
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
        renderItem={renderMatch}
        ListHeaderComponent={<LocalTimeNote />}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-blank-outline"
            title={t(`club.noMatches.${filter}`)}
            message={t('club.noMatchesHint')}
            action={filter === 'home' ? showAllAction : undefined}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ filters: { paddingTop: spacing.sm } });
