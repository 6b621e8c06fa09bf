import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchFilter } from '@stickside/contract';
import { useUpcomingMatchesQuery } from '@ui/shared/activities/activityQueries';
import { ActivityCard } from '@ui/shared/activities/list/ActivityCard';
import { useDaySections } from '@ui/shared/activities/list/useDaySections';
import { ChipGroup, Tag } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation';

import { AdminList } from '../components/AdminList';

const filters: MatchFilter[] = ['all', 'home', 'withoutReferee', 'otherClubs'];

export function AdminMatchesScreen({ navigation }: ScreenProps<'AdminMatches'>): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<MatchFilter>('all');
  const { query, matches } = useUpcomingMatchesQuery(filter);
  const sections = useDaySections(matches.filter(({ itemType }) => itemType === 'match'));
  const chips = (
    <ChipGroup
      label={t('admin.match.filter')}
      choices={filters.map(value => ({ value, label: t(`admin.match.filters.${value}`) }))}
      value={filter}
      onChange={setFilter}
    />
  );
  const refereeTag = (
    <Tag key="referee" tone="duty" icon="whistle" label={t('admin.match.filters.withoutReferee')} />
  );
  const emptyKey = filter === 'home' ? 'all' : filter;

  return (
    <AdminList
      title={t('admin.match.list')}
      importKind="matches"
      addAction={{
        label: t('admin.match.add'),
        onPress: () => navigation.navigate('MatchForm', {}),
      }}
      filter={{ value: filter, control: chips }}
      query={query}
      sections={sections}
      layout="cards"
      renderItem={match => (
        <ActivityCard
          activity={match}
          tags={match.needsReferee && filter !== 'withoutReferee' ? [refereeTag] : []}
        />
      )}
      emptyState={{
        icon: emptyKey === 'all' ? 'stick-and-ball' : 'whistle',
        title: t(`admin.match.empty.${emptyKey}`),
        message: t(`admin.match.empty.${emptyKey}Hint`),
      }}
    />
  );
}
