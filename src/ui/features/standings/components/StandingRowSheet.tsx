import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  createStandingRowSchema,
  getStandingRowValues,
  type StandingCountName,
} from '@domain/teams/standingRowForm';
import { getFixtureName, type PouleStandings, type TeamReference } from '@stickside/contract';
import { Button, Inline } from '@ui/shared/components';
import { useConfirm, useToast } from '@ui/shared/feedback';
import { FormSheet, TextField, useZodForm } from '@ui/shared/forms';
import { TeamField, useTeamOptionsQuery } from '@ui/shared/pickers';
import { useSession } from '@ui/shared/runtime';

import {
  useDeleteStandingRowMutation,
  useSaveStandingRowMutation,
} from '../hooks/standingsQueries';

const countFieldLines: StandingCountName[][] = [
  ['won', 'drawn', 'lost'],
  ['goalsFor', 'goalsAgainst'],
];

interface StandingRowSheetProps {
  standings: PouleStandings;
  /** Undefined adds a row. */
  row: PouleStandings['items'][number] | undefined;
  onClose: () => void;
}

export function StandingRowSheet({ standings, row, onClose }: StandingRowSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  // Fixed at mount: after a lost response, the refetched table contains the row that is being added.
  const [otherRows] = useState(() => standings.items.filter(({ id }) => id !== row?.id));
  const form = useZodForm(createStandingRowSchema(otherRows), getStandingRowValues(row));
  const countFieldProps = { control: form.control, kind: 'integer', placeholder: '0' } as const;
  const saveMutation = useSaveStandingRowMutation(standings.poule.id, row?.id, () =>
    showToast({ message: t('common.saved') }),
  );
  const deleteMutation = useDeleteStandingRowMutation(onClose);
  const { club } = useSession();
  const hasClubTeams = standings.teams.length > 0;
  const teamsQuery = useTeamOptionsQuery({ enabled: hasClubTeams });

  function fillEmptyName(team: TeamReference | null): void {
    if (!team || form.getValues('teamName').trim() !== '') return;
    const shortName = teamsQuery.data?.items.find(({ id }) => id === team.id)?.shortName ?? null;
    const teamName = getFixtureName(club, { name: team.name, shortName });
    form.setValue('teamName', teamName, { shouldDirty: true, shouldValidate: true });
  }

  function confirmRemoval(id: string, name: string): void {
    confirm({
      title: t('standings.removeRowTitle', { name }),
      message: t('standings.removeRowMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
      onConfirm: () => deleteMutation.mutate({ params: { id } }),
    });
  }

  return (
    <FormSheet
      title={t(row ? 'standings.editRow' : 'standings.addRow')}
      form={form}
      onSubmit={saveMutation.mutateAsync}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="teamName"
        kind="name"
        label={t('standings.teamName')}
      />
      {countFieldLines.map(names => (
        <Inline key={names.join()} style={styles.line}>
          {names.map(name => (
            <View key={name} style={styles.field}>
              <TextField {...countFieldProps} name={name} label={t(`standings.columns.${name}`)} />
            </View>
          ))}
        </Inline>
      ))}
      <TextField
        {...countFieldProps}
        name="deductedPoints"
        label={t('standings.deductedPoints')}
        hint={t('standings.deductedPointsHint')}
      />
      {hasClubTeams && (
        <TeamField
          control={form.control}
          name="teamId"
          label={t('standings.clubTeam')}
          teams={standings.teams}
          isOptional
          noTeamLabel={t('standings.otherClub')}
          onChanged={fillEmptyName}
        />
      )}
      {row && (
        <Button
          variant="danger"
          size="small"
          label={t('standings.removeRow')}
          isDisabled={deleteMutation.isPending}
          onPress={() => confirmRemoval(row.id, row.teamName)}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' }, field: { flex: 1 } });
