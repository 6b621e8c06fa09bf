import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { defineStoredValue } from '@data/storage/DeviceStorage';
import type { RouteOutput } from '@stickside/contract';
import { Button, EmptyState, Section } from '@ui/shared/components';
import { QueryContent, ScrollContent } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';
import { useStoredValue } from '@ui/shared/runtime';

import { useTeamStandingsQuery } from '../hooks/teamQueries';
import { StandingsLegend } from './StandingsLegend';
import { StandingsTable } from './StandingsTable';
import { ViewToggle } from './ViewToggle';

const storedShowsDetails = defineStoredValue({
  key: 'showsStandingsDetails',
  schema: z.boolean(),
  defaultValue: false,
});

function Standings({ poule, items, canEdit }: RouteOutput<'getTeamStandings'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [showsDetails, setShowsDetails] = useStoredValue(storedShowsDetails);
  if (!poule) {
    return (
      <EmptyState
        icon="podium"
        title={t('standings.noPoule')}
        message={t('standings.noPouleHint')}
      />
    );
  }
  const editAction = {
    label: t('standings.update'),
    onPress: () => navigation.navigate('StandingsForm', { pouleId: poule.id }),
  };
  if (items.length === 0) {
    return (
      <EmptyState
        icon="podium"
        title={t('standings.noRows')}
        message={t('standings.noRowsHint', { name: poule.name })}
        action={canEdit ? editAction : undefined}
      />
    );
  }
  const detailsToggle = (
    <ViewToggle label={t('standings.details')} isOn={showsDetails} onChange={setShowsDetails} />
  );
  return (
    <>
      <Section title={poule.name} size="large" action={detailsToggle}>
        <StandingsTable rows={items} showsDetails={showsDetails} />
        <StandingsLegend rows={items} rankingRule={poule.rankingRule} />
      </Section>
      {canEdit && <Button variant="soft" icon="pencil-outline" {...editAction} />}
    </>
  );
}

export function StandingsTab({ teamId }: { teamId: string }): ReactNode {
  const query = useTeamStandingsQuery(teamId);
  return (
    <QueryContent query={query}>
      {standings => (
        <ScrollContent query={query} gap="lg">
          <Standings {...standings} />
        </ScrollContent>
      )}
    </QueryContent>
  );
}
