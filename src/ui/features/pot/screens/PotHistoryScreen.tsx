import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '@domain/dates';
import { groupBy, type PotEntry } from '@stickside/contract';
import { useFormatters } from '@ui/shared/i18n';
import { Screen, TitleHeader, type ListSection, QueryList } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';
import { TeamName } from '@ui/shared/teams/TeamName';

import { EntryRow } from '../components/EntryRow';
import { NoEntries } from '../components/NoEntries';
import { usePotEntriesQuery } from '../hooks/potQueries';

export function PotHistoryScreen({ route }: ScreenProps<'PotHistory'>): ReactNode {
  const { t } = useTranslation();
  const { team } = route.params;
  const { formatDayHeading } = useFormatters();
  const query = usePotEntriesQuery(team.id);

  function buildSections(entries: PotEntry[]): ListSection<PotEntry>[] {
    return [...groupBy(entries, entry => getLocalDate(entry.createdAt))].map(([day, items]) => ({
      key: day,
      title: formatDayHeading(day),
      items,
    }));
  }

  return (
    <Screen
      header={
        <TitleHeader title={t('pot.history')}>
          <TeamName teamId={team.id} name={team.name} />
        </TitleHeader>
      }
    >
      <QueryList
        query={query}
        sections={buildSections(query.data?.items ?? [])}
        hasStickyHeaders
        renderItem={entry => <EntryRow entry={entry} isUnderDayHeader />}
        ListEmptyComponent={NoEntries}
      />
    </Screen>
  );
}
