import type { ReactNode } from 'react';

import { useHomeQuery } from '@ui/shared/api';
import { QueryContent, Screen } from '@ui/shared/layout';

import { AgendaList } from '../components/AgendaList';
import { HomeHeader } from '../components/HomeHeader';
import { useAgendaRefresh } from '../hooks/useAgendaRefresh';
import { useDetailPrefetch } from '../hooks/useDetailPrefetch';

export function HomeScreen(): ReactNode {
  const homeQuery = useHomeQuery();
  useAgendaRefresh();
  useDetailPrefetch(homeQuery);
  return (
    <Screen header={<HomeHeader />}>
      <QueryContent query={homeQuery}>
        {home => <AgendaList cachedItems={home.items} query={homeQuery} />}
      </QueryContent>
    </Screen>
  );
}
