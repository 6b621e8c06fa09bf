import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  createPlayerChangeTracker,
  getPlayersFormValues,
  playersFormSchema,
} from '@domain/teams/squadForms';
import { getRosterGroup, type RouteOutput } from '@stickside/contract';
import { Caption, Inline, RowGroup, Stack } from '@ui/shared/components';
import { FormScreen, PendingFormScreen, useZodForm } from '@ui/shared/forms';
import type { ScreenProps } from '@ui/shared/navigation';
import { useRosterQuery } from '@ui/shared/teams/rosterQueries';
import { spacing } from '@ui/shared/theme';

import { PlayerFields } from '../components/PlayerFields';
import { useUpdatePlayersMutation } from '../hooks/teamQueries';

export function PlayersFormScreen({ route }: ScreenProps<'PlayersForm'>): ReactNode {
  const { t } = useTranslation();
  const query = useRosterQuery(route.params.teamId);
  if (!query.data) return <PendingFormScreen title={t('squad.editPlayers')} query={query} />;
  return <PlayersForm {...query.data} />;
}

function PlayersForm({ team, items }: RouteOutput<'getTeamPlayers'>): ReactNode {
  const { t } = useTranslation();
  const mutation = useUpdatePlayersMutation();
  // The form has fields only for the players at mount.
  const [players] = useState(items.filter(({ roles }) => getRosterGroup(roles) === 'player'));
  const initialValues = getPlayersFormValues(players);
  const form = useZodForm(playersFormSchema, initialValues);
  const [trackChanges] = useState(() => createPlayerChangeTracker(initialValues));
  return (
    <FormScreen
      title={t('squad.editPlayers')}
      subtitle={team.name}
      form={form}
      onSubmit={values =>
        mutation.mutateAsync({ params: { id: team.id }, body: { players: trackChanges(values) } })
      }
    >
      <Stack gap="xs">
        <Inline aria-hidden style={styles.columnLabels}>
          <Caption weight="semiBold" color="text">
            {t('squad.numberColumn')}
          </Caption>
          <Caption weight="semiBold" color="text">
            {t('squad.keeper')}
          </Caption>
        </Inline>
        <RowGroup>
          {players.map(player => (
            <PlayerFields
              key={player.id}
              control={form.control}
              player={player}
              players={players}
            />
          ))}
        </RowGroup>
      </Stack>
      <Caption>{t('squad.editPlayersHint')}</Caption>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  columnLabels: { justifyContent: 'space-between', paddingHorizontal: spacing.md },
});
