import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivitySummary } from '@stickside/contract';
import { ActivityCard } from '@ui/shared/activities/list/ActivityCard';
import { useDaySections } from '@ui/shared/activities/list/useDaySections';
import { LocalTimeNote } from '@ui/shared/activities/LocalTimeNote';
import { ChipGroup, EmptyState } from '@ui/shared/components';
import { QueryList, SetupEmptyState } from '@ui/shared/layout';
import { useRootNavigation, type ClubAgendaFilter } from '@ui/shared/navigation';
import { useToday } from '@ui/shared/runtime';

import { useClubAgenda } from '../hooks/useClubAgenda';
import { useClubParams } from '../hooks/useClubParams';
import { AgendaToolbar } from './AgendaToolbar';

const filters: ClubAgendaFilter[] = ['all', 'home', 'events'];

function renderActivity(activity: ActivitySummary): ReactNode {
  return <ActivityCard activity={activity} />;
}

/** The club's upcoming matches and events by day. */
export function ClubAgenda(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [{ filter = 'all' }, setParams] = useClubParams();
  const setFilter = (value: ClubAgendaFilter): void => setParams({ filter: value });
  const today = useToday();
  const [pickedDay = today, setPickedDay] = useState<string>();
  const firstDay = pickedDay > today ? pickedDay : undefined;
  const { query, matches } = useClubAgenda(filter, firstDay);
  const sections = useDaySections(matches, firstDay);
  const showAllAction = { label: t('club.showAllMatches'), onPress: () => setFilter('all') };
  const emptyStateProps = {
    icon: 'calendar-blank-outline',
    title: t(`club.noMatches.${filter}`),
    message: t('club.noMatchesHint'),
  } as const;
  return (
    <>
      <AgendaToolbar firstDay={firstDay} onChange={setPickedDay}>
        <ChipGroup
          isScrollable
          label={t('club.filterLabel')}
          choices={filters.map(value => ({ value, label: t(`club.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </AgendaToolbar>
      <QueryList
        key={[filter, firstDay].join()}
        layout="cards"
        hasStickyHeaders
        query={query}
        sections={sections}
        renderItem={renderActivity}
        ListHeaderComponent={<LocalTimeNote />}
        ListEmptyComponent={
          filter === 'all' ? (
            <SetupEmptyState
              {...emptyStateProps}
              adminAction={{
                label: t('admin.match.add'),
                onPress: () => navigation.navigate('MatchForm', {}),
              }}
            />
          ) : (
            <EmptyState {...emptyStateProps} action={showAllAction} />
          )
        }
      />
    </>
  );
}
