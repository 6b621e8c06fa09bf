import type { ReactNode } from 'react';

import { QueryContent, Screen } from '@ui/shared/layout';

import { AgendaList } from '../components/AgendaList';
import { HomeHeader } from '../components/HomeHeader';
import { useAgendaQuery } from '../hooks/homeQueries';

export function HomeScreen(): ReactNode {
  const query = useAgendaQuery();
  return (
    <Screen header={<HomeHeader />}>
      <QueryContent query={query}>
        {home => <AgendaList cachedItems={home.items} query={query} />}
      </QueryContent>
    </Screen>
  );
}
