import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isTeamStaff, seasonItemTypeSchema, type SeasonAttendance } from '@stickside/contract';
import { EmptyState, IconButton, TabStrip } from '@ui/shared/components';
import { joinDetails, useLanguage } from '@ui/shared/i18n';
import { HeroHeader, QueryContent, Screen, ScrollContent } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';
import { usePrincipal } from '@ui/shared/runtime';
import { NoPlayersState } from '@ui/shared/teams/NoPlayersState';

import { AttendanceChart } from '../components/AttendanceChart';
import { AttendanceGrid } from '../components/AttendanceGrid';
import { PlayerHistory } from '../components/PlayerHistory';
import { useExportAttendanceMutation, useSeasonAttendanceQuery } from '../hooks/seasonQueries';

export function SeasonAttendanceScreen({
  navigation,
  route,
}: ScreenProps<'SeasonAttendance'>): ReactNode {
  const { team, memberId } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const [itemType, setItemType] = useState(route.params.itemType ?? 'training');
  const query = useSeasonAttendanceQuery(team.id, itemType);
  const exportMutation = useExportAttendanceMutation();
  const showsTeam = isTeamStaff(usePrincipal(), team.id) && memberId === undefined;

  function renderSeason({ items, activities }: SeasonAttendance): ReactNode {
    const players = items.filter(item => memberId === undefined || item.memberId === memberId);
    const [firstPlayer] = players;
    if (!firstPlayer) return <NoPlayersState team={team} />;
    if (players.every(({ activityCount }) => activityCount === 0)) {
      return (
        <EmptyState
          icon="chart-box-outline"
          title={t(`seasonAttendance.emptyTitles.${itemType}`)}
          message={t('seasonAttendance.emptyMessage')}
        />
      );
    }
    if (!showsTeam && players.length === 1) {
      return <PlayerHistory player={firstPlayer} activities={activities} itemType={itemType} />;
    }
    return (
      <>
        {showsTeam && (
          <AttendanceChart players={players} activities={activities} itemType={itemType} />
        )}
        <AttendanceGrid
          players={players}
          activities={activities}
          onPressPlayer={player =>
            navigation.push('SeasonAttendance', { team, itemType, memberId: player.memberId })
          }
        />
      </>
    );
  }

  return (
    <Screen
      hasHero
      header={
        <>
          <HeroHeader
            title={joinDetails(t('seasonAttendance.title'), team.name)}
            action={
              showsTeam && (
                <IconButton
                  icon="tray-arrow-down"
                  color="onHero"
                  label={t('seasonAttendance.export')}
                  isDisabled={exportMutation.isPending}
                  onPress={() =>
                    exportMutation.mutate({ params: { id: team.id }, body: { itemType, language } })
                  }
                />
              )
            }
          />
          <TabStrip
            tabs={seasonItemTypeSchema.options.map(value => ({
              value,
              label: t(`seasonAttendance.itemTypes.${value}`),
            }))}
            value={itemType}
            onChange={setItemType}
          />
        </>
      }
    >
      <QueryContent query={query}>
        {season => (
          <ScrollContent key={itemType} query={query}>
            {renderSeason(season)}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
