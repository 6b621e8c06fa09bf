import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countOpenSlots } from '@domain/matches/refereeSlots';
import type { PlannedMatch } from '@stickside/contract';
import { EmptyState, RowGroup, Skeleton } from '@ui/shared/components';
import {
  HeroHeader,
  QueryContent,
  Screen,
  ScrollContent,
  SetupEmptyState,
} from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';

import { PlanHeader, type PlanFilter } from '../components/referees/PlanHeader';
import { PlannedMatchRow } from '../components/referees/PlannedMatchRow';
import { useRefereePlanQuery } from '../hooks/refereeQueries';

/** A match that passed `filter` at mount stays listed, so that filling it moves no row. */
function MatchList({
  matches,
  filter,
}: {
  matches: PlannedMatch[];
  filter: PlanFilter;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const passesFilter = (match: PlannedMatch): boolean =>
    filter === 'all' || countOpenSlots(match) > 0;
  const [initialIds] = useState(() => matches.filter(passesFilter).map(({ id }) => id));
  const listedMatches = matches.filter(
    match => passesFilter(match) || initialIds.includes(match.id),
  );
  if (matches.length === 0) {
    return (
      <SetupEmptyState
        icon="whistle-outline"
        title={t('referees.planner.empty')}
        message={t('referees.planner.emptyHint')}
        adminAction={{
          label: t('admin.match.add'),
          onPress: () => navigation.navigate('MatchForm', {}),
        }}
      />
    );
  }
  if (listedMatches.length === 0) {
    return <EmptyState icon="check-circle-outline" title={t('referees.planner.allFilled')} />;
  }
  return (
    <RowGroup>
      {listedMatches.map(match => (
        <PlannedMatchRow key={match.id} match={match} />
      ))}
    </RowGroup>
  );
}

export function RefereePlannerScreen(): ReactNode {
  const { t } = useTranslation();
  const [date, setDate] = useState<string>();
  const [filter, setFilter] = useState<PlanFilter>('all');
  const query = useRefereePlanQuery(date);
  return (
    <Screen hasHero header={<HeroHeader title={t('matches.referees')} />}>
      <QueryContent query={query}>
        {plan => (
          <>
            <PlanHeader
              plan={plan}
              filter={filter}
              onChangeDate={setDate}
              onChangeFilter={setFilter}
            />
            {query.isPlaceholderData && query.isFetching ? (
              <Skeleton />
            ) : (
              <ScrollContent key={`${plan.date} ${filter}`} query={query}>
                <MatchList matches={plan.items} filter={filter} />
              </ScrollContent>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
