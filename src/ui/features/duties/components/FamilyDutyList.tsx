import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { groupTasksByFamily } from '@domain/duties/seasonDuties';
import { findFamily, type TeamTasks } from '@stickside/contract';
import { SectionedList } from '@ui/shared/layout';
import type { RefreshableQuery } from '@ui/shared/layout/usePullToRefresh';
import { usePrincipal } from '@ui/shared/runtime';
import { NoPlayersState } from '@ui/shared/teams/NoPlayersState';

import { FamilyRow } from './FamilyRow';

export function FamilyDutyList({
  teamTasks,
  query,
}: {
  teamTasks: TeamTasks;
  query: RefreshableQuery;
}): ReactNode {
  const { t } = useTranslation();
  const families = groupTasksByFamily(teamTasks);
  const ownFamily = findFamily(families, usePrincipal().memberId);
  return (
    <SectionedList
      query={query}
      sections={[
        {
          key: 'own',
          title: t('duties.ownFamily'),
          items: families.filter(family => family === ownFamily),
        },
        {
          key: 'others',
          title: t('duties.otherFamilies'),
          detail: t('duties.wholeSeason'),
          items: families.filter(family => family !== ownFamily),
        },
      ]}
      renderItem={family => <FamilyRow family={family} />}
      ListEmptyComponent={<NoPlayersState team={teamTasks.team} />}
    />
  );
}
