import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteOutput } from '@stickside/contract';
import { LocalTimeNote } from '@ui/shared/activities/LocalTimeNote';
import { ChipGroup } from '@ui/shared/components';
import { SectionedList } from '@ui/shared/layout';
import type { RefreshableQuery } from '@ui/shared/layout/usePullToRefresh';

import { useAgendaFilter } from '../hooks/useAgendaFilter';
import { useAgendaItems } from '../hooks/useAgendaItems';
import { useHomeSections, type HomeRow } from '../hooks/useHomeSections';
import { useOverlapLabels } from '../hooks/useOverlapLabels';
import { useRecentResults } from '../hooks/useRecentResults';
import { AgendaRow } from './AgendaRow';
import { DeclinedTasks } from './DeclinedTasks';
import { EmptyAgenda } from './EmptyAgenda';
import { RecentResults } from './RecentResults';

export function AgendaList({
  home,
  query,
}: {
  home: RouteOutput<'getHome'>;
  query: RefreshableQuery;
}): ReactNode {
  const { t } = useTranslation();
  const { items, answeredItems } = useAgendaItems(home);
  const { value, choices, selectValue, filteredItems, nextMatchId } = useAgendaFilter(
    items,
    answeredItems,
  );
  const overlapLabels = useOverlapLabels(answeredItems);
  const laterIds = useMemo(
    () => new Set(home.laterEvents?.map(({ id }) => id)),
    [home.laterEvents],
  );
  const results = useRecentResults(home.results, value);
  const sections = useHomeSections(filteredItems, laterIds, results);
  const renderItem = useCallback(
    (row: HomeRow) =>
      'results' in row ? (
        <RecentResults results={row.results} />
      ) : (
        <AgendaRow
          item={row}
          isNextMatch={row.id === nextMatchId}
          hasDate={laterIds.has(row.id)}
          overlapLabel={overlapLabels.get(row.id)}
        />
      ),
    [nextMatchId, laterIds, overlapLabels],
  );
  return (
    <>
      {choices.length > 0 && (
        <ChipGroup
          isScrollable
          label={t('home.filter')}
          choices={choices}
          value={value}
          onChange={selectValue}
        />
      )}
      <SectionedList
        // Another filter starts at the top.
        key={value}
        layout="cards"
        hasStickyHeaders
        query={query}
        sections={sections}
        renderItem={renderItem}
        ListHeaderComponent={
          <>
            <LocalTimeNote />
            <DeclinedTasks />
          </>
        }
        // Not `ListEmptyComponent`, because an empty agenda can still have results.
        ListFooterComponent={
          filteredItems.length === 0 ? (
            <EmptyAgenda filterValue={value} onShowAll={() => selectValue('all')} />
          ) : null
        }
      />
    </>
  );
}
