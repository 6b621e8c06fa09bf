import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { maxStandingRowCount, type PouleStandings } from '@stickside/contract';
import { Button, EmptyState, ListRow, RowGroup } from '@ui/shared/components';
import { QueryContent, Screen, ScrollContent, TitleHeader } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';
import { TeamName } from '@ui/shared/teams/TeamName';

import { StandingRowSheet } from '../components/StandingRowSheet';
import { usePouleStandingsQuery } from '../hooks/standingsQueries';

export function StandingsFormScreen({
  navigation,
  route,
}: ScreenProps<'StandingsForm'>): ReactNode {
  const { t } = useTranslation();
  const { pouleId } = route.params;
  const query = usePouleStandingsQuery(pouleId);
  const standings = query.data;
  const [sheet, setSheet] = useState<{ row?: PouleStandings['items'][number] }>();
  return (
    <Screen
      header={
        <TitleHeader
          title={t('standings.update')}
          subtitle={standings?.poule.name}
          action={
            standings && (
              <Button
                variant="soft"
                size="small"
                icon="file-upload-outline"
                label={t('standings.import')}
                onPress={() => navigation.navigate('Import', { kind: 'poule', pouleId })}
              />
            )
          }
        />
      }
      footer={
        standings &&
        standings.items.length < maxStandingRowCount && (
          <Button
            variant="soft"
            icon="plus"
            label={t('standings.addRow')}
            onPress={() => setSheet({})}
          />
        )
      }
    >
      <QueryContent query={query}>
        {({ items }) => (
          <ScrollContent query={query}>
            {items.length === 0 && (
              <EmptyState
                icon="podium"
                title={t('standings.noRows')}
                message={t('standings.emptyFormHint')}
              />
            )}
            <RowGroup>
              {items.map(row => (
                <ListRow
                  key={row.id}
                  title={<TeamName teamId={row.teamId} name={row.teamName} />}
                  subtitle={t('standings.rowSummary', row)}
                  trailing={t('standings.points', { count: row.points })}
                  onPress={() => setSheet({ row })}
                />
              ))}
            </RowGroup>
          </ScrollContent>
        )}
      </QueryContent>
      {sheet && standings && (
        <StandingRowSheet
          standings={standings}
          row={sheet.row}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}
