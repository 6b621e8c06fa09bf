import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgendaItem } from '@stickside/contract';
import { useDaySections } from '@ui/shared/activities/useDaySections';
import { useHomeQuery } from '@ui/shared/api';
import { EmptyState } from '@ui/shared/components';
import { SectionedList } from '@ui/shared/layout';
import { useToday } from '@ui/shared/runtime';

import { AgendaRow } from './AgendaRow';

function renderAgendaRow(item: AgendaItem): ReactNode {
  return <AgendaRow item={item} />;
}

export function AgendaList({ items }: { items: AgendaItem[] }): ReactNode {
  const { t } = useTranslation();
  const homeQuery = useHomeQuery();
  const sections = useDaySections(items, useToday());
  return (
    <SectionedList
      layout="cards"
      hasStickyHeaders
      query={homeQuery}
      sections={sections}
      renderItem={renderAgendaRow}
      ListEmptyComponent={
        <EmptyState
          icon="calendar-blank-outline"
          title={t('home.empty')}
          message={t('home.emptyHint')}
        />
      }
    />
  );
}
