import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabStrip } from '@ui/shared/components';
import { Screen } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';
import { useSession } from '@ui/shared/runtime';

import { PlayersTab } from '../components/PlayersTab';
import { ResultsTab } from '../components/ResultsTab';
import { ScheduleTab } from '../components/ScheduleTab';
import { StandingsTab } from '../components/StandingsTab';
import { TeamHeader } from '../components/TeamHeader';
import { useTeamDetail } from '../hooks/teamQueries';

const tabs = {
  schedule: { routeName: 'getTeamSchedule', Content: ScheduleTab },
  results: { routeName: 'getTeamResults', Content: ResultsTab },
  standings: { routeName: 'getTeamStandings', Content: StandingsTab },
  players: { routeName: 'getTeamPlayers', Content: PlayersTab },
} as const;

type TabName = keyof typeof tabs;

const guestTabNames: TabName[] = ['schedule', 'results', 'standings'];
const memberTabNames: TabName[] = [...guestTabNames, 'players'];

export function TeamScreen({ route }: ScreenProps<'Team'>): ReactNode {
  const { t } = useTranslation();
  const { member } = useSession();
  const [tabName, setTabName] = useState<TabName>('schedule');
  const { routeName, Content } = tabs[tabName];
  const { id } = route.params.team;
  const detail = useTeamDetail(routeName, id);
  return (
    <Screen
      hasHero
      header={
        <>
          <TeamHeader team={detail ?? route.params.team} detail={detail} />
          <TabStrip
            tabs={(member ? memberTabNames : guestTabNames).map(value => ({
              value,
              label: t(`teams.tabs.${value}`),
            }))}
            value={tabName}
            onChange={setTabName}
          />
        </>
      }
    >
      <Content teamId={id} />
    </Screen>
  );
}
