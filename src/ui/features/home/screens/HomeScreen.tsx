import type { ReactNode } from 'react';

import { QueryContent, Screen } from '@ui/shared/layout';
import { useSession } from '@ui/shared/runtime';

import { AgendaList } from '../components/AgendaList';
import { HomeHeader } from '../components/HomeHeader';
import { RejectedAnswersCard } from '../components/RejectedAnswersCard';
import { useAgendaQuery } from '../hooks/homeQueries';

export function HomeScreen(): ReactNode {
  const query = useAgendaQuery();
  const { member } = useSession();
  return (
    <Screen header={<HomeHeader />}>
      {member && <RejectedAnswersCard ownerId={member.id} />}
      <QueryContent query={query}>{home => <AgendaList home={home} query={query} />}</QueryContent>
    </Screen>
  );
}
