import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getShortFixtureSegments } from '@domain/matches/fixtureNames';
import { ActivityDetailScreen } from '@ui/shared/activities/detail';
import type { ScreenProps } from '@ui/shared/navigation';
import { useSession } from '@ui/shared/runtime';
import { NameLine } from '@ui/shared/teams/NameLine';

import { MatchHero } from '../components/MatchHero';
import { MatchSections, matchTabNames } from '../components/MatchSections';
import { MatchSheet } from '../components/sheets/MatchSheet';
import { SideSwitch } from '../components/SideSwitch';
import { useMatchQuery } from '../hooks/matchQueries';
import { useMatchActions, type MatchSheetName } from '../hooks/useMatchActions';

export function MatchDetailScreen({ route }: ScreenProps<'MatchDetail'>): ReactNode {
  // `navigate` reuses the top screen of the same name, so another `id` must reset its state.
  return <MatchDetail key={route.params.id} {...route.params} />;
}

function MatchDetail(params: ScreenProps<'MatchDetail'>['route']['params']): ReactNode {
  const { t } = useTranslation();
  const { club } = useSession();
  const [sideTeamId, setSideTeamId] = useState<string>();
  const query = useMatchQuery(params.id, sideTeamId);
  const [sheetName, setSheetName] = useState<MatchSheetName>();
  const actions = useMatchActions(query.data, setSheetName);
  const summary = query.data ?? params.summary;
  const titleKey = summary?.isPractice ? 'activities.practiceMatch' : 'matches.leagueMatch';
  return (
    <>
      <ActivityDetailScreen
        title={t(summary ? titleKey : 'activities.types.match')}
        scrolledTitle={
          summary?.fixture && (
            <NameLine
              role="heading"
              variant="subheading"
              color="onHero"
              segments={getShortFixtureSegments(summary.fixture, club)}
            />
          )
        }
        hero={summary?.fixture && <MatchHero match={summary} fixture={summary.fixture} />}
        tabs={matchTabNames.map(value => ({ value, label: t(`matches.tabs.${value}`) }))}
        query={query}
        menuActions={Object.values(actions)}
      >
        {match => (
          <>
            <SideSwitch
              match={match}
              isLoading={query.isPlaceholderData}
              onChange={setSideTeamId}
            />
            <MatchSections match={match} actions={actions} />
          </>
        )}
      </ActivityDetailScreen>
      {query.data && sheetName && (
        <MatchSheet name={sheetName} match={query.data} onClose={() => setSheetName(undefined)} />
      )}
    </>
  );
}
