import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendanceState, Participant } from '@stickside/contract';
import { ChipGroup, EmptyState, PersonRow, SearchField } from '@ui/shared/components';
import { QueryList, Screen, TitleHeader } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';
import { useDebouncedSearch } from '@ui/shared/pickers';

import { useClubAnswersQuery } from '../hooks/eventQueries';

const states: AttendanceState[] = ['present', 'absent', 'unknown'];

/** The members with one answer to a club event, a page at a time. A search covers all answers. */
export function ClubEventAnswersScreen({
  route,
  navigation,
}: ScreenProps<'ClubEventAnswers'>): ReactNode {
  const { t } = useTranslation();
  const [selectedState, setSelectedState] = useState<AttendanceState>('present');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  const query = useClubAnswersQuery(
    route.params.id,
    search ? { search } : { state: selectedState },
  );
  const items = query.data?.items.map(item => ({ ...item, id: item.memberId })) ?? [];
  const counts = query.data?.attendanceCounts;
  const choices = states.map(value => ({
    value,
    label: counts
      ? t(`attendance.counts.${value}`, { count: counts[value] })
      : t(`attendance.states.${value}`),
  }));

  function renderMember(member: Participant): ReactNode {
    const { memberId: id, name, state } = member;
    return (
      <PersonRow
        person={member}
        subtitle={search || state !== selectedState ? t(`attendance.states.${state}`) : undefined}
        onPress={() => navigation.navigate('PlayerProfile', { id, name })}
      />
    );
  }

  return (
    <Screen
      header={
        <TitleHeader title={t('events.club.namesTitle')}>
          <SearchField label={t('pickers.search')} value={searchText} onChange={setSearchText} />
          {!search && (
            <ChipGroup
              label={t('activityDetail.attendance')}
              choices={choices}
              value={selectedState}
              onChange={setSelectedState}
            />
          )}
        </TitleHeader>
      }
    >
      <QueryList
        key={search ? 'search' : selectedState}
        query={query}
        sections={[{ key: 'members', items }]}
        renderItem={renderMember}
        ListEmptyComponent={
          search ? (
            <EmptyState icon="magnify" message={t('pickers.noMatches', { searchText: search })} />
          ) : (
            <EmptyState
              icon="account-group-outline"
              message={t(`events.club.noNames.${selectedState}`)}
            />
          )
        }
      />
    </Screen>
  );
}
