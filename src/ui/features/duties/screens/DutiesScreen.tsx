import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isRotaMatch, isTeamManager } from '@stickside/contract';
import { Button, IconButton, TabStrip } from '@ui/shared/components';
import { useShareText } from '@ui/shared/feedback';
import { joinDetails } from '@ui/shared/i18n';
import { HeroHeader, QueryContent, Screen } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';
import { useNow, usePrincipal } from '@ui/shared/runtime';

import { ActivityDutyList } from '../components/ActivityDutyList';
import { FamilyDutyList } from '../components/FamilyDutyList';
import { RotaSheet } from '../components/RotaSheet';
import { useTeamTasksQuery } from '../hooks/dutyQueries';
import { dutyGroupings, useDutyLabels, type DutyGrouping } from '../hooks/useDutyLabels';

export function DutiesScreen({ route }: ScreenProps<'Duties'>): ReactNode {
  const { teamId } = route.params;
  const { t } = useTranslation();
  const now = useNow();
  const shareText = useShareText();
  const { formatSchedule } = useDutyLabels();
  const isManager = isTeamManager(usePrincipal(), teamId);
  const query = useTeamTasksQuery(teamId);
  const [grouping, setGrouping] = useState<DutyGrouping>('match');
  const [isFilling, setIsFilling] = useState(false);
  const schedule = query.data && formatSchedule(query.data, grouping);
  const matches = query.data?.activities.filter(activity => isRotaMatch(activity, now)) ?? [];
  return (
    <Screen
      hasHero
      header={
        <>
          <HeroHeader
            title={joinDetails(t('duties.title'), query.data?.team.name)}
            action={
              schedule !== undefined && (
                <IconButton
                  icon="share-variant-outline"
                  color="onHero"
                  label={t('duties.share')}
                  onPress={() => shareText(schedule)}
                />
              )
            }
          />
          <TabStrip
            tabs={dutyGroupings.map(value => ({ value, label: t(`duties.groupings.${value}`) }))}
            value={grouping}
            onChange={setGrouping}
          />
        </>
      }
      footer={
        isManager &&
        matches.length > 0 && (
          <Button label={t('duties.rota.title')} onPress={() => setIsFilling(true)} />
        )
      }
    >
      <QueryContent query={query}>
        {teamTasks =>
          grouping === 'match' ? (
            <ActivityDutyList teamTasks={teamTasks} query={query} isManager={isManager} />
          ) : (
            <FamilyDutyList teamTasks={teamTasks} query={query} />
          )
        }
      </QueryContent>
      {isFilling && query.data && (
        <RotaSheet teamTasks={query.data} matches={matches} onClose={() => setIsFilling(false)} />
      )}
    </Screen>
  );
}
