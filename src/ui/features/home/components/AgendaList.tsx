import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgendaItem } from '@stickside/contract';
import { useDaySections } from '@ui/shared/activities/list/useDaySections';
import { LocalTimeNote } from '@ui/shared/activities/LocalTimeNote';
import { ChipGroup } from '@ui/shared/components';
import { SectionedList } from '@ui/shared/layout';
import type { RefreshableQuery } from '@ui/shared/layout/usePullToRefresh';
import { useToday } from '@ui/shared/runtime';

import { useAgendaFilter } from '../hooks/useAgendaFilter';
import { useAgendaItems } from '../hooks/useAgendaItems';
import { useOverlapLabels } from '../hooks/useOverlapLabels';
import { AgendaRow } from './AgendaRow';
import { DeclinedTasks } from './DeclinedTasks';
import { EmptyAgenda } from './EmptyAgenda';

export function AgendaList({
  cachedItems,
  query,
}: {
  cachedItems: AgendaItem[];
  query: RefreshableQuery;
}): ReactNode {
  const { t } = useTranslation();
  const { items, answeredItems } = useAgendaItems(cachedItems);
  const { value, choices, selectValue, filteredItems } = useAgendaFilter(items, answeredItems);
  const overlapLabels = useOverlapLabels(answeredItems);
  const sections = useDaySections(filteredItems, useToday());
  const renderItem = useCallback(
    (item: AgendaItem) => <AgendaRow item={item} overlapLabel={overlapLabels.get(item.id)} />,
    [overlapLabels],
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
        ListEmptyComponent={
          <EmptyAgenda filterValue={value} onShowAll={() => selectValue('all')} />
        }
      />
    </>
  );
}
